import {MaterialDesignIcons} from '@react-native-vector-icons/material-design-icons/static';
import {colors} from '~theme';

/**
 * A decorative Material Design icon, hidden from screen readers.
 *
 * Props: name, size, color (key of `colors`, or a colour value from the theme).
 */
const Icon = ({size = 20, color = 'textPrimary', ...props}) => (
  <MaterialDesignIcons
    aria-hidden
    size={size}
    color={colors[color] ?? color}
    {...props}
  />
);

export default Icon;
