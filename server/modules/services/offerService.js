import {calculateOfferExpiry} from '../../../domain/serviceStatus.js';
import {
  assertCanOffer,
  assertNoOverlap,
  getQualifiedProvider,
} from './eligibility.js';
import {presentService} from './presentService.js';
import {
  getServiceForAction,
  notifyAboutService,
  transitionService,
} from './transitionService.js';

export function offerService(context, input) {
  const {providerId} = input;
  assertCanOffer(context);
  const service = getServiceForAction(context, input, 'offer');
  getQualifiedProvider(
    context,
    providerId,
    service.qualification,
    'providerId',
  );
  const offerExpiresAt = calculateOfferExpiry(service, context.now);
  // Overlap is checked on acceptance, because the provider can still withdraw from the other service.
  // An offer that never expires must be acceptable now.
  if (offerExpiresAt === null) {
    assertNoOverlap(context, providerId, service, 'providerId');
  }
  const offered = transitionService(context, service, 'offer', {
    offeredToId: providerId,
    offerExpiresAt,
  });
  notifyAboutService(context, [providerId], offered, {
    category: 'offers',
    title: 'A service is offered to you',
  });
  return presentService(context, offered);
}
