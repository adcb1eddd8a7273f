import {RuleError} from '../../../domain/RuleError.js';
import {calculateOfferExpiry} from '../../../domain/serviceStatus.js';
import {queueSignal} from '../../core/context.js';
import {createId} from '../../core/identifiers.js';
import {executeStatement, insertRow} from '../../database/statements.js';
import {presentService} from '../services/presentService.js';
import {announceRequest} from './notifications.js';
import {planRequest} from './planRequest.js';
import {listRequestServices, recordRequestEvent} from './queries.js';

/**
 * Inserts the services of the stored request `requestId` with one statement. SQLite journals
 * the pages that each statement with triggers touches, so a statement per row is slower.
 */
function insertServices(
  context,
  requestId,
  {occurrences, provider, feeCents},
  workerCount,
) {
  const rows = occurrences.flatMap(occurrence =>
    Array.from({length: workerCount}, (_, index) => ({
      ...occurrence,
      id: createId(),
      ...(provider && index === 0
        ? {
            status: 'offered',
            offeredToId: provider.id,
            offerExpiresAt: calculateOfferExpiry(occurrence, context.now),
          }
        : {status: 'open'}),
    })),
  );
  executeStatement(
    context,
    `INSERT INTO services (
       request_id, agency_id, level, institution_id, location_id, department_id, client_id,
       start_time, end_time, qualification, rate_cents, fee_cents,
       id, date, starts_at, ends_at, planned_cost_cents, status, offered_to_id, offer_expires_at)
     SELECT r.id, r.agency_id, r.level, r.institution_id, r.location_id, r.department_id, r.client_id,
       r.start_time, r.end_time, r.qualification, r.rate_cents, @feeCents,
       value ->> 'id', value ->> 'date', value ->> 'startsAt', value ->> 'endsAt', value ->> 'plannedCostCents',
       value ->> 'status', value ->> 'offeredToId', value ->> 'offerExpiresAt'
     FROM service_requests r CROSS JOIN jsonb_each(@rowsJson) WHERE r.id = @requestId`,
    {requestId, feeCents, rowsJson: JSON.stringify(rows)},
  );
}

/** Stores a service request with one service per worker and date. */
export function createRequest(context, input) {
  const plan = planRequest(context, input);
  const {scopeIds, qualification, rateCents, occurrences, provider} = plan;
  if (!rateCents) {
    throw new RuleError(
      `No rate is set for ${qualification}. Enter an hourly rate.`,
      {
        code: 'rate_required',
        field: 'rate',
      },
    );
  }
  const requestId = createId();
  insertRow(context, 'service_requests', {
    ...scopeIds,
    level: input.level,
    startTime: input.start,
    endTime: input.end,
    qualification,
    rateCents,
    id: requestId,
    requesterId: context.actor.id,
    firstDate: occurrences[0].date,
    lastDate: occurrences.at(-1).date,
    repeatJson: input.repeat && JSON.stringify(input.repeat),
    workerCount: input.workerCount,
    rateSource: plan.rateSource,
    preferredProviderId: provider?.id,
    notes: input.notes ?? '',
    createdAt: context.now,
  });
  insertServices(context, requestId, plan, input.workerCount);
  const services = listRequestServices(context, requestId);
  recordRequestEvent(
    context,
    'request.create',
    {...scopeIds, id: requestId, providerId: provider?.id},
    {serviceCount: services.length},
  );
  announceRequest(context, services);
  queueSignal(context, {topics: ['services'], scope: scopeIds, qualification});
  return {
    requestId,
    services: services.map(service => presentService(context, service)),
  };
}
