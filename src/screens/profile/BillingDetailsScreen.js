import {useWatch} from 'react-hook-form';
import ProviderBillingFields from '~components/Account/ProviderBillingFields';
import FormScreen from '~components/Form/FormScreen';
import PasswordField from '~components/Form/PasswordField';
import {useUser} from '~context/SessionContext';
import {billingDetailsSchema} from '~domain/schemas/accounts';
import {useProfileForm} from './useProfileForm';

/** Edits what a provider's invoices print. Replacing the IBAN asks for the password. */
const BillingDetailsScreen = () => {
  const storedIban = useUser().providerProfile.iban;
  const form = useProfileForm(billingDetailsSchema, 'Billing details saved.');
  const iban = useWatch({control: form.control, name: 'providerProfile.iban'});
  return (
    <FormScreen
      form={form}
      title="Billing details"
      subtitle="Printed on your new invoices">
      <ProviderBillingFields form={form} />
      {storedIban && iban !== storedIban ? (
        <PasswordField
          form={form}
          name="currentPassword"
          label="Current password"
          hint="Needed to change your IBAN."
        />
      ) : null}
    </FormScreen>
  );
};

export default BillingDetailsScreen;
