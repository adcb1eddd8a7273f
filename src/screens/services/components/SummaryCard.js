import Card from '~components/Common/Card';
import Column from '~components/Common/Column';
import Pill from '~components/Common/Pill';
import Row from '~components/Common/Row';
import Text from '~components/Common/Text';
import DateTile from '~components/Service/DateTile';
import {useToday} from '~context/SessionContext';
import {formatDate} from '~domain/dates';
import {formatTimeRange, getEndDate} from '~domain/time';
import {formatCalendarDate, formatRate, joinParts} from '~utils/format';
import {formatPlannedHours} from '../serviceText';

/**
 * The date, times and rate of a service.
 *
 * Props: service.
 */
const SummaryCard = ({service}) => {
  const today = useToday();
  const endDate = getEndDate(service);
  return (
    <Card>
      <Row gap="md">
        <DateTile date={service.date} />
        <Column isFlexible>
          <Row justify="space-between" gap="xs" isWrapping>
            <Text variant="title">{formatTimeRange(service)}</Text>
            <Pill tone="accent" label={formatRate(service.rate)} />
          </Row>
          <Text variant="meta">
            {joinParts(
              formatCalendarDate(service.date, today),
              formatPlannedHours(service),
              endDate !== service.date && `ends ${formatDate(endDate, 'ccc')}`,
            )}
          </Text>
        </Column>
      </Row>
    </Card>
  );
};

export default SummaryCard;
