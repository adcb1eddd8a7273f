import ConfirmSheet from '~components/Common/ConfirmSheet';

/**
 * Asks before unsaved form values are lost.
 *
 * Props: onConfirm, onClose.
 */
const DiscardSheet = props => (
  <ConfirmSheet
    title="Discard your changes?"
    message="What you entered has not been saved."
    dismissLabel="Keep editing"
    confirmLabel="Discard"
    isDestructive
    requiresConnection={false}
    {...props}
  />
);

export default DiscardSheet;
