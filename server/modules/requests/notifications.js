/** Notifications about a request. A user gets one per action, however many services it touches. */
import {describeService} from '../../../domain/labels.js';
import {formatCount} from '../../../domain/text.js';
import {DAY_MS} from '../../../domain/time.js';
import {listQualifiedProviderIds} from '../candidates/availability.js';
import {
  listRequesterIds,
  notifyAboutService,
} from '../services/transitionService.js';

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
  const getProviderId = service => service.providerId ?? service.offeredToId;
  for (const providerId of new Set(
    services.map(getProviderId).filter(Boolean),
  )) {
    const ownServices = services.filter(
      service => getProviderId(service) === providerId,
    );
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

/** Tells the preferred provider of their offers, and the other qualified providers of open services that start within 24 hours. */
export function announceRequest(context, services) {
  const offers = services.filter(({status}) => status === 'offered');
  const preferredProviderId = offers[0]?.offeredToId;
  if (preferredProviderId) {
    notifyAboutServices(context, [preferredProviderId], offers, {
      category: 'offers',
      title: 'A service is offered to you',
      ...(offers.length > 1 && {
        title: `${offers.length} services are offered to you`,
        subject: {type: 'openServices'},
      }),
    });
  }
  const urgentServices = services.filter(
    ({status, startsAt}) =>
      status === 'open' && startsAt <= context.now + DAY_MS,
  );
  if (urgentServices.length > 0) {
    const providerIds = listQualifiedProviderIds(
      context,
      services[0].qualification,
    ).filter(id => id !== preferredProviderId);
    notifyAboutServices(context, providerIds, urgentServices, {
      category: 'urgentServices',
      title: 'An open service starts within 24 hours',
      ...(urgentServices.length > 1 && {
        title: `${urgentServices.length} open services start within 24 hours`,
        subject: {type: 'openServices'},
      }),
    });
  }
}
