import ContactFields from '~components/Account/ContactFields';
import CodeField from '~components/Account/CodeField';
import NewPasswordField from '~components/Account/NewPasswordField';
import Column from '~components/Common/Column';
import DiscardGuard from '~components/Form/DiscardGuard';
import {showRefusal} from '~components/Form/RefusalNotice';
import {useSession} from '~context/SessionContext';
import {ROLES} from '~domain/constants';
import {registrationSchema} from '~domain/schemas/accounts';
import {useRegister} from '~hooks/useAccount';
import {useApiForm} from '~hooks/useApiForm';
import {useGoBack} from '~hooks/useAppNavigation';
import AuthScreen from './components/AuthScreen';
import EmailField from './components/EmailField';
import RoleCard from './components/RoleCard';
import SubmitButton from './components/SubmitButton';

const schema = registrationSchema.omit({role: true});

const AGENCY_CODE_HINT = 'Optional. Fill this in if an agency gave you a code.';
const CODE_HINTS = {
  provider: AGENCY_CODE_HINT,
  client: AGENCY_CODE_HINT,
  institution_admin: 'Optional. Without one you set up a new institution.',
  planner: 'From your institution. You can also enter it later.',
  agency: 'From your agency. You can also enter it later.',
};

/** Creates an account: first the role, then the details. A link can pass `role` and `code`. */
const RegisterScreen = ({navigation, route: {params}}) => {
  const {startSession} = useSession();
  const goBack = useGoBack();
  const role = ROLES.find(candidate => candidate === params?.role);
  const form = useApiForm({
    schema,
    mutation: useRegister(),
    defaultValues: {
      name: '',
      phone: '',
      email: '',
      password: '',
      invitationCode: params?.code ?? '',
    },
    buildVariables: values => ({...values, role}),
    onSuccess: startSession,
    onError: error => showRefusal(form, error),
  });
  const clearRole = () => navigation.setParams({role: undefined});

  return (
    <AuthScreen
      key={role}
      title="Register"
      subtitle={
        role ? 'Curashift is free to use.' : 'How will you use Curashift?'
      }
      onBack={role ? clearRole : goBack}>
      {role ? (
        <>
          <RoleCard role={role} onChange={clearRole} />
          <ContactFields form={form} isOwn />
          <EmailField form={form} />
          <NewPasswordField form={form} name="password" label="Password" />
          <CodeField form={form} hint={CODE_HINTS[role]} />
          <SubmitButton form={form} label="Create account" />
        </>
      ) : (
        <Column gap="md">
          {ROLES.map(option => (
            <RoleCard
              key={option}
              role={option}
              onSelect={() => navigation.setParams({role: option})}
            />
          ))}
        </Column>
      )}
      <DiscardGuard form={form} />
    </AuthScreen>
  );
};

export default RegisterScreen;
