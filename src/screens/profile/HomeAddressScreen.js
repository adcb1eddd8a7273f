import ClientProfileFields from '~components/Account/ClientProfileFields';
import Notice from '~components/Common/Notice';
import FormScreen from '~components/Form/FormScreen';
import {homeAddressSchema} from '~domain/schemas/accounts';
import {useProfileForm} from './useProfileForm';

/** Edits a client's home address and the name on their invoices. */
const HomeAddressScreen = () => {
  const form = useProfileForm(homeAddressSchema, 'Address saved.');
  return (
    <FormScreen
      form={form}
      title="Home address"
      subtitle="Where the care provider comes">
      <Notice
        icon="shield-lock-outline"
        message="Only your agency and the care provider who comes to you see your name and street. Other care providers see just your town and postal area."
      />
      <ClientProfileFields form={form} />
    </FormScreen>
  );
};

export default HomeAddressScreen;
