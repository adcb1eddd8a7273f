import ConfirmSheet from '~components/Common/ConfirmSheet';

export const DISCARD_PROPS = {
  title: 'Discard your changes?',
  message: 'What you entered has not been saved.',
  dismissLabel: 'Keep editing',
  confirmLabel: 'Discard',
  isDestructive: true,
  requiresConnection: false,
};

/**
 * Asks before unsaved form values are lost.
 *
 * Props: onConfirm, onClose.
 */
const DiscardSheet = props => <ConfirmSheet {...DISCARD_PROPS} {...props} />;

export default DiscardSheet;
