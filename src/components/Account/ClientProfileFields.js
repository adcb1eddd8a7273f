import AddressFields from '~components/Form/AddressFields';
import TextField from '~components/Form/TextField';

/**
 * A client's home address and the name on their invoices, under `clientProfile`.
 *
 * Props: form.
 */
const ClientProfileFields = ({form}) => (
  <>
    <AddressFields
      form={form}
      prefix="clientProfile."
      streetName="homeAddress"
    />
    <TextField
      form={form}
      name="clientProfile.billingName"
      label="Name on invoices"
      hint="Optional. Fill this in if invoices should have another name."
      autoCapitalize="words"
    />
  </>
);

export default ClientProfileFields;
