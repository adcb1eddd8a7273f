import StatCards from '~components/Common/StatCards';
import {formatMoney} from '~domain/money';
import {formatCount} from '~domain/text';
import {formatFill} from '../planningRows';
import {useIsGridCompact} from '../useIsGridCompact';

/**
 * The key figures above the grid. Filled and cost are of the visible week; the other two are of now.
 *
 * Props: total (of the grid), calendar (its response), and unitId and actions of usePlanningState.
 */
const PlanningStats = ({total, calendar, unitId, actions}) => {
  const {unfilled, hoursToApprove, timesheetCount} = calendar;
  const isCompact = useIsGridCompact();
  const unfilledLabel = 'Open within 24 hours';
  return (
    <StatCards
      stats={[
        {
          label: 'Filled',
          icon: 'check-circle-outline',
          value: formatFill(total),
          caption:
            total.requestedCount > 0
              ? `${Math.floor((100 * total.filledCount) / total.requestedCount)}% this week`
              : 'No requests this week',
        },
        {
          label: isCompact ? 'Open within 24 h' : unfilledLabel,
          icon: 'alert-outline',
          value: unfilled.serviceCount,
          caption: 'Nothing urgent',
          ...(unfilled.first && {
            tone: 'warning',
            caption: `${unfilled.first.start}, ${unfilled.first.unitName}`,
            onPress: () =>
              actions.showServices(unfilledLabel, {unitId, alert: 'unfilled'}),
          }),
        },
        {
          label: 'Hours to approve',
          icon: 'clock-check-outline',
          value: hoursToApprove,
          caption: formatCount(timesheetCount, 'timesheet'),
          onPress: actions.showApprovals,
        },
        {
          label: 'Planned cost',
          icon: 'currency-eur',
          value: formatMoney(total.plannedCost),
          caption: 'Before breaks and VAT',
        },
      ]}
    />
  );
};

export default PlanningStats;
