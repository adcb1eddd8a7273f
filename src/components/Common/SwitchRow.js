import {StyleSheet, View} from 'react-native';
import {colors, radii, spacing} from '~theme';
import Column from './Column';
import Text from './Text';
import Touchable from './Touchable';

/**
 * A labelled switch. The whole row is the touch target.
 *
 * Props: label, description, value, onChange(value), isDisabled.
 */
const SwitchRow = ({label, description, value, onChange, isDisabled}) => (
  <Touchable
    role="switch"
    aria-label={label}
    aria-checked={Boolean(value)}
    disabled={isDisabled}
    style={styles.row}
    onPress={() => onChange(!value)}>
    <Column isFlexible>
      <Text variant="bodyMedium">{label}</Text>
      {description ? <Text variant="meta">{description}</Text> : null}
    </Column>
    <View
      style={[
        styles.track,
        value && styles.activeTrack,
        isDisabled && styles.disabled,
      ]}>
      <View style={styles.thumb} />
    </View>
  </Touchable>
);

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: 56,
    paddingVertical: spacing.sm,
  },
  track: {
    width: 46,
    padding: 3,
    borderRadius: radii.pill,
    backgroundColor: colors.inputBorder,
  },
  activeTrack: {alignItems: 'flex-end', backgroundColor: colors.primary},
  disabled: {opacity: 0.45},
  thumb: {
    width: 22,
    height: 22,
    borderRadius: radii.pill,
    backgroundColor: colors.surface,
  },
});

export default SwitchRow;
