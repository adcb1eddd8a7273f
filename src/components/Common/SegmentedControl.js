import {StyleSheet, useWindowDimensions, View} from 'react-native';
import {colors, radii} from '~theme';
import Badge from './Badge';
import Chip from './Chip';

const MIN_WIDTH_FOR_ICONS = 360;

/**
 * One choice out of a few, side by side.
 *
 * Props:
 * - label: for screen readers
 * - options: `{value, label, icon, badgeCount, isDisabled}`
 * - value, onChange(value)
 * - role: of each segment; `tab` switches views, `radio` sets a value
 */
const SegmentedControl = ({
  label,
  options,
  value,
  onChange,
  role = 'tab',
  style,
}) => {
  const hasIcons = useWindowDimensions().width >= MIN_WIDTH_FOR_ICONS;
  return (
    <View
      role={role === 'tab' ? 'tablist' : 'radiogroup'}
      aria-label={label}
      style={[styles.track, style]}>
      {options.map(option => (
        <Chip
          key={option.value}
          role={role}
          label={option.label}
          icon={hasIcons ? option.icon : undefined}
          isFlexible
          isSelected={option.value === value}
          isDisabled={option.isDisabled}
          onPress={() => onChange(option.value)}>
          {option.badgeCount > 0 && <Badge count={option.badgeCount} />}
        </Chip>
      ))}
    </View>
  );
};

const styles = StyleSheet.create({
  track: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    padding: 2,
    borderRadius: radii.control + 2,
    backgroundColor: colors.surfaceMuted,
  },
});

export default SegmentedControl;
