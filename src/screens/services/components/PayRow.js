import Row from '~components/Common/Row';
import Text from '~components/Common/Text';
import {formatMoney} from '~domain/money';

/**
 * What a service pays as planned, for a Footer.
 *
 * Props: service.
 */
const PayRow = ({service}) => (
  <Row>
    <Text variant="meta" isFlexible>
      Expected pay, before breaks
    </Text>
    <Text variant="section">{formatMoney(service.plannedCost)}</Text>
  </Row>
);

export default PayRow;
