import {findAgencyUser} from '../accounts/users.js';
import {presentUnit} from '../organisation/presentUnit.js';
import {getUnitInScope} from '../organisation/queries.js';

/** Returns a provider, client or institution of the actor's agency, with its `type`. */
export function getContact(context, {id}) {
  const user =
    findAgencyUser(context, id, 'provider') ??
    findAgencyUser(context, id, 'client');
  return user
    ? {...user, type: user.role}
    : {
        ...presentUnit(getUnitInScope(context, id, 'institution')),
        type: 'institution',
      };
}
