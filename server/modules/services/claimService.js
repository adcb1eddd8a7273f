import {RuleError} from '../../../domain/RuleError.js';
import {isTransitionAllowed} from '../../../domain/serviceStatus.js';
import {ApiError} from '../../core/errors.js';
import {assertNoOverlap, getQualifiedProvider} from './eligibility.js';
import {presentService} from './presentService.js';
import {getAgencyService} from './queries.js';
import {
  listRequesterIds,
  notifyAboutService,
  transitionService,
} from './transitionService.js';

function assignService(context, service, {action, providerId, version}) {
  if (service.providerId === providerId && service.status !== 'cancelled') {
    return presentService(context, service);
  }
  if (
    service.version !== version ||
    !isTransitionAllowed(service, action) ||
    (action === 'accept' && service.offeredToId !== providerId)
  ) {
    throw new ApiError(409, 'service_taken', 'This service was just taken.');
  }
  if (action === 'claim' && service.endsAt <= context.now) {
    throw new RuleError('This service has already ended.', {
      code: 'service_ended',
    });
  }
  const provider = getQualifiedProvider(
    context,
    providerId,
    service.qualification,
  );
  assertNoOverlap(context, providerId, service);
  const assigned = transitionService(context, service, action, {providerId});
  notifyAboutService(context, listRequesterIds(context, assigned), assigned, {
    title: `${provider.name || 'A provider'} ${service.endsAt <= context.now ? 'confirmed a past service' : 'is coming'}`,
  });
  if (providerId !== context.actor.id) {
    notifyAboutService(context, [providerId], assigned, {
      title: 'Your agency accepted a service for you',
    });
  }
  return presentService(context, assigned);
}

export function claimService(context, {id, version}) {
  return assignService(context, getAgencyService(context, id), {
    action: 'claim',
    providerId: context.actor.id,
    version,
  });
}

/** A coordinator accepts on behalf of the provider that the service is offered to. */
export function acceptOffer(context, {id, version}) {
  const {actor} = context;
  const service = getAgencyService(context, id);
  const providerId =
    actor.role === 'agency'
      ? (service.offeredToId ?? service.providerId ?? actor.id)
      : actor.id;
  return assignService(context, service, {
    action: 'accept',
    providerId,
    version,
  });
}
