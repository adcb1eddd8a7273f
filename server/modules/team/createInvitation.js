import {INSTITUTION_ROLES} from '../../../domain/constants.js';
import {formatInstant} from '../../../domain/time.js';
import {assertPermission} from '../../core/errors.js';
import {resolveScopes} from '../organisation/plannerScopes.js';
import {getUnitInScope} from '../organisation/queries.js';
import {insertInvitation} from '../accounts/invitations.js';

function resolveMembership(context, {role, institutionId, scopes = []}) {
  const {id} = getUnitInScope(
    context,
    institutionId ?? context.actor.institutionId,
    'institution',
  );
  return {
    institutionId: id,
    scopes: role === 'planner' ? resolveScopes(context, id, scopes) : [],
  };
}

export function createInvitation(context, input) {
  const {actor} = context;
  const isInstitutionRole = INSTITUTION_ROLES.includes(input.role);
  assertPermission(
    isInstitutionRole || actor.role === 'agency',
    'You can invite admins and planners of your own institution.',
  );
  const invitation = insertInvitation(context, {
    agencyId: actor.agencyId,
    role: input.role,
    email: input.email,
    ...(isInstitutionRole && resolveMembership(context, input)),
  });
  return {
    ...invitation,
    expiresAt: formatInstant(invitation.expiresAt, actor.timeZone),
  };
}
