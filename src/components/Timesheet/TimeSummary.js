import {StyleSheet} from 'react-native';
import Column from '~components/Common/Column';
import Text from '~components/Common/Text';
import {colors, radii, spacing, tones} from '~theme';

/**
 * A labelled time range on a tinted tile. It shares the width of a Row.
 *
 * Props: label, value, caption, isHighlighted.
 */
const TimeSummary = ({label, value, caption, isHighlighted}) => (
  <Column isFlexible style={[styles.tile, isHighlighted && styles.highlighted]}>
    <Text variant="meta">{label}</Text>
    <Text
      variant="bodyStrong"
      color={isHighlighted ? tones.warning.text : undefined}>
      {value}
    </Text>
    <Text variant="meta">{caption}</Text>
  </Column>
);

const styles = StyleSheet.create({
  tile: {
    paddingHorizontal: 10,
    paddingVertical: spacing.sm,
    borderRadius: radii.control,
    backgroundColor: colors.background,
  },
  highlighted: {backgroundColor: tones.warning.background},
});

export default TimeSummary;
