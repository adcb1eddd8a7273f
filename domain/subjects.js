const SUBJECT_PATHS = {
  service: 'services/:id',
  request: 'requests/:id',
  invoice: 'invoices/:id',
  contact: 'contacts/:id',
  openServices: 'open-services',
  approvals: 'planning?view=approvals',
  invoices: 'invoices',
  profile: 'profile',
  billingDetails: 'profile/billing',
  homeAddress: 'profile/address',
  organisation: 'organisation',
  agency: 'agency',
};

/** Returns the app path that opens a notification's subject, `{type, id}`. */
export function getSubjectPath({type, id}) {
  return `/${SUBJECT_PATHS[type].replace(':id', id)}`;
}
