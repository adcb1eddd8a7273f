import {assertState} from '../../core/errors.js';
import {findAgencyUser} from '../accounts/users.js';
import {assertNoOverlap} from './eligibility.js';
import {presentService} from './presentService.js';
import {
  getServiceForAction,
  listRequesterIds,
  notifyAboutService,
  transitionService,
} from './transitionService.js';

/** Tells whether the service row was cancelled after its start while a provider was assigned. */
export function isRestorable(service) {
  const hadStarted =
    service.cancelledAt >= service.startsAt || service.timesheetId !== null;
  return (
    service.status === 'cancelled' && service.providerId !== null && hadStarted
  );
}

/** Returns a service to its provider, also a blocked one, so that worked hours can be settled. A rejected timesheet stays rejected. */
export function restoreService(context, input) {
  const service = getServiceForAction(context, input, 'restore');
  assertState(
    isRestorable(service),
    'Only an assigned service that was cancelled after its start can be restored.',
  );
  assertState(
    findAgencyUser(context, service.providerId, 'provider'),
    'The provider of this service has deleted their account.',
  );
  assertState(
    !service.clientId || findAgencyUser(context, service.clientId, 'client'),
    'The client of this service has deleted their account.',
  );
  assertNoOverlap(context, service.providerId, service);
  const restored = transitionService(context, service, 'restore');
  notifyAboutService(context, [service.providerId], restored, {
    title: 'Your service was restored; you can submit your hours',
  });
  notifyAboutService(context, listRequesterIds(context, service), restored, {
    title: 'The agency restored a cancelled service',
  });
  return presentService(context, restored);
}
