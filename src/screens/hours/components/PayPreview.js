import Column from '~components/Common/Column';
import Row from '~components/Common/Row';
import Text from '~components/Common/Text';
import {useUser} from '~context/SessionContext';
import {resolveWorkedTime} from '~domain/hours';
import {
  calculateAmountCents,
  formatHundredths,
  formatMoney,
  parseHundredths,
} from '~domain/money';
import {evaluateRule} from '~domain/RuleError';

/**
 * The hours and pay of the typed times, or why they would be refused.
 *
 * Props: service, workedTime (from buildWorkedTime; absent while a field is incomplete).
 */
const PayPreview = ({service, workedTime}) => {
  const {timeZone} = useUser();
  const plan = {plannedStartsAt: Date.parse(service.startsAt), timeZone};
  const {value, error} = evaluateRule(
    () => workedTime && resolveWorkedTime(workedTime, plan),
  );
  const amountCents =
    value &&
    calculateAmountCents(value.hoursHundredths, parseHundredths(service.rate));
  return (
    <Column aria-live="polite">
      <Row justify="space-between">
        <Text variant="cardTitle">
          {value
            ? `${formatHundredths(value.hoursHundredths)} hours`
            : 'No total yet'}
        </Text>
        {value && (
          <Text variant="cardTitle">
            {formatMoney(formatHundredths(amountCents))}
          </Text>
        )}
      </Row>
      {value ? (
        <Row justify="space-between">
          <Text variant="meta">{`${service.plannedHours} planned`}</Text>
          <Text variant="meta">Pay before VAT</Text>
        </Row>
      ) : (
        <Text variant="meta">
          {error?.message ?? 'Check the start, the end and the break.'}
        </Text>
      )}
    </Column>
  );
};

export default PayPreview;
