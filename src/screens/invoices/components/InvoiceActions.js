import {useNavigation} from '@react-navigation/native';
import {useState} from 'react';
import Button from '~components/Common/Button';
import OfflineHint from '~components/Common/OfflineHint';
import MutationSheet from '~components/Form/MutationSheet';
import {useUser} from '~context/SessionContext';
import {useRemovePayment} from '~hooks/useInvoices';
import PaymentSheet from './PaymentSheet';

/**
 * The payment buttons of an issuer or coordinator, and a coordinator's way into a correction.
 *
 * Props: invoice.
 */
const InvoiceActions = ({invoice}) => {
  const navigation = useNavigation();
  const user = useUser();
  const removal = useRemovePayment();
  const [sheet, setSheet] = useState(null);
  const closeSheet = () => setSheet(null);
  const {id, number} = invoice;
  const isCoordinator = user.role === 'agency';
  if (!number || !(isCoordinator || invoice.issuerId === user.id)) {
    return null;
  }

  const isCredit = Boolean(invoice.creditedInvoiceId);
  const undoLabel = isCredit ? 'Undo refund' : 'Undo payment';
  const verb = isCredit ? 'refunded' : 'paid';
  const buttons = [
    // A payment can have been made before the credit, and be noticed after it.
    (invoice.isOutstanding || (invoice.isCredited && !invoice.paidOn)) && {
      icon: 'check',
      label: `Mark as ${verb}`,
      onPress: () => setSheet('payment'),
    },
    invoice.paidOn && {
      icon: 'undo',
      label: undoLabel,
      onPress: () => setSheet('undo'),
    },
    isCoordinator &&
      !isCredit &&
      !invoice.replacementInvoiceId && {
        icon: 'file-edit-outline',
        label: invoice.isCredited ? 'Reissue invoice' : 'Correct invoice',
        onPress: () => navigation.navigate('InvoiceCorrection', {id}),
      },
  ].filter(Boolean);

  return (
    <>
      {buttons.map(button => (
        <Button
          key={button.label}
          variant="secondary"
          requiresConnection
          {...button}
        />
      ))}
      {buttons.length > 0 && <OfflineHint />}
      {sheet === 'payment' && (
        <PaymentSheet invoice={invoice} onClose={closeSheet} />
      )}
      {sheet === 'undo' && (
        <MutationSheet
          title={`${undoLabel}?`}
          message={`${number} will no longer be marked as ${verb}, and ${invoice.recipientName} is notified.`}
          confirmLabel="Undo"
          mutation={removal}
          variables={{id}}
          successMessage={`No longer marked as ${verb}.`}
          onClose={closeSheet}
        />
      )}
    </>
  );
};

export default InvoiceActions;
