import {StyleSheet} from 'react-native';
import {colors, radii, spacing, TOUCH_TARGET} from '~theme';
import Badge from './Badge';
import Icon from './Icon';
import Text from './Text';
import Touchable from './Touchable';

const STATE_ATTRIBUTES = {
  tab: 'aria-selected',
  radio: 'aria-checked',
  checkbox: 'aria-checked',
};

/**
 * A filter or preset; navy when selected.
 *
 * Props:
 * - label, icon, count, isSelected, isDisabled, onPress
 * - role: button (default), tab, radio or checkbox
 * - hasChevron: for a chip that opens a sheet
 * - isFlexible: shares the width of a Row
 */
const Chip = ({
  label,
  icon,
  count,
  role = 'button',
  isSelected = false,
  isDisabled,
  isFlexible,
  hasChevron,
  style,
  children,
  ...props
}) => {
  const color = isSelected ? 'textOnPrimary' : 'textSecondary';
  return (
    <Touchable
      role={role}
      disabled={isDisabled}
      {...(STATE_ATTRIBUTES[role] && {[STATE_ATTRIBUTES[role]]: isSelected})}
      style={[
        styles.chip,
        isSelected && styles.selected,
        isFlexible && styles.flexible,
        isDisabled && styles.disabled,
        style,
      ]}
      {...props}>
      {icon && <Icon name={icon} size={16} color={color} />}
      <Text
        variant="control"
        color={color}
        numberOfLines={1}
        adjustsFontSizeToFit={isFlexible}
        style={styles.label}>
        {label}
      </Text>
      {count !== undefined && (
        <Badge
          count={count}
          color={color}
          background={isSelected ? 'primaryHighlight' : 'border'}
        />
      )}
      {children}
      {hasChevron && (
        <Icon
          name="chevron-down"
          size={16}
          color={color}
          style={styles.chevron}
        />
      )}
    </Touchable>
  );
};

const styles = StyleSheet.create({
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    minWidth: TOUCH_TARGET,
    maxWidth: 288,
    minHeight: TOUCH_TARGET,
    paddingHorizontal: spacing.md,
    borderRadius: radii.control,
    backgroundColor: colors.surfaceMuted,
  },
  selected: {backgroundColor: colors.primary},
  flexible: {
    flexGrow: 1,
    flexShrink: 1,
    minWidth: 0,
    maxWidth: '100%',
    gap: spacing.xs,
    paddingHorizontal: spacing.xs,
  },
  disabled: {opacity: 0.45},
  label: {flexShrink: 1},
  chevron: {marginLeft: -3, marginRight: -spacing.xs},
});

export default Chip;
