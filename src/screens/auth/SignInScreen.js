import Button from '~components/Common/Button';
import Text from '~components/Common/Text';
import PasswordField from '~components/Form/PasswordField';
import TextField from '~components/Form/TextField';
import Content from '~components/Layout/Content';
import {useSession} from '~context/SessionContext';
import {signInSchema} from '~domain/schemas/accounts';
import {useSignIn} from '~hooks/useAccount';
import {useApiForm} from '~hooks/useApiForm';

/** Starts a session with an e-mail address and password. */
const SignInScreen = () => {
  const {startSession} = useSession();
  const form = useApiForm({
    schema: signInSchema,
    mutation: useSignIn(),
    defaultValues: {email: '', password: ''},
    onSuccess: startSession,
  });
  return (
    <Content>
      <Text variant="title" role="heading">
        Sign in
      </Text>
      <TextField
        form={form}
        name="email"
        label="E-mail address"
        type="email"
        autoComplete="email"
      />
      <PasswordField form={form} name="password" label="Password" />
      <Button
        label="Sign in"
        isLoading={form.isPending}
        onPress={form.submit}
      />
    </Content>
  );
};

export default SignInScreen;
