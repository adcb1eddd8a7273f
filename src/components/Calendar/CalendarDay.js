import {StyleSheet, View} from 'react-native';
import Text from '~components/Common/Text';
import Touchable from '~components/Common/Touchable';
import {formatDate} from '~domain/dates';
import {colors, radii} from '~theme';
import StatusDot from './StatusDot';

/**
 * The `dayComponent` of StatusCalendar. A date without a `marking` draws nothing.
 *
 * Props: date and onPress (from the library), marking (`{statuses, isSelected, isToday, isOutside}`).
 */
const CalendarDay = ({date, marking, onPress}) => {
  if (!marking) {
    return null;
  }
  const {statuses, isSelected, isToday, isOutside} = marking;
  const label = [
    formatDate(date.dateString),
    isToday && 'today',
    isSelected && 'selected',
    ...statuses,
  ];
  const restingColor = isOutside ? 'textSecondary' : 'textPrimary';
  return (
    <Touchable
      aria-label={label.filter(Boolean).join(', ')}
      style={styles.day}
      onPress={() => onPress(date)}>
      <View
        style={[
          styles.circle,
          isToday && styles.today,
          isSelected && styles.selected,
        ]}>
        <Text
          variant={isOutside ? 'body' : 'bodyStrong'}
          color={isSelected ? 'textOnPrimary' : restingColor}
          maxFontSizeMultiplier={1.4}>
          {date.day}
        </Text>
      </View>
      <View style={styles.dots}>
        {statuses.map(status => (
          <StatusDot key={status} status={status} />
        ))}
      </View>
    </Touchable>
  );
};

const styles = StyleSheet.create({
  day: {alignSelf: 'stretch', alignItems: 'center', gap: 3, paddingVertical: 2},
  circle: {
    width: 36,
    height: 36,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 2,
    borderColor: colors.transparent,
    borderRadius: radii.pill,
  },
  today: {borderColor: colors.accent},
  selected: {borderColor: colors.primary, backgroundColor: colors.primary},
  dots: {flexDirection: 'row', gap: 2, height: 6},
});

export default CalendarDay;
