import {RuleError} from '../../../domain/RuleError.js';
import {printableSchema} from '../../../domain/schemas/fields.js';
import {ApiError} from '../../core/errors.js';
import {
  executeStatement,
  selectRow,
  updateRows,
} from '../../database/statements.js';
import {
  listChangedFields,
  notifyAboutAddressChange,
} from '../accounts/profileChanges.js';
import {replaceQualifications, saveProfile} from '../accounts/profiles.js';
import {insertUser} from '../accounts/users.js';
import {insertUnit} from '../organisation/createUnit.js';
import {applyUnitChanges} from '../organisation/updateUnit.js';
import {notifyContact, recordContactChange} from './contactEvents.js';
import {getContact} from './getContact.js';
import {saveQualifications} from './qualifications.js';
import {readContact} from './readContact.js';

/**
 * Throws 409 if another person, or another institution, of the agency has `email`.
 * An institution may share its address with a person, who is often its admin.
 */
function assertEmailAvailable(context, type, email) {
  const source =
    type === 'institution'
      ? "units WHERE level = 'institution'"
      : 'users WHERE has_membership AND deleted_at IS NULL';
  const owner = selectRow(
    context,
    `SELECT name FROM ${source} AND agency_id = @actorAgencyId AND email = @email`,
    {email},
  );
  if (owner) {
    const message = `${owner.name || 'Another contact'} already has this e-mail address.`;
    throw new ApiError(409, 'email_taken', message, {email: message});
  }
}

function insertPerson(context, {type, email, ...profile}) {
  const id = insertUser(context, {
    agencyId: context.actor.agencyId,
    role: type,
    status: 'active',
    email,
  });
  const user = saveProfile(context, getContact(context, id), profile);
  if (type === 'provider') {
    const {qualifications} = user.providerProfile;
    replaceQualifications(context, user, qualifications, qualifications);
  }
  return id;
}

function insertInstitution(context, {type, billingAddress = '', ...columns}) {
  return insertUnit(context, type, null, {
    postalCode: '',
    city: '',
    ...columns,
    address: billingAddress,
    status: 'active',
  }).id;
}

/** Adds a contact without a login. It needs no approval, and its qualifications are confirmed. */
export function createContact(context, input) {
  const {type, email} = input;
  assertEmailAvailable(context, type, email);
  const id =
    type === 'institution'
      ? insertInstitution(context, input)
      : insertPerson(context, input);
  recordContactChange(context, {id, type}, 'create');
  return readContact(context, {id});
}

function updatePersonEmail(context, {id, type, hasLogin}, email) {
  // A password reset goes to this address, so changing it would hand over the login.
  if (hasLogin) {
    throw new RuleError(
      'They sign in with their e-mail address, so you cannot change it.',
      {field: 'email'},
    );
  }
  assertEmailAvailable(context, type, email);
  updateRows(context, 'users', {id}, {email});
  // A code that was mailed to the previous address must not attach a login.
  executeStatement(
    context,
    'DELETE FROM invitations WHERE agency_id = @actorAgencyId AND contact_id = @id AND email IS NOT NULL',
    {id},
  );
}

function updatePerson(context, contact, {email, ...changes}) {
  if (email !== undefined && email !== contact.email) {
    updatePersonEmail(context, contact, email);
  }
  const {qualifications, ...providerProfile} = changes.providerProfile ?? {};
  saveProfile(context, contact, {...changes, providerProfile});
  if (contact.type === 'provider' && qualifications) {
    const previous = contact.providerProfile;
    // A declared qualification stays unconfirmed until a coordinator confirms it explicitly.
    const confirmedNames = qualifications.filter(
      name =>
        previous.confirmedQualifications.includes(name) ||
        !previous.qualifications.includes(name),
    );
    saveQualifications(context, contact, {
      names: qualifications,
      confirmedNames,
      field: 'providerProfile.qualifications',
    });
  }
}

function updateInstitution(context, contact, changes) {
  const {providerProfile, clientProfile, ...unitChanges} = changes;
  const {error} = printableSchema.optional().safeParse(changes.name);
  if (error) {
    throw new RuleError(error.issues[0].message, {field: 'name'});
  }
  if (changes.email !== contact.email) {
    assertEmailAvailable(context, contact.type, changes.email);
  }
  applyUnitChanges(context, contact, unitChanges);
}

/** Merges `changes` into a contact by field. */
export function updateContact(context, {id, ...changes}) {
  const previous = getContact(context, id);
  if (previous.type === 'institution') {
    updateInstitution(context, previous, changes);
  } else {
    updatePerson(context, previous, changes);
  }
  const contact = getContact(context, id);
  const fields = listChangedFields(previous, contact);
  if (fields.length > 0) {
    recordContactChange(context, contact, 'update', {fields});
  }
  notifyAboutAddressChange(context, contact, fields);
  if (fields.includes('iban')) {
    const {iban} = contact.providerProfile;
    notifyContact(context, contact, {
      title: 'Your agency changed your IBAN',
      body: `${iban ? `New invoices are paid into the account ending in ${iban.slice(-4)}.` : 'Your profile now has no IBAN.'} If you did not ask for this, correct it in your billing details and contact your agency.`,
    });
  }
  return readContact(context, {id});
}
