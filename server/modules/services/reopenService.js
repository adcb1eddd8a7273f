/** The actions that return an offered or assigned service to `open`. */
import {setImmediate} from 'node:timers/promises';
import {RuleError} from '../../../domain/RuleError.js';
import {runTransaction} from '../../core/context.js';
import {listCoordinatorIds} from '../../core/scope.js';
import {selectValues} from '../../database/statements.js';
import {presentService} from './presentService.js';
import {findService} from './queries.js';
import {
  getServiceForAction,
  listRequesterIds,
  notifyAboutService,
  transitionService,
} from './transitionService.js';

const EXPIRY_BATCH_SIZE = 100;

function getProviderName(service) {
  return service.providerName || 'The provider';
}

export function declineOffer(context, input) {
  const service = getServiceForAction(context, input, 'decline');
  const reopened = transitionService(context, service, 'decline');
  notifyAboutService(context, listRequesterIds(context, service), service, {
    title: `${getProviderName(service)} declined; the service is open to everyone`,
  });
  return presentService(context, reopened);
}

export function withdrawFromService(context, input) {
  const service = getServiceForAction(context, input, 'withdraw');
  if (service.startsAt <= context.now || service.timesheetId) {
    throw new RuleError(
      'This service has started. Call the requester if you cannot work it.',
      {code: 'service_started'},
    );
  }
  const reopened = transitionService(context, service, 'withdraw');
  const userIds = [
    ...listRequesterIds(context, service),
    ...listCoordinatorIds(context, service.agencyId),
  ];
  notifyAboutService(context, userIds, service, {
    title: `${getProviderName(service)} withdrew; the service is open again`,
  });
  return presentService(context, reopened);
}

/** "Open to everyone": a requester ends an offer before its deadline. */
export function reopenService(context, input) {
  const service = getServiceForAction(context, input, 'reopen');
  const reopened = transitionService(context, service, 'reopen');
  notifyAboutService(context, [service.offeredToId], service, {
    category: 'offers',
    title: 'A service offered to you is now open to everyone',
  });
  return presentService(context, reopened);
}

function notifyAboutExpiry(context, service) {
  notifyAboutService(context, [service.offeredToId], service, {
    category: 'offers',
    title: 'An offer to you has expired',
  });
  notifyAboutService(context, listRequesterIds(context, service), service, {
    title: `${getProviderName(service)} did not reply; the service is open to everyone`,
  });
}

function listExpiredOfferIds(context) {
  return selectValues(
    context,
    `SELECT id FROM services WHERE offer_expires_at <= @now LIMIT ${EXPIRY_BATCH_SIZE}`,
  );
}

/**
 * Reopens the offers past their deadline, with one notification per request and provider.
 * The ids are read again under the write lock, because another process may run the same job.
 */
export async function expireOffers(context) {
  const notifiedKeys = new Set();
  const expireOffer = id => {
    const service = findService(context, id);
    const key = `${service.requestId}:${service.offeredToId}`;
    transitionService(context, service, 'expire');
    if (!notifiedKeys.has(key)) {
      notifiedKeys.add(key);
      notifyAboutExpiry(context, service);
    }
  };
  while (listExpiredOfferIds(context).length > 0) {
    runTransaction(context, () =>
      listExpiredOfferIds(context).forEach(expireOffer),
    );
    // Yields to the event loop, so that requests are served between batches.
    await setImmediate();
  }
}
