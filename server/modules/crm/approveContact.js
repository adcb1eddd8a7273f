import {updateRows} from '../../database/statements.js';
import {replaceQualifications} from '../accounts/profiles.js';
import {getContact} from './getContact.js';

export function approveContact(context, {id, qualifications}) {
  const contact = getContact(context, {id});
  const table = contact.type === 'institution' ? 'units' : 'users';
  updateRows(context, table, {id}, {status: 'active'});
  if (contact.type === 'provider') {
    const names = qualifications ?? contact.providerProfile.qualifications;
    replaceQualifications(context, contact, names, names);
  }
  return getContact(context, {id});
}
