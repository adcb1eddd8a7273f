import {useNavigation} from '@react-navigation/native';
import {StyleSheet} from 'react-native';
import Button from '~components/Common/Button';
import Card from '~components/Common/Card';
import Column from '~components/Common/Column';
import OfflineHint from '~components/Common/OfflineHint';
import Pill from '~components/Common/Pill';
import Row from '~components/Common/Row';
import Text from '~components/Common/Text';
import DateTile from '~components/Service/DateTile';
import {useUser} from '~context/SessionContext';
import {formatMoney} from '~domain/money';
import {formatTimeRange, getClockTime} from '~domain/time';
import {useApproveTimesheet} from '~hooks/useTimesheets';
import {formatRate, joinParts} from '~utils/format';
import {formatPathForUser} from '~utils/formatPathForUser';
import TimeSummary from './TimeSummary';

const FLAG_LABELS = {
  deviation: 'Differs from the plan',
  submitted_early: 'Submitted before the end',
};

/**
 * A submitted timesheet: planned beside actual times, flags, amount and note, with Approve and Reject.
 *
 * Props: timesheet, onReject(timesheet).
 */
const ApprovalCard = ({timesheet, onReject}) => {
  const {service, flags, hours, breakMinutes, note} = timesheet;
  const navigation = useNavigation();
  const unitPath = formatPathForUser(service, useUser());
  const approval = useApproveTimesheet();
  const footer = (
    <>
      <OfflineHint />
      <Row>
        <Button
          variant="secondary"
          label="Reject"
          isCompact
          isFlexible
          requiresConnection
          onPress={() => onReject(timesheet)}
        />
        <Button
          label="Approve"
          isCompact
          isFlexible
          requiresConnection
          isLoading={approval.isPending}
          onPress={() =>
            approval.submit(timesheet, {
              successMessage: `${hours} hours approved.`,
            })
          }
        />
      </Row>
    </>
  );
  return (
    <Card
      style={styles.card}
      footer={footer}
      onPress={() => navigation.navigate('ServiceDetail', {id: service.id})}>
      <Row gap="md">
        <DateTile date={service.date} />
        <Column isFlexible>
          <Text variant="cardTitle">
            {service.providerName || service.qualification}
          </Text>
          <Text variant="meta">{unitPath}</Text>
        </Column>
      </Row>
      <Row align="stretch">
        <TimeSummary
          label="Planned"
          value={formatTimeRange(service)}
          caption={joinParts(
            `${service.plannedHours} h`,
            formatRate(service.rate),
          )}
        />
        <TimeSummary
          label="Actual"
          value={formatTimeRange({
            start: getClockTime(timesheet.actualStart),
            end: getClockTime(timesheet.actualEnd),
          })}
          caption={joinParts(
            `${hours} h`,
            breakMinutes ? `${breakMinutes}\u00a0min\u00a0break` : 'no break',
          )}
          isHighlighted={flags.includes('deviation')}
        />
      </Row>
      {note ? <Text color="textSecondary">{`“${note}”`}</Text> : null}
      <Row>
        <Row gap="xs" isFlexible isWrapping>
          {flags.length === 0 && <Pill tone="success" label="As planned" />}
          {flags.map(flag => (
            <Pill key={flag} tone="warning" label={FLAG_LABELS[flag]} />
          ))}
        </Row>
        <Text variant="cardTitle">{formatMoney(timesheet.amount)}</Text>
      </Row>
    </Card>
  );
};

const styles = StyleSheet.create({card: {flexGrow: 1}});

export default ApprovalCard;
