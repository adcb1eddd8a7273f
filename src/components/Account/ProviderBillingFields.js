import SwitchRow from '~components/Common/SwitchRow';
import AddressFields from '~components/Form/AddressFields';
import Field from '~components/Form/Field';
import TextField from '~components/Form/TextField';

/**
 * What a provider's invoices print about their business, under `providerProfile`.
 *
 * Props: form.
 */
const ProviderBillingFields = ({form}) => (
  <>
    <TextField
      form={form}
      name="providerProfile.businessName"
      label="Business name"
      autoCapitalize="words"
    />
    <AddressFields form={form} prefix="providerProfile." />
    <TextField
      form={form}
      name="providerProfile.chamberOfCommerceNo"
      label="Chamber of commerce number"
      type="code"
    />
    <Field form={form} name="providerProfile.vatLiable">
      {({value, onChange}) => (
        <SwitchRow
          label="Charge VAT"
          description="Leave this off if the care is exempt from VAT."
          value={value}
          onChange={onChange}
        />
      )}
    </Field>
    <TextField
      form={form}
      name="providerProfile.vatNo"
      label="VAT number"
      hint="Only needed to charge VAT."
      type="code"
    />
    <TextField
      form={form}
      name="providerProfile.iban"
      label="IBAN"
      hint="Invoices are paid into this bank account."
      type="code"
    />
  </>
);

export default ProviderBillingFields;
