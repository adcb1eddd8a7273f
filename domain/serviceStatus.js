import {DAY_MS, MINUTE_MS} from './time.js';

/** For each action, the statuses that allow it and the status that results. */
export const SERVICE_TRANSITIONS = {
  claim: {from: ['open'], to: 'assigned'},
  offer: {from: ['open'], to: 'offered'},
  accept: {from: ['offered'], to: 'assigned'},
  decline: {from: ['offered'], to: 'open'},
  reopen: {from: ['offered'], to: 'open'},
  expire: {from: ['offered'], to: 'open'},
  withdraw: {from: ['assigned'], to: 'open'},
  unassign: {from: ['offered', 'assigned'], to: 'open'},
  allocate: {from: ['open', 'offered', 'assigned']},
  complete: {from: ['assigned'], to: 'completed'},
  cancel: {from: ['open', 'offered', 'assigned'], to: 'cancelled'},
  restore: {from: ['cancelled'], to: 'assigned'},
};

export function isTransitionAllowed(service, action) {
  return SERVICE_TRANSITIONS[action].from.includes(service.status);
}

export function isUnfilled({status}) {
  return status === 'open' || status === 'offered';
}

/** Tells whether a service, in its API form, has started and has no submitted or approved hours. */
export function canSubmitHours({status, startsAt, timesheet}, now) {
  return (
    status === 'assigned' &&
    Date.parse(startsAt) <= now &&
    timesheet?.status !== 'submitted'
  );
}

/** Only institution- and location-level services have units inside the requested one. */
export function isAllocatable(service) {
  return (
    (service.level === 'institution' || service.level === 'location') &&
    isTransitionAllowed(service, 'allocate')
  );
}

/** Tells whether `unit` is a descendant of the unit that `service` was requested for. */
export function isInsideRequestedUnit(service, unit) {
  return service.level === 'institution'
    ? unit.level !== 'institution' &&
        unit.institutionId === service.institutionId
    : service.level === 'location' && unit.parentId === service.locationId;
}

/**
 * An offer lasts a quarter of the time until `startsAt`, from 10 minutes to 24 hours.
 * Returns null if the service has ended by then, because that offer does not expire.
 */
export function calculateOfferExpiry({startsAt, endsAt}, now) {
  const quarterMs = Math.round((startsAt - now) / 4);
  const expiresAt = now + Math.min(Math.max(quarterMs, 10 * MINUTE_MS), DAY_MS);
  return expiresAt < endsAt ? expiresAt : null;
}
