import {describeService} from '../../../domain/labels.js';
import {formatInstant} from '../../../domain/time.js';
import {selectPage} from '../../database/pagination.js';

const EVENT_SELECT = `
  SELECT e.*, actor.name AS actor_name, actor.role AS actor_role, provider.name AS provider_name,
    unit.name AS unit_name, invoice.number AS invoice_number,
    s.date, s.start_time AS start, s.end_time AS "end", s.qualification,
    institution.name AS institution_name, location.name AS location_name, department.name AS department_name
  FROM events e
  LEFT JOIN users actor ON actor.id = e.actor_id
  LEFT JOIN users provider ON provider.id = e.provider_id
  LEFT JOIN units unit ON unit.id = e.details_json ->> 'unitId'
  LEFT JOIN invoices invoice ON invoice.id = e.invoice_id
  LEFT JOIN services s ON s.id = e.service_id
  LEFT JOIN units institution ON institution.id = s.institution_id
  LEFT JOIN units location ON location.id = s.location_id
  LEFT JOIN units department ON department.id = s.department_id`;

function presentEvent({actor}, row) {
  return {
    id: String(row.id),
    type: row.type,
    createdAt: formatInstant(row.createdAt, actor.timeZone),
    actorId: row.actorId,
    actorName: row.actorName,
    actorRole: row.actorRole,
    providerId: row.providerId,
    providerName: row.providerName,
    unitName: row.unitName,
    requestId: row.requestId,
    serviceId: row.serviceId,
    serviceDescription: row.serviceId && describeService(row),
    invoiceId: row.invoiceId,
    invoiceNumber: row.invoiceNumber,
    details: JSON.parse(row.detailsJson ?? '{}'),
  };
}

/**
 * Returns a page of events, newest first. The caller checks access.
 *
 * @param condition SQL condition on the alias `e`, such as "e.provider_id = @id".
 * @param parameters Bound parameters, with `limit` and `cursor`.
 */
export function selectEventPage(context, condition, parameters) {
  const query = {
    select: EVENT_SELECT,
    conditions: [condition],
    orderBy: {id: 'e.id'},
    isDescending: true,
    presentRow: presentEvent,
  };
  return selectPage(context, query, parameters);
}
