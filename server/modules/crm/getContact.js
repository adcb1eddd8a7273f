import {formatInstant} from '../../../domain/time.js';
import {requireFound} from '../../core/errors.js';
import {findAgencyUser} from '../accounts/users.js';
import {presentUnit} from '../organisation/presentUnit.js';
import {findUnit} from '../organisation/queries.js';

function findPerson(context, id) {
  const user =
    findAgencyUser(context, id, 'provider') ??
    findAgencyUser(context, id, 'client');
  return user && {...user, type: user.role};
}

function findInstitution(context, id) {
  const {agencyId, timeZone} = context.actor;
  const unit = findUnit(context, id);
  return (
    unit?.level === 'institution' &&
    unit.agencyId === agencyId && {
      ...presentUnit(unit),
      type: 'institution',
      email: unit.email,
      phone: unit.phone ?? '',
      createdAt: formatInstant(unit.createdAt, timeZone),
    }
  );
}

/** Returns a provider, client or institution of the actor's agency, with its `type`; throws 404 otherwise. */
export function getContact(context, id) {
  return requireFound(
    findPerson(context, id) ?? findInstitution(context, id),
    'contact',
  );
}
