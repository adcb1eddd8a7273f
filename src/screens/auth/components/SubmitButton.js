import Button from '~components/Common/Button';
import OfflineHint from '~components/Common/OfflineHint';
import RefusalNotice from '~components/Form/RefusalNotice';

/**
 * The main button at the end of a form that has no fixed footer, below the server's refusal.
 *
 * Props: form (useApiForm), label.
 */
const SubmitButton = ({form, label}) => (
  <>
    <RefusalNotice form={form} />
    <Button
      label={label}
      requiresConnection
      isLoading={form.isPending}
      onPress={form.submit}
    />
    <OfflineHint />
  </>
);

export default SubmitButton;
