import {StyleSheet} from 'react-native';
import Row from '~components/Common/Row';
import Text from '~components/Common/Text';
import {SERVICE_STATUSES} from '~domain/constants';
import {capitalizeText} from '~utils/format';
import StatusDot from './StatusDot';

/**
 * Names the colours of a calendar.
 *
 * Props: statuses (those that occur; duplicates are ignored).
 */
const StatusLegend = ({statuses}) => (
  <Row gap={null} isWrapping isFlexible style={styles.legend}>
    {SERVICE_STATUSES.filter(status => statuses.includes(status)).map(
      status => (
        <Row key={status} gap="xs">
          <StatusDot status={status} />
          <Text variant="tab" color="textSecondary">
            {capitalizeText(status)}
          </Text>
        </Row>
      ),
    )}
  </Row>
);

const styles = StyleSheet.create({legend: {columnGap: 10}});

export default StatusLegend;
