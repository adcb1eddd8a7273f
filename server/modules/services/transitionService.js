import {describeService} from '../../../domain/labels.js';
import {
  isTransitionAllowed,
  SERVICE_TRANSITIONS,
} from '../../../domain/serviceStatus.js';
import {queueSignal} from '../../core/context.js';
import {assertState, assertVersion} from '../../core/errors.js';
import {recordEvent} from '../../core/events.js';
import {listUserIdsInScope, pickScopeIds} from '../../core/scope.js';
import {updateRows} from '../../database/statements.js';
import {notifyUsers} from '../notifications/notifyUsers.js';
import {findService, getVisibleService} from './queries.js';

const NO_OFFER = {offeredToId: null, offerExpiresAt: null};
const CLEARED_COLUMNS_BY_STATUS = {
  open: {...NO_OFFER, providerId: null},
  assigned: {...NO_OFFER, cancelReason: null, cancelledAt: null},
  cancelled: NO_OFFER,
};

/** Appends an event to the history of `service`, of its provider and of its institution or client. */
export function recordServiceEvent(context, type, service, details) {
  const subject = {
    serviceId: service.id,
    providerId: service.providerId ?? service.offeredToId,
    recipientId: service.institutionId ?? service.clientId,
  };
  recordEvent(context, type, subject, details);
}

/**
 * Lists who is notified on the requesting side of `service`: its requester and its client.
 * The institution's admins replace a requester who no longer has it in scope.
 */
export function listRequesterIds(context, service) {
  const {requesterId, requesterRole, clientId} = service;
  const hasScope = listUserIdsInScope(context, service, [
    requesterRole,
  ]).includes(requesterId);
  const userIds = hasScope
    ? [requesterId]
    : listUserIdsInScope(context, service, ['institution_admin']);
  return [...userIds, clientId];
}

/** Sends a notification that describes and opens `service`; `notification` needs a `title`. */
export function notifyAboutService(context, userIds, service, notification) {
  notifyUsers(context, userIds, {
    category: 'serviceChanges',
    body: describeService(service),
    subject: {type: 'service', id: service.id},
    isMailAllowed: service.isVerified,
    ...notification,
  });
}

/** Throws 409 unless the status of `service` allows `action` of SERVICE_TRANSITIONS. */
function assertTransition(service, action) {
  assertState(
    isTransitionAllowed(service, action),
    `That is not possible, because this service is ${service.status}.`,
  );
}

/** Returns the service row; throws 404 unless the actor sees it, and 409 unless `version` is current and `action` is allowed. */
export function getServiceForAction(context, {id, version}, action) {
  const service = getVisibleService(context, id);
  assertVersion(service, version, 'service');
  assertTransition(service, action);
  return service;
}

/**
 * The only write to an existing service. Applies `action` of SERVICE_TRANSITIONS with the
 * column values in `changes`, increments `version`, records the event `service.<action>`
 * with `details`, and signals everyone who sees the service. Returns the updated row.
 */
export function transitionService(context, service, action, changes, details) {
  assertTransition(service, action);
  const {to: status} = SERVICE_TRANSITIONS[action];
  updateRows(
    context,
    'services',
    {id: service.id},
    {
      status,
      ...CLEARED_COLUMNS_BY_STATUS[status],
      ...changes,
      version: service.version + 1,
    },
  );
  const updated = findService(context, service.id);
  const withProvider =
    updated.providerId || updated.offeredToId ? updated : service;
  const isListedAsOpen = service.status === 'open' || updated.status === 'open';
  recordServiceEvent(context, `service.${action}`, withProvider, details);
  queueSignal(context, {
    topics: service.timesheetId ? ['services', 'timesheets'] : ['services'],
    scope: pickScopeIds(updated),
    userIds: [withProvider.providerId, withProvider.offeredToId],
    qualification: isListedAsOpen ? service.qualification : undefined,
  });
  return updated;
}
