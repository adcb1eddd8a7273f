import {useWindowDimensions} from 'react-native';
import {dialPhone} from '~utils/links';
import Button from './Button';
import IconButton from './IconButton';

const MIN_WIDTH_FOR_LABEL = 360;

/**
 * A compact button that dials a number; only its icon on a narrow screen. It renders nothing without a number.
 *
 * Props: phone, name (for screen readers).
 */
const CallButton = ({phone, name}) => {
  const {width, fontScale} = useWindowDimensions();
  if (!phone) {
    return null;
  }
  const props = {
    icon: 'phone-outline',
    'aria-label': `Call ${name}`,
    onPress: () => dialPhone(phone),
  };
  return width / fontScale >= MIN_WIDTH_FOR_LABEL ? (
    <Button variant="secondary" isCompact label="Call" {...props} />
  ) : (
    <IconButton {...props} />
  );
};

export default CallButton;
