import {StyleSheet} from 'react-native';
import {Calendar} from 'react-native-calendars';
import Card from '~components/Common/Card';
import Row from '~components/Common/Row';
import Text from '~components/Common/Text';
import {useToday} from '~context/SessionContext';
import {listDates} from '~domain/dates';
import {colors, spacing} from '~theme';
import CalendarDay from './CalendarDay';
import PeriodActions from './PeriodActions';
import PeriodNavigator from './PeriodNavigator';
import StatusLegend from './StatusLegend';

const WEEKDAY_NAMES = ['Mon', 'Tue', 'Wed', 'Thu', 'Fri', 'Sat', 'Sun'];
const THEME = {calendarBackground: colors.transparent, weekVerticalMargin: 0};

const WeekdayHeader = () => (
  <Row gap={null} aria-hidden>
    {WEEKDAY_NAMES.map(name => (
      <Text
        key={name}
        variant="meta"
        numberOfLines={1}
        maxFontSizeMultiplier={1.4}
        isCentered
        isFlexible>
        {name}
      </Text>
    ))}
  </Row>
);

/**
 * A week or month with a dot per status on each date, and a legend.
 *
 * The week is the library's Calendar with only that week marked. Its WeekCalendar
 * breaks on resize, and a scroll wheel changes its week without a callback.
 *
 * Props: selection (useCalendarSelection), statusesByDate.
 */
const StatusCalendar = ({selection, statusesByDate = {}}) => {
  const {date: selectedDate, setDate, period, visiblePeriod} = selection;
  const today = useToday();
  const markings = listDates(visiblePeriod.from, visiblePeriod.to).map(date => [
    date,
    {
      statuses: statusesByDate[date] ?? [],
      isSelected: date === selectedDate,
      isToday: date === today,
      isOutside: date < period.from || date > period.to,
    },
  ]);
  return (
    <Card contentStyle={styles.card}>
      <PeriodNavigator selection={selection} />
      <Calendar
        key={selectedDate.slice(0, 7)}
        current={selectedDate}
        firstDay={1}
        disableMonthChange
        theme={THEME}
        customHeader={WeekdayHeader}
        dayComponent={CalendarDay}
        markedDates={Object.fromEntries(markings)}
        onDayPress={day => setDate(day.dateString)}
      />
      <Row style={styles.footer}>
        <StatusLegend
          statuses={markings.flatMap(([, {statuses}]) => statuses)}
        />
        <PeriodActions selection={selection} />
      </Row>
    </Card>
  );
};

const styles = StyleSheet.create({
  card: {gap: 0, padding: 2},
  footer: {
    marginTop: spacing.xs,
    marginHorizontal: spacing.md,
    borderTopWidth: 1,
    borderColor: colors.border,
  },
});

export default StatusCalendar;
