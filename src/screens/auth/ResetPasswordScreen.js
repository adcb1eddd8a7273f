import CodeField from '~components/Account/CodeField';
import NewPasswordField from '~components/Account/NewPasswordField';
import Button from '~components/Common/Button';
import {showRefusal} from '~components/Form/RefusalNotice';
import {useSession} from '~context/SessionContext';
import {passwordResetSchema} from '~domain/schemas/accounts';
import {useResetPassword} from '~hooks/useAccount';
import {useApiForm} from '~hooks/useApiForm';
import {useGoBack} from '~hooks/useAppNavigation';
import AuthScreen from './components/AuthScreen';
import SubmitButton from './components/SubmitButton';

/** Sets a new password with a mailed code, which the mail's link passes as `code`, and signs in. */
const ResetPasswordScreen = ({navigation, route}) => {
  const {startSession} = useSession();
  const code = route.params?.code ?? '';
  const form = useApiForm({
    schema: passwordResetSchema,
    mutation: useResetPassword(),
    defaultValues: {code, newPassword: ''},
    successMessage: 'Your password has been changed.',
    onSuccess: startSession,
    onError: error => showRefusal(form, error),
  });
  return (
    <AuthScreen
      title="Choose a new password"
      subtitle={
        code
          ? 'This signs you out on your other devices.'
          : 'If your e-mail address has an account, we have sent a code to it. The code is valid for one hour.'
      }
      onBack={useGoBack()}>
      <CodeField form={form} name="code" label="Code" />
      <NewPasswordField form={form} />
      <SubmitButton form={form} label="Save and sign in" />
      <Button
        variant="link"
        label="Ask for a new code"
        onPress={() => navigation.popTo('ForgotPassword')}
      />
    </AuthScreen>
  );
};

export default ResetPasswordScreen;
