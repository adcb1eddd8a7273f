import {StyleSheet} from 'react-native';
import {colors, radii, spacing} from '~theme';
import Icon from './Icon';
import Row from './Row';

/**
 * The outline that all inputs share.
 *
 * Props: icon, isFocused, hasError, isDisabled.
 */
const InputFrame = ({
  icon,
  isFocused,
  hasError,
  isDisabled,
  style,
  children,
}) => (
  <Row
    style={[
      styles.frame,
      isFocused && styles.focused,
      hasError && styles.invalid,
      isDisabled && styles.disabled,
      style,
    ]}>
    {icon && <Icon name={icon} color="textSecondary" />}
    {children}
  </Row>
);

const styles = StyleSheet.create({
  frame: {
    minHeight: 46,
    paddingHorizontal: spacing.md,
    borderWidth: 1,
    borderColor: colors.inputBorder,
    borderRadius: radii.control,
    backgroundColor: colors.surface,
  },
  focused: {
    borderColor: colors.primary,
    boxShadow: `0 0 0 1px ${colors.primary}`,
  },
  invalid: {borderColor: colors.danger},
  disabled: {borderColor: colors.border, backgroundColor: colors.surfaceMuted},
});

export default InputFrame;
