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

/**
 * An offer lasts a quarter of the time until `startsAt`, from 10 minutes to
 * 24 hours. Returns null for an ended service, whose offer does not expire.
 */
export function calculateOfferExpiry({startsAt, endsAt}, now) {
  if (endsAt <= now) {
    return null;
  }
  const quarterMs = Math.round((startsAt - now) / 4);
  return now + Math.min(Math.max(quarterMs, 10 * MINUTE_MS), DAY_MS);
}
