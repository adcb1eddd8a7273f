import NewPasswordField from '~components/Account/NewPasswordField';
import FormScreen from '~components/Form/FormScreen';
import PasswordField from '~components/Form/PasswordField';
import {passwordChangeSchema} from '~domain/schemas/accounts';
import {useChangePassword} from '~hooks/useAccount';
import {useApiForm} from '~hooks/useApiForm';
import {useGoBack} from '~hooks/useAppNavigation';

/** Replaces the password, which ends the user's other sessions. */
const ChangePasswordScreen = () => {
  const form = useApiForm({
    schema: passwordChangeSchema,
    mutation: useChangePassword(),
    defaultValues: {currentPassword: '', newPassword: ''},
    successMessage: 'Your password has been changed.',
    onSuccess: useGoBack(),
  });
  return (
    <FormScreen
      form={form}
      title="Change password"
      subtitle="Signs you out on your other devices">
      <PasswordField
        form={form}
        name="currentPassword"
        label="Current password"
        hint="Forgotten it? Sign out and choose “Forgot password?”."
      />
      <NewPasswordField form={form} />
    </FormScreen>
  );
};

export default ChangePasswordScreen;
