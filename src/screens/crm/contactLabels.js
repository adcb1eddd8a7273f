import {CONTACT_TYPES} from '~domain/schemas/crm';

export const TYPE_LABELS = {
  provider: 'Provider',
  client: 'Client',
  institution: 'Institution',
};

/** A name is optional at registration. */
export const getContactName = contact => contact.name || contact.email;

/** Returns the `type` of a URL if it is a contact type, and the first type otherwise. */
export const resolveContactType = type =>
  CONTACT_TYPES.includes(type) ? type : CONTACT_TYPES[0];
