import {RuleError} from '../../../domain/RuleError.js';
import {assertPermission, requireFound} from '../../core/errors.js';
import {isInScope, pickScopeIds} from '../../core/scope.js';
import {findAgencyUser} from '../accounts/users.js';
import {assertNotArchived, getUnitInScope} from '../organisation/queries.js';

const INACTIVE_MESSAGES = {
  pending: 'is awaiting approval. Approve the account in the CRM first.',
  blocked: 'is blocked. Unblock the account in the CRM first.',
};

// Only a coordinator gets this error; the access rule stops an inactive requester earlier.
function createInactiveError(subject, status) {
  return new RuleError(`${subject} ${INACTIVE_MESSAGES[status]}`, {
    code: 'recipient_inactive',
    field: 'unitId',
  });
}

function resolveClient(context, clientId) {
  const {actor} = context;
  if (!clientId && actor.role === 'agency') {
    throw new RuleError('Choose the client.', {field: 'unitId'});
  }
  assertPermission(
    clientId || actor.role === 'client',
    'Only a client or the agency can request care at home.',
  );
  const scopeIds = pickScopeIds({
    agencyId: actor.agencyId,
    clientId: clientId ?? actor.id,
  });
  const client = requireFound(
    isInScope(context, scopeIds) &&
      findAgencyUser(context, scopeIds.clientId, 'client'),
    'client',
  );
  if (client.status !== 'active') {
    throw createInactiveError('This client', client.status);
  }
  return scopeIds;
}

/** Returns the scope ids of the unit or client that a request names; throws unless it can receive requests. */
export function resolveTarget(context, {level, unitId}) {
  if (level === 'home') {
    return resolveClient(context, unitId);
  }
  const unit = unitId && getUnitInScope(context, unitId);
  if (unit?.level !== level) {
    throw new RuleError(`Choose the ${level}.`, {field: 'unitId'});
  }
  if (unit.institutionStatus === 'blocked') {
    throw createInactiveError('This institution', 'blocked');
  }
  assertNotArchived(unit);
  return pickScopeIds(unit);
}
