import {getUnitInScope} from '../organisation/queries.js';

/**
 * Returns the id of the institution whose team the actor means: `institutionId`, or
 * else their own. It is null for the agency's own team. Throws 404 outside their scope.
 */
export function resolveTeam(context, institutionId) {
  const id = institutionId ?? context.actor.institutionId;
  return id && getUnitInScope(context, id, 'institution').id;
}
