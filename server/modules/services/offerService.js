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
  assertNoOverlap(context, providerId, service, 'providerId');
  const offered = transitionService(context, service, 'offer', {
    offeredToId: providerId,
    offerExpiresAt: calculateOfferExpiry(service, context.now),
  });
  notifyAboutService(context, [providerId], offered, {
    category: 'offers',
    title: 'A service is offered to you',
  });
  return presentService(context, offered);
}
