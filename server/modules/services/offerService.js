import {calculateOfferExpiry} from '../../../domain/serviceStatus.js';
import {assertVersion} from '../../core/errors.js';
import {
  assertCanOffer,
  assertNoOverlap,
  getQualifiedProvider,
} from './eligibility.js';
import {presentService} from './presentService.js';
import {getVisibleService} from './queries.js';
import {notifyAboutService, transitionService} from './transitionService.js';

export function offerService(context, {id, version, providerId}) {
  assertCanOffer(context);
  const service = getVisibleService(context, id);
  assertVersion(service, version, 'service');
  getQualifiedProvider(
    context,
    providerId,
    service.qualification,
    'providerId',
  );
  const offered = transitionService(context, service, 'offer', {
    offeredToId: providerId,
    offerExpiresAt: calculateOfferExpiry(service, context.now),
  });
  assertNoOverlap(context, providerId, service, 'providerId');
  notifyAboutService(context, [providerId], offered, {
    category: 'offers',
    title: 'A service is offered to you',
  });
  return presentService(context, offered);
}
