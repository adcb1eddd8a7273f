import {StyleSheet} from 'react-native';
import Card from '~components/Common/Card';
import Column from '~components/Common/Column';
import IconTile from '~components/Common/IconTile';
import Pill from '~components/Common/Pill';
import ProgressBar from '~components/Common/ProgressBar';
import Row from '~components/Common/Row';
import Tag from '~components/Common/Tag';
import Text from '~components/Common/Text';
import {useNow, useToday, useUser} from '~context/SessionContext';
import {formatMoney} from '~domain/money';
import {formatTimeRange} from '~domain/time';
import {LEVEL_ICONS, QUALIFICATION_ICON} from '~utils/icons';
import {
  describeDates,
  formatRequestSubtitle,
  formatRequestTitle,
  formatUrgency,
} from '../describeRequest';

/**
 * A request with its fill progress and cost.
 *
 * Props: request, onPress.
 */
const RequestCard = ({request, onPress}) => {
  const user = useUser();
  const urgency = formatUrgency(request, useNow());
  const {period, ...dateTag} = describeDates(request, useToday());
  const {status, filledCount, requestedCount, requesterName} = request;
  const isColleagueRequest =
    request.requesterId !== user.id && requesterName !== '';
  return (
    <Card onPress={onPress} style={styles.growing}>
      <Row gap="md" align="flex-start" style={styles.growing}>
        <IconTile icon={LEVEL_ICONS[request.level]} />
        <Row isFlexible isWrapping justify="space-between" gap="xs">
          <Column style={styles.heading}>
            <Text variant="cardTitle">
              {formatRequestTitle(request, user.role)}
            </Text>
            <Text variant="meta">{formatRequestSubtitle(request)}</Text>
          </Column>
          {urgency ? (
            <Pill tone="danger" label={urgency} />
          ) : (
            <Pill status={status} />
          )}
        </Row>
      </Row>
      <Row isWrapping style={styles.compact}>
        <Tag {...dateTag} />
        <Tag
          icon={request.end < request.start ? 'weather-night' : 'clock-outline'}
          label={formatTimeRange(request)}
        />
        <Tag icon={QUALIFICATION_ICON} label={request.qualification} />
        {isColleagueRequest && (
          <Tag icon="account-outline" label={`By ${requesterName}`} />
        )}
      </Row>
      {requestedCount > 0 && (
        <Column style={styles.compact}>
          <ProgressBar
            label="Services filled"
            value={filledCount}
            max={requestedCount}
            tone={status === 'completed' ? 'success' : 'info'}
            trackTone={request.nextUnfilledStartsAt ? 'warning' : 'neutral'}
          />
          <Row>
            <Text variant="label" isFlexible>
              {`${filledCount} of ${requestedCount} filled`}
              {period && <Text variant="meta">{` · ${period}`}</Text>}
            </Text>
            <Text variant="meta">{formatMoney(request.plannedCost)}</Text>
          </Row>
        </Column>
      )}
    </Card>
  );
};

const styles = StyleSheet.create({
  growing: {flexGrow: 1},
  heading: {maxWidth: '100%'},
  compact: {gap: 6},
});

export default RequestCard;
