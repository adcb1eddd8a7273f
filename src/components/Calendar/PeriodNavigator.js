import IconButton from '~components/Common/IconButton';
import Row from '~components/Common/Row';
import Text from '~components/Common/Text';
import {useToday} from '~context/SessionContext';
import {
  addToDate,
  formatDate,
  formatDateRange,
  getPeriod,
  getWeekNumber,
} from '~domain/dates';

/**
 * The name of a week or month between previous and next buttons. They select
 * today if it is in the other period, and otherwise its first date.
 *
 * Props: selection (useCalendarSelection), and those of Row.
 */
const PeriodNavigator = ({selection, ...props}) => {
  const {periodUnit, period, setDate} = selection;
  const today = useToday();
  const isWeek = periodUnit === 'week';

  const movePeriod = count => {
    const {from, to} = getPeriod(
      addToDate(period.from, {[periodUnit]: count}),
      periodUnit,
    );
    setDate(today >= from && today <= to ? today : from);
  };

  return (
    <Row gap={null} {...props}>
      <IconButton
        icon="chevron-left"
        label={`Previous ${periodUnit}`}
        onPress={() => movePeriod(-1)}
      />
      <Text variant="cardTitle" aria-live="polite" isCentered isFlexible>
        {isWeek
          ? formatDateRange(period.from, period.to)
          : formatDate(period.from, 'LLLL yyyy')}
        {isWeek && (
          <Text variant="meta">{`  Week\u00a0${getWeekNumber(period.from)}`}</Text>
        )}
      </Text>
      <IconButton
        icon="chevron-right"
        label={`Next ${periodUnit}`}
        onPress={() => movePeriod(1)}
      />
    </Row>
  );
};

export default PeriodNavigator;
