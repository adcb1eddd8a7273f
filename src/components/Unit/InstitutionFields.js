import AddressFields from '~components/Form/AddressFields';
import TextField from '~components/Form/TextField';

export const EMPTY_INSTITUTION = {
  name: '',
  billingAddress: '',
  postalCode: '',
  city: '',
};

/**
 * The required fields of institutionSchema.
 *
 * Props: form (useApiForm).
 */
const InstitutionFields = ({form}) => (
  <>
    <TextField
      form={form}
      name="name"
      label="Institution name"
      hint="As it should appear on invoices."
      autoCapitalize="words"
    />
    <AddressFields
      form={form}
      streetName="billingAddress"
      streetLabel="Billing address"
    />
  </>
);

export default InstitutionFields;
