import {ActivityIndicator, StyleSheet} from 'react-native';
import {useIsOnline} from '~context/ConnectionContext';
import {colors, radii, spacing, TOUCH_TARGET} from '~theme';
import Icon from './Icon';
import Text from './Text';
import Touchable from './Touchable';

const VARIANTS = {
  primary: {background: 'accent', border: 'accent', text: 'primary'},
  secondary: {background: 'surface', border: 'inputBorder', text: 'primary'},
  danger: {background: 'danger', border: 'danger', text: 'textOnPrimary'},
  dangerOutline: {background: 'surface', border: 'danger', text: 'danger'},
  link: {background: 'transparent', border: 'transparent', text: 'accentText'},
};
const DISABLED = {
  background: 'disabled',
  border: 'disabled',
  text: 'textSecondary',
};

/**
 * Props:
 * - label, icon, onPress
 * - variant: primary, secondary, danger, dangerOutline or link
 * - isCompact: 44 high instead of 50, for use inside cards
 * - isFlexible: shares the width of a Row
 * - isLoading, isDisabled
 * - requiresConnection: disabled while offline
 */
const Button = ({
  label,
  icon,
  variant = 'primary',
  isCompact,
  isFlexible,
  isLoading,
  isDisabled,
  requiresConnection,
  style,
  ...props
}) => {
  const isOnline = useIsOnline();
  const isUnavailable = isDisabled || (requiresConnection && !isOnline);
  const isLink = variant === 'link';
  const {background, border} =
    isUnavailable && !isLink ? DISABLED : VARIANTS[variant];
  const {text} = isUnavailable ? DISABLED : VARIANTS[variant];
  return (
    <Touchable
      aria-label={label}
      aria-busy={Boolean(isLoading)}
      disabled={Boolean(isUnavailable || isLoading)}
      style={[
        styles.button,
        (isCompact || isLink) && styles.compact,
        isLink && styles.link,
        isFlexible && styles.flexible,
        {backgroundColor: colors[background], borderColor: colors[border]},
        style,
      ]}
      {...props}>
      {isLoading ? (
        <ActivityIndicator aria-hidden size="small" color={colors[text]} />
      ) : (
        icon && <Icon name={icon} size={18} color={text} />
      )}
      <Text variant="bodyStrong" color={text} isCentered style={styles.label}>
        {label}
      </Text>
    </Touchable>
  );
};

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    minHeight: 50,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.xs,
    borderWidth: 1,
    borderRadius: radii.control,
  },
  compact: {minHeight: TOUCH_TARGET},
  link: {minWidth: TOUCH_TARGET, paddingHorizontal: 0, gap: spacing.xs},
  flexible: {flex: 1, paddingHorizontal: spacing.sm},
  label: {flexShrink: 1},
});

export default Button;
