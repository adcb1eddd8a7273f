import {buildProfileValues} from '~components/Account/profileValues';
import {EMPTY_INSTITUTION} from '~components/Unit/InstitutionFields';

/** Returns the empty form values of all types, so that the form can switch between them. */
export const buildEmptyValues = type => ({
  ...buildProfileValues({role: 'provider'}),
  ...buildProfileValues({role: 'client'}),
  ...EMPTY_INSTITUTION,
  type,
  email: '',
});

export function buildContactValues(contact) {
  const {type, email, billingAddress, postalCode, city} = contact;
  return {
    ...buildProfileValues(contact),
    ...(type === 'institution' && {billingAddress, postalCode, city}),
    type,
    email: email ?? '',
  };
}

/** Returns the `values` that differ from `initialValues`, so that a save does not undo what the contact changed meanwhile. */
export function pickChangedValues(values, initialValues) {
  const entries = Object.entries(values).flatMap(([key, value]) => {
    if (key.endsWith('Profile')) {
      return [[key, pickChangedValues(value, initialValues[key])]];
    }
    return JSON.stringify(value ?? '') === JSON.stringify(initialValues[key])
      ? []
      : [[key, value]];
  });
  return Object.fromEntries(entries);
}
