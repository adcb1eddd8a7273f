import {StyleSheet, View} from 'react-native';
import Text from '~components/Common/Text';
import {formatDate} from '~domain/dates';
import {colors, fonts, radii, spacing} from '~theme';

/**
 * A date as weekday, day and month in a grey tile.
 *
 * Props: date.
 */
const DateTile = ({date}) => {
  const [weekday, day, month] = formatDate(date).split(' ');
  return (
    <View style={styles.tile}>
      <Text variant="tab">{weekday}</Text>
      <Text variant="section" style={styles.day}>
        {day}
      </Text>
      <Text variant="tab">{month}</Text>
    </View>
  );
};

const styles = StyleSheet.create({
  tile: {
    alignItems: 'center',
    minWidth: 46,
    padding: spacing.xs,
    borderRadius: radii.control,
    backgroundColor: colors.surfaceMuted,
  },
  day: {fontFamily: fonts.bold, lineHeight: 19},
});

export default DateTile;
