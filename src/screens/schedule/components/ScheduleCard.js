import {useNavigation} from '@react-navigation/native';
import Button from '~components/Common/Button';
import Notice from '~components/Common/Notice';
import Pill from '~components/Common/Pill';
import Row from '~components/Common/Row';
import Text from '~components/Common/Text';
import ServiceCard from '~components/Service/ServiceCard';
import {useIsOnline} from '~context/ConnectionContext';
import {useNow} from '~context/SessionContext';
import {
  calculateAmountCents,
  formatHundredths,
  formatMoney,
  parseHundredths,
} from '~domain/money';
import {canSubmitHours} from '~domain/serviceStatus';
import {joinParts} from '~utils/format';

const TimesheetStatus = ({service: {timesheet, rate}}) => {
  const amountCents = calculateAmountCents(
    parseHundredths(timesheet.hours),
    parseHundredths(rate),
  );
  return (
    <Row justify="space-between" isWrapping>
      <Text variant="bodyMedium">
        {joinParts(
          `${timesheet.hours} hours`,
          formatMoney(formatHundredths(amountCents)),
        )}
      </Text>
      <Pill status={timesheet.status} />
    </Row>
  );
};

const SubmitAction = ({service: {id, timesheet, plannedHours}}) => {
  const navigation = useNavigation();
  const hint = timesheet
    ? 'Correct and submit again'
    : `${plannedHours} hours planned`;
  return (
    <Row>
      <Text variant="meta" isFlexible>
        {useIsOnline() ? hint : 'Available when online'}
      </Text>
      <Button
        label="Submit hours"
        isCompact
        requiresConnection
        onPress={() => navigation.navigate('Hours', {serviceId: id})}
      />
    </Row>
  );
};

/**
 * A provider's service with the state of its timesheet, and Submit hours once it has started.
 *
 * Props: service.
 */
const ScheduleCard = ({service}) => {
  const {timesheet} = service;
  const isSubmittable = canSubmitHours(service, useNow());
  const footer = (isSubmittable || timesheet) && (
    <>
      {timesheet && <TimesheetStatus service={service} />}
      {timesheet?.rejectReason ? (
        <Notice
          tone="danger"
          icon="message-alert-outline"
          message={timesheet.rejectReason}
        />
      ) : null}
      {isSubmittable && <SubmitAction service={service} />}
    </>
  );
  return <ServiceCard service={service} footer={footer} />;
};

export default ScheduleCard;
