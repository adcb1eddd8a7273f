import Button from '~components/Common/Button';
import Column from '~components/Common/Column';
import Row from '~components/Common/Row';
import Text from '~components/Common/Text';
import PasswordField from '~components/Form/PasswordField';
import {showRefusal} from '~components/Form/RefusalNotice';
import {useSession} from '~context/SessionContext';
import {signInSchema} from '~domain/schemas/accounts';
import {useSignIn} from '~hooks/useAccount';
import {useApiForm} from '~hooks/useApiForm';
import AuthScreen from './components/AuthScreen';
import EmailField from './components/EmailField';
import SubmitButton from './components/SubmitButton';

/** Starts a session with an e-mail address and password. */
const SignInScreen = ({navigation}) => {
  const {startSession} = useSession();
  const form = useApiForm({
    schema: signInSchema,
    mutation: useSignIn(),
    defaultValues: {email: '', password: ''},
    onSuccess: startSession,
    onError: error => showRefusal(form, error),
  });
  return (
    <AuthScreen title="Sign in" subtitle="Welcome to Curashift.">
      <EmailField form={form} />
      <Column>
        <PasswordField form={form} name="password" label="Password" />
        <Row justify="flex-end">
          <Button
            variant="link"
            label="Forgot password?"
            onPress={() => navigation.navigate('ForgotPassword')}
          />
        </Row>
      </Column>
      <SubmitButton form={form} label="Sign in" />
      <Row justify="center" isWrapping>
        <Text color="textSecondary">New here?</Text>
        <Button
          variant="link"
          label="Register"
          onPress={() => navigation.navigate('Register')}
        />
      </Row>
    </AuthScreen>
  );
};

export default SignInScreen;
