import {LIMITS} from '../../../domain/constants.js';
import {DAY_MS, HOUR_MS} from '../../../domain/time.js';
import {requireFound} from '../../core/errors.js';
import {buildScopePredicate} from '../../core/scope.js';
import {selectRow} from '../../database/statements.js';

// A clock change adds at most two hours.
const MAX_DATE_DURATION_MS = DAY_MS + 2 * HOUR_MS;

const SERVICE_COLUMNS = `s.id, s.request_id, s.agency_id, s.level, s.institution_id, s.location_id,
    s.department_id, s.client_id, s.date, s.start_time AS start, s.end_time AS "end",
    s.starts_at, s.ends_at, s.qualification, s.rate_cents, s.fee_cents, s.planned_cost_cents,
    s.status, s.offered_to_id, s.offer_expires_at, s.provider_id, s.cancel_reason,
    s.cancelled_at, s.version, r.requester_id, r.notes,
    requester.name AS requester_name, requester.role AS requester_role, requester.phone AS requester_phone,
    institution.name AS institution_name,
    iif(institution.status = 'blocked', (SELECT previous_status FROM contact_blocks WHERE contact_id = institution.id),
      institution.status) IS NOT 'pending' AS is_verified,
    location.name AS location_name, department.name AS department_name, department.arrival_instructions,
    client.name AS client_name, client.phone AS client_phone,
    coalesce(location.address, home.home_address) AS address,
    coalesce(location.postal_code, home.postal_code) AS postal_code,
    coalesce(location.city, home.city) AS city,
    iif(s.location_id IS NULL AND s.client_id IS NULL,
      (SELECT json_group_array(DISTINCT child.city) FROM units child
       WHERE child.parent_id = s.institution_id AND NOT child.is_archived AND child.city <> ''),
      NULL) AS cities_json,
    provider.name AS provider_name, provider.phone AS provider_phone,
    t.id AS timesheet_id, t.status AS timesheet_status,
    t.hours_hundredths AS timesheet_hours_hundredths, t.reject_reason AS timesheet_reject_reason`;

const SERVICE_JOINS = `
  LEFT JOIN service_requests r ON r.id = s.request_id
  LEFT JOIN users requester ON requester.id = r.requester_id
  LEFT JOIN units institution ON institution.id = s.institution_id
  LEFT JOIN units location ON location.id = s.location_id
  LEFT JOIN units department ON department.id = s.department_id
  LEFT JOIN users client ON client.id = s.client_id
  LEFT JOIN client_profiles home ON home.user_id = s.client_id
  LEFT JOIN users provider ON provider.id = coalesce(s.provider_id, s.offered_to_id)
  LEFT JOIN timesheets t ON t.service_id = s.id`;

/**
 * Returns a SELECT of the rows that presentService takes. The service's alias is `s`, its timesheet's `t`.
 *
 * @param source A FROM term with the alias `s`.
 * @param extraColumns Further result columns; falsy entries are skipped.
 */
export function buildServiceSelect(source, extraColumns = []) {
  const columns = [SERVICE_COLUMNS, ...extraColumns.filter(Boolean)];
  return `SELECT ${columns} FROM ${source} ${SERVICE_JOINS}`;
}

export const SERVICE_SELECT = buildServiceSelect('services s');

const SERVICE_BY_ID_SELECT = `${SERVICE_SELECT} WHERE s.id = @id`;

/** Returns the SQL condition that `providerId` has `qualification` confirmed; both are SQL expressions. */
export function buildQualifiedPredicate(providerId, qualification) {
  return `EXISTS (SELECT 1 FROM provider_qualifications q
    WHERE q.provider_id = ${providerId} AND q.qualification = ${qualification} AND q.is_confirmed)`;
}

/**
 * Returns a SELECT of the assigned and completed services of `providerId` that overlap
 * `startsAt` to `endsAt`; all three are SQL expressions. The lower bound on
 * starts_at keeps the index scan independent of the provider's history.
 */
export function buildOverlapSelect(providerId, startsAt, endsAt) {
  return `SELECT other.id FROM services other
    WHERE other.provider_id = ${providerId} AND other.status IN ('assigned', 'completed')
      AND other.starts_at > ${startsAt} - ${LIMITS.serviceHours * HOUR_MS}
      AND other.starts_at < ${endsAt} AND other.ends_at > ${startsAt}`;
}

/** The SQL condition that the service `s` overlaps one of @providerId. */
export const OVERLAP_PREDICATE = `EXISTS (${buildOverlapSelect('@providerId', 's.starts_at', 's.ends_at')})`;

/** Instants that enclose the dates @from to @to in the agency's time zone. */
export const PERIOD_START = 'start_of_date(@from, @actorTimeZone)';
export const PERIOD_END = `(start_of_date(@to, @actorTimeZone) + ${MAX_DATE_DURATION_MS})`;

/** Returns the conditions for `s.date` from @from to @to. The starts_at bounds let SQLite use an index range. */
export function buildDateConditions({from, to}) {
  return [
    from && `s.date >= @from AND s.starts_at >= ${PERIOD_START}`,
    to && `s.date <= @to AND s.starts_at < ${PERIOD_END}`,
  ];
}

/** Returns the service row without any access check, or undefined. */
export function findService(context, id) {
  return selectRow(context, SERVICE_BY_ID_SELECT, {id});
}

/** Returns the service row, which the actor may not be allowed to read; throws 404 outside their agency. */
export function getAgencyService(context, id) {
  const service = findService(context, id);
  return requireFound(
    service?.agencyId === context.actor.agencyId && service,
    'service',
  );
}

/** Returns the service row; throws 404 unless it is in the actor's scope or, for a provider, open or their own. */
export function getVisibleService(context, id) {
  const predicate =
    context.actor.role === 'provider'
      ? `s.provider_id = @actorId OR s.offered_to_id = @actorId
         OR (s.status = 'open' AND s.agency_id = @actorAgencyId AND @actorStatus = 'active')`
      : buildScopePredicate(context.actor, 's');
  const service = selectRow(
    context,
    `${SERVICE_BY_ID_SELECT} AND (${predicate})`,
    {
      id,
      actorStatus: context.actor.status,
    },
  );
  return requireFound(service, 'service');
}
