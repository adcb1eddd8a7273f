import {executeStatement, updateRows} from '../../database/statements.js';
import {filterQualifications, saveProfile} from './profiles.js';
import {findUser} from './users.js';

/** Returns the entries of `source` whose value in `target` is blank. */
function pickMissingValues(source = {}, target = {}) {
  return Object.fromEntries(
    Object.entries(source).filter(
      ([key]) => target[key] === '' || target[key] === null,
    ),
  );
}

/**
 * Gives a contact without a login the `email` and `passwordHash` of `login`, and returns `contactId`.
 * A name or phone in `login` replaces the contact's. Its profile only fills what the contact lacks.
 */
export function attachLogin(context, contactId, login) {
  const {email, passwordHash, name, phone, providerProfile, clientProfile} =
    login;
  const contact = findUser(context, contactId);
  updateRows(context, 'users', {id: contactId}, {email, passwordHash});
  saveProfile(context, contact, {
    name: name || undefined,
    phone: phone || undefined,
    clientProfile: pickMissingValues(clientProfile, contact.clientProfile),
    providerProfile: providerProfile && {
      ...pickMissingValues(providerProfile, contact.providerProfile),
      qualifications: filterQualifications(context, contact.agencyId, [
        ...contact.providerProfile.qualifications,
        ...providerProfile.qualifications,
      ]),
    },
  });
  executeStatement(
    context,
    'DELETE FROM invitations WHERE agency_id = @agencyId AND contact_id = @contactId',
    {agencyId: contact.agencyId, contactId},
  );
  return contactId;
}
