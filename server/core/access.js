import {ApiError, assertPermission} from './errors.js';

const STATUS_ERRORS = {
  pending: ['account_pending', 'Awaiting approval.'],
  blocked: ['account_blocked', 'This account is blocked. Contact your agency.'],
  active: ['forbidden', 'This is not available for an approved account.'],
};

/**
 * Throws 401 or 403 unless `actor` satisfies a route's access rule.
 *
 * @param access.roles Allowed roles; none by default.
 * @param access.statuses Allowed account statuses; only `active` by default.
 * @param access.uninvitedRoles Roles that are admitted before they have joined an agency or institution.
 */
export function assertAccess(actor, access) {
  const {roles = [], statuses = ['active'], uninvitedRoles} = access;
  if (!actor) {
    throw new ApiError(
      401,
      'unauthenticated',
      'Your session has ended. Sign in again.',
    );
  }
  if (!actor.hasMembership && !uninvitedRoles?.includes(actor.role)) {
    throw new ApiError(
      403,
      'membership_required',
      'Enter your invitation code first.',
    );
  }
  assertPermission(
    roles.includes(actor.role),
    'This is not available for your role.',
  );
  if (!statuses.includes(actor.status)) {
    throw new ApiError(403, ...STATUS_ERRORS[actor.status]);
  }
}
