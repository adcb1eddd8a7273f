import Button from '~components/Common/Button';
import Row from '~components/Common/Row';
import {useToday} from '~context/SessionContext';
import {capitalizeText} from '~utils/format';

/**
 * Returns to today, and switches between week and month.
 *
 * Props: selection (useCalendarSelection).
 */
const PeriodActions = ({selection}) => {
  const {date, setDate, periodUnit, setPeriodUnit} = selection;
  const today = useToday();
  const otherUnit = periodUnit === 'week' ? 'month' : 'week';
  return (
    <Row gap="md">
      {date !== today && (
        <Button variant="link" label="Today" onPress={() => setDate(today)} />
      )}
      <Button
        variant="link"
        label={capitalizeText(otherUnit)}
        aria-label={`Show ${otherUnit}`}
        onPress={() => setPeriodUnit(otherUnit)}
      />
    </Row>
  );
};

export default PeriodActions;
