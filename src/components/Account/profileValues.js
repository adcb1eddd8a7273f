const PROVIDER_DEFAULTS = {
  qualifications: [],
  registrationNo: '',
  hourlyRateDefault: '',
  businessName: '',
  address: '',
  postalCode: '',
  city: '',
  chamberOfCommerceNo: '',
  vatLiable: false,
  vatNo: '',
  iban: '',
};
const CLIENT_DEFAULTS = {
  homeAddress: '',
  postalCode: '',
  city: '',
  billingName: '',
};

const pickValues = (defaults, source) =>
  Object.fromEntries(
    Object.entries(defaults).map(([key, value]) => [
      key,
      source?.[key] ?? value,
    ]),
  );

function buildClientValues({name, clientProfile}) {
  const values = pickValues(CLIENT_DEFAULTS, clientProfile);
  // An empty billingName keeps following the user's name.
  return values.billingName === name ? {...values, billingName: ''} : values;
}

/** Returns the form values of the field groups in this directory. For a new contact, `user` is `{role}`. */
export function buildProfileValues(user) {
  return {
    ...pickValues({name: '', phone: ''}, user),
    ...(user.role === 'provider' && {
      providerProfile: pickValues(PROVIDER_DEFAULTS, user.providerProfile),
    }),
    ...(user.role === 'client' && {clientProfile: buildClientValues(user)}),
  };
}
