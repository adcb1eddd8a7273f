/** Notifications about a request. A user gets one per action, however many services it touches. */
import {groupBy} from '../../../domain/groupBy.js';
import {describeService} from '../../../domain/labels.js';
import {formatCount} from '../../../domain/text.js';
import {DAY_MS} from '../../../domain/time.js';
import {executeStatement} from '../../database/statements.js';
import {listQualifiedProviderIds} from '../candidates/availability.js';
import {
  listRequesterIds,
  notifyAboutService,
} from '../services/transitionService.js';

function getProviderId(service) {
  return service.providerId ?? service.offeredToId;
}

function describeServices(services) {
  const description = describeService(services[0]);
  const otherDateCount = new Set(services.map(({date}) => date)).size - 1;
  return otherDateCount > 0
    ? `${description}, and ${formatCount(otherDateCount, 'more date')}`
    : description;
}

function notifyAboutServices(context, userIds, services, notification) {
  notifyAboutService(context, userIds, services[0], {
    body: describeServices(services),
    ...notification,
  });
}

/** Notifies each provider who is assigned to or offered any of `services`. `formatTitle` takes their count of services. */
export function notifyProviders(context, services, formatTitle) {
  for (const [providerId, ownServices] of groupBy(
    services.filter(getProviderId),
    getProviderId,
  )) {
    notifyAboutServices(context, [providerId], ownServices, {
      title: formatTitle(ownServices.length),
      // A provider can no longer open an offer once it has been cancelled or has expired.
      ...(!ownServices[0].providerId && {subject: {type: 'openServices'}}),
    });
  }
}

/** Notifies the requesting side of `request` about `services`. */
export function notifyRequester(context, request, services, title) {
  notifyAboutServices(context, listRequesterIds(context, request), services, {
    title,
    subject: {type: 'request', id: request.id},
  });
}

/** Returns false if the request was already announced. */
function markAnnounced(context, requestId) {
  const sql =
    'UPDATE service_requests SET announced_at = @now WHERE id = @requestId AND announced_at IS NULL';
  return executeStatement(context, sql, {requestId}) > 0;
}

function announceOffers(context, services) {
  const offers = services.filter(({status}) => status === 'offered');
  if (offers.length > 0) {
    notifyAboutServices(context, [offers[0].offeredToId], offers, {
      category: 'offers',
      title: 'A service is offered to you',
      ...(offers.length > 1 && {
        title: `${offers.length} services are offered to you`,
        subject: {type: 'openServices'},
      }),
    });
  }
}

/**
 * Tells the qualified providers of the open ones among the `services` of a request that
 * start within 24 hours. It does so once per request.
 */
export function announceUrgentServices(context, services) {
  const nearServices = services.filter(
    ({startsAt, endsAt}) =>
      endsAt > context.now && startsAt <= context.now + DAY_MS,
  );
  const urgentServices = nearServices.filter(({status}) => status === 'open');
  if (
    urgentServices.length === 0 ||
    !markAnnounced(context, services[0].requestId)
  ) {
    return;
  }
  const involvedIds = nearServices.map(getProviderId);
  const providerIds = listQualifiedProviderIds(context, services[0]).filter(
    id => !involvedIds.includes(id),
  );
  notifyAboutServices(context, providerIds, urgentServices, {
    category: 'urgentServices',
    title: 'An open service starts within 24 hours',
    ...(urgentServices.length > 1 && {
      title: `${urgentServices.length} open services start within 24 hours`,
      subject: {type: 'openServices'},
    }),
  });
}

/** Announces the offers and the urgent open services among the new or reopened `services` of one request. */
export function announceRequest(context, services) {
  announceOffers(context, services);
  announceUrgentServices(context, services);
}
