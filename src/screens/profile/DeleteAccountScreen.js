import ListCard from '~components/Common/ListCard';
import ListRow from '~components/Common/ListRow';
import FormScreen from '~components/Form/FormScreen';
import PasswordField from '~components/Form/PasswordField';
import RefusalNotice, {showRefusal} from '~components/Form/RefusalNotice';
import {useSession, useUser} from '~context/SessionContext';
import {useToast} from '~context/ToastContext';
import {passwordConfirmationSchema} from '~domain/schemas/accounts';
import {useDeleteAccount} from '~hooks/useAccount';
import {useApiForm} from '~hooks/useApiForm';

const SETTLEMENT_TEXT =
  'Assigned services and hours without an invoice must be settled first.';
const STAFF_CONSEQUENCE = {
  title: 'Your open requests go to a colleague',
  subtitle:
    'Without a colleague they are cancelled. A request with assigned services must be taken over first.',
};
const CONSEQUENCES_BY_ROLE = {
  provider: {title: 'Your offers are declined', subtitle: SETTLEMENT_TEXT},
  client: {
    title: 'Your open requests are cancelled',
    subtitle: SETTLEMENT_TEXT,
  },
};

/** Names what deleting the account does, and deletes it once the password confirms it. */
const DeleteAccountScreen = () => {
  const {role, hasMembership, status} = useUser();
  const {endSession} = useSession();
  const showToast = useToast();
  const hasHadAccess = hasMembership && status !== 'pending';
  const form = useApiForm({
    schema: passwordConfirmationSchema,
    mutation: useDeleteAccount(),
    defaultValues: {currentPassword: ''},
    onSuccess: async () => {
      await endSession();
      showToast({message: 'Your account has been deleted.'});
    },
    onError: error => showRefusal(form, error),
  });
  return (
    <FormScreen
      form={form}
      title="Delete account"
      subtitle="This cannot be undone"
      summary={<RefusalNotice form={form} />}
      submitLabel="Delete my account"
      submitVariant="danger">
      <ListCard>
        <ListRow
          icon="account-remove-outline"
          tone="danger"
          title="Your personal data is erased"
          subtitle="Your name, contact details, profile, notes and notifications."
        />
        {hasHadAccess && (
          <ListRow
            icon="calendar-remove-outline"
            tone="warning"
            {...(CONSEQUENCES_BY_ROLE[role] ?? STAFF_CONSEQUENCE)}
          />
        )}
        {hasHadAccess && (
          <ListRow
            icon="file-document-outline"
            title="Issued invoices are kept"
            subtitle="You can no longer open them, so download the ones that you need first."
          />
        )}
      </ListCard>
      <PasswordField
        form={form}
        name="currentPassword"
        label="Current password"
      />
    </FormScreen>
  );
};

export default DeleteAccountScreen;
