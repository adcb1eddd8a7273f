import {StyleSheet} from 'react-native';
import {radii, TOUCH_TARGET} from '~theme';
import Icon from './Icon';
import Touchable from './Touchable';

/**
 * A 44-point button that shows only an icon.
 *
 * Props: icon, label (for screen readers), color, isDisabled, onPress.
 */
const IconButton = ({
  icon,
  label,
  color,
  isDisabled,
  style,
  children,
  ...props
}) => (
  <Touchable
    aria-label={label}
    disabled={isDisabled}
    style={[styles.button, style]}
    {...props}>
    <Icon name={icon} size={24} color={isDisabled ? 'inputBorder' : color} />
    {children}
  </Touchable>
);

const styles = StyleSheet.create({
  button: {
    width: TOUCH_TARGET,
    height: TOUCH_TARGET,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.control,
  },
});

export default IconButton;
