import {LIMITS} from '../../../domain/constants.js';
import {HOUR_MS} from '../../../domain/time.js';
import {requireFound} from '../../core/errors.js';
import {recordEvent} from '../../core/events.js';
import {buildScopePredicate} from '../../core/scope.js';
import {
  joinConditions,
  selectRow,
  selectRows,
} from '../../database/statements.js';
import {SERVICE_SELECT} from '../services/queries.js';

export const UNFILLED_CONDITION = "s.status IN ('open', 'offered')";
export const CANCELLABLE_CONDITION =
  "s.status IN ('open', 'offered', 'assigned') AND s.starts_at > @now";

/**
 * Returns the SQL for the start of the first service `s` of request `r` that meets `condition` and has
 * not ended. The caller ensures that some service meets it, so one future date needs no lookup.
 */
export function buildNextStartSelect(condition) {
  return `iif(r.first_date = r.last_date AND r.first_starts_at > @now, r.first_starts_at, (
    SELECT s.starts_at FROM services s
    WHERE s.request_id = r.id AND ${condition} AND s.ends_at > @now
      AND s.starts_at > @now - ${LIMITS.serviceHours * HOUR_MS}
    ORDER BY s.starts_at LIMIT 1))`;
}

const REQUEST_SELECT = `
  SELECT r.*, iif(r.open_until > @now, 'open', r.base_status) AS status,
    iif(r.open_count OR r.offered_count, ${buildNextStartSelect(UNFILLED_CONDITION)}, NULL) AS next_unfilled_starts_at,
    requester.name AS requester_name, requester.role AS requester_role, institution.name AS institution_name,
    location.name AS location_name, location.city, department.name AS department_name,
    client.name AS client_name, location.is_archived OR department.is_archived AS is_archived,
    iif(r.level = 'institution', (
      SELECT count(*) FROM units WHERE parent_id = r.institution_id AND NOT is_archived), NULL) AS location_count,
    preferred.id AS qualified_provider_id, preferred.name AS qualified_provider_name
  FROM service_requests r
  LEFT JOIN users requester ON requester.id = r.requester_id
  LEFT JOIN units institution ON institution.id = r.institution_id
  LEFT JOIN units location ON location.id = r.location_id
  LEFT JOIN units department ON department.id = r.department_id
  LEFT JOIN users client ON client.id = r.client_id
  LEFT JOIN qualified_providers q ON q.provider_id = r.preferred_provider_id AND q.qualification = r.qualification
  LEFT JOIN users preferred ON preferred.id = q.provider_id`;

/** Returns the row that presentRequest takes; throws 404 unless the requested unit or client is in the actor's scope. */
export function getVisibleRequest(context, id) {
  const request = selectRow(
    context,
    `${REQUEST_SELECT} WHERE r.id = @id AND ${buildScopePredicate(context.actor, 'r')}`,
    {id},
  );
  return requireFound(request, 'request');
}

/** Lists the services `s` of a request that meet the SQL `conditions`, by start. */
export function listRequestServices(
  context,
  requestId,
  conditions = [],
  parameters = {},
) {
  return selectRows(
    context,
    `${SERVICE_SELECT} WHERE s.request_id = @requestId AND ${joinConditions(conditions)}
     ORDER BY s.starts_at, s.id`,
    {...parameters, requestId},
  );
}

/** Appends an event to the history of the request's services, of its institution or client, and of `request.providerId`. */
export function recordRequestEvent(context, type, request, details) {
  const subject = {
    requestId: request.id,
    providerId: request.providerId,
    recipientId: request.institutionId ?? request.clientId,
  };
  recordEvent(context, type, subject, details);
}
