import {StyleSheet} from 'react-native';
import Icon from '~components/Common/Icon';
import Row from '~components/Common/Row';
import Text from '~components/Common/Text';
import Touchable from '~components/Common/Touchable';
import {useToday} from '~context/SessionContext';
import {getPeriod} from '~domain/dates';
import {formatCount} from '~domain/text';
import {radii, spacing, tones, TOUCH_TARGET} from '~theme';
import {formatCalendarDate} from '~utils/format';

const NoticeButton = ({tone, icon, message, onPress}) => {
  const {text, background} = tones[tone];
  return (
    <Touchable
      aria-label={message}
      style={[styles.notice, {backgroundColor: background}]}
      onPress={onPress}>
      <Icon name={icon} color={text} />
      <Text variant="control" color={text} isFlexible>
        {message}
      </Text>
      <Icon name="chevron-right" color={text} />
    </Touchable>
  );
};

/**
 * Leads to services that need a location, and to services outside the visible
 * dates: those of a request that the user just sent, or else the next ones.
 *
 * Props: calendar (its response), hasNextDate (offer the next services), and selection, unitId and actions of usePlanningState.
 */
const PlanningNotices = ({
  calendar,
  hasNextDate,
  selection,
  unitId,
  actions,
}) => {
  const today = useToday();
  const {unallocated, recentRequestDate, nextDate} = calendar;
  const getPeriodStart = date => getPeriod(date, selection.periodUnit).from;
  // The Today button already leads to a request in the current period.
  const isRequestHidden =
    recentRequestDate &&
    ![selection.date, today]
      .map(getPeriodStart)
      .includes(getPeriodStart(recentRequestDate));
  const targetDate = isRequestHidden
    ? recentRequestDate
    : hasNextDate && nextDate;
  const showTargetDate = () => {
    selection.setDate(targetDate);
    if (isRequestHidden) {
      actions.truncatePath(0);
    }
  };
  if (unallocated.serviceCount === 0 && !targetDate) {
    return null;
  }
  return (
    <Row gap="md" align="stretch" isWrapping>
      {unallocated.serviceCount > 0 && (
        <NoticeButton
          tone="danger"
          icon="map-marker-alert-outline"
          message={`${formatCount(unallocated.serviceCount, 'service needs', 'services need')} a location within 24 hours`}
          onPress={() =>
            actions.showServices('Choose a location', {
              unitId,
              alert: 'unallocated',
            })
          }
        />
      )}
      {targetDate && (
        <NoticeButton
          tone="info"
          icon="calendar-arrow-right"
          message={`${isRequestHidden ? 'Your new request starts' : 'The next service is'} on ${formatCalendarDate(targetDate, today)}`}
          onPress={showTargetDate}
        />
      )}
    </Row>
  );
};

const styles = StyleSheet.create({
  notice: {
    flexGrow: 1,
    flexShrink: 1,
    flexBasis: 300,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    minHeight: TOUCH_TARGET,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs,
    borderRadius: radii.control,
  },
});

export default PlanningNotices;
