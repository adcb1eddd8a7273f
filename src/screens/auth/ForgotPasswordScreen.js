import Button from '~components/Common/Button';
import {showRefusal} from '~components/Form/RefusalNotice';
import {resetRequestSchema} from '~domain/schemas/accounts';
import {useRequestPasswordReset} from '~hooks/useAccount';
import {useApiForm} from '~hooks/useApiForm';
import {useGoBack} from '~hooks/useAppNavigation';
import AuthScreen from './components/AuthScreen';
import EmailField from './components/EmailField';
import SubmitButton from './components/SubmitButton';

/** Asks for a password reset code by e-mail. */
const ForgotPasswordScreen = ({navigation}) => {
  const openReset = () => navigation.navigate('ResetPassword');
  const form = useApiForm({
    schema: resetRequestSchema,
    mutation: useRequestPasswordReset(),
    defaultValues: {email: ''},
    onSuccess: openReset,
    onError: error => showRefusal(form, error),
  });
  return (
    <AuthScreen
      title="Forgot your password?"
      subtitle="We will e-mail you a code to choose a new one."
      onBack={useGoBack()}>
      <EmailField form={form} />
      <SubmitButton form={form} label="Send code" />
      <Button
        variant="link"
        label="I already have a code"
        onPress={openReset}
      />
    </AuthScreen>
  );
};

export default ForgotPasswordScreen;
