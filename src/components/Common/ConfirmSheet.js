import Button from './Button';
import OfflineHint from './OfflineHint';
import Row from './Row';
import Sheet from './Sheet';
import Text from './Text';

/**
 * A Sheet that asks before an action.
 *
 * Props:
 * - those of Sheet; message names the consequence
 * - confirmLabel, dismissLabel, dismissRef (of that button), onConfirm
 * - isDestructive, isPending
 * - requiresConnection: false for an action that stays on the device
 */
const ConfirmSheet = ({
  message,
  confirmLabel,
  dismissLabel = 'Go back',
  dismissRef,
  onConfirm,
  isDestructive,
  isPending,
  requiresConnection = true,
  children,
  ...props
}) => (
  <Sheet
    footer={
      <>
        {requiresConnection && <OfflineHint />}
        <Row align="stretch">
          <Button
            isFlexible
            variant="secondary"
            ref={dismissRef}
            label={dismissLabel}
            onPress={() => props.onClose()}
          />
          <Button
            isFlexible
            variant={isDestructive ? 'danger' : 'primary'}
            label={confirmLabel}
            isLoading={isPending}
            requiresConnection={requiresConnection}
            onPress={() => onConfirm()}
          />
        </Row>
      </>
    }
    {...props}>
    {message ? <Text color="textSecondary">{message}</Text> : null}
    {children}
  </Sheet>
);

export default ConfirmSheet;
