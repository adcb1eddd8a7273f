import {RuleError} from '../../../domain/RuleError.js';
import {calculateOfferExpiry} from '../../../domain/serviceStatus.js';
import {queueSignal} from '../../core/context.js';
import {createId} from '../../core/identifiers.js';
import {insertRow} from '../../database/statements.js';
import {presentService} from '../services/presentService.js';
import {announceRequest} from './notifications.js';
import {planRequest} from './planRequest.js';
import {listRequestServices, recordRequestEvent} from './queries.js';

function insertServices(
  context,
  {occurrences, provider},
  workerCount,
  columns,
) {
  for (const occurrence of occurrences) {
    for (let index = 0; index < workerCount; index += 1) {
      const isOffered = provider && index === 0;
      insertRow(context, 'services', {
        ...columns,
        ...occurrence,
        id: createId(),
        status: isOffered ? 'offered' : 'open',
        offeredToId: isOffered ? provider.id : null,
        offerExpiresAt: isOffered
          ? calculateOfferExpiry(occurrence, context.now)
          : null,
      });
    }
  }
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
  const sharedColumns = {
    ...scopeIds,
    level: input.level,
    startTime: input.start,
    endTime: input.end,
    qualification,
    rateCents,
  };
  insertRow(context, 'service_requests', {
    ...sharedColumns,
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
  insertServices(context, plan, input.workerCount, {
    ...sharedColumns,
    requestId,
    feeCents: plan.feeCents,
  });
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
