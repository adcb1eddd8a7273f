import {dialPhone} from '~utils/links';
import Button from './Button';

/**
 * A compact button that dials a number. It renders nothing without one.
 *
 * Props: phone, name (for screen readers).
 */
const CallButton = ({phone, name}) =>
  phone ? (
    <Button
      variant="secondary"
      isCompact
      icon="phone-outline"
      label="Call"
      aria-label={`Call ${name}`}
      onPress={() => dialPhone(phone)}
    />
  ) : null;

export default CallButton;
