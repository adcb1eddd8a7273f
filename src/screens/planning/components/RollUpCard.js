import {useState} from 'react';
import {StyleSheet} from 'react-native';
import Button from '~components/Common/Button';
import Icon from '~components/Common/Icon';
import ListCard from '~components/Common/ListCard';
import ListRow from '~components/Common/ListRow';
import OptionSheet from '~components/Common/OptionSheet';
import Pill from '~components/Common/Pill';
import Row from '~components/Common/Row';
import Text from '~components/Common/Text';
import Touchable from '~components/Common/Touchable';
import {getReadableData} from '~components/Layout/QueryView';
import {formatDate, formatDateRange, getPeriod} from '~domain/dates';
import {formatMoney} from '~domain/money';
import {usePlanning} from '~hooks/usePlanning';
import {TOUCH_TARGET} from '~theme';
import {joinParts} from '~utils/format';
import {LEVEL_ICONS} from '~utils/icons';
import {
  formatFill,
  formatHoursToApprove,
  formatRowName,
  formatTotals,
  isRowListed,
} from '../planningRows';

const COLLAPSED_ROW_COUNT = 6;
const CHILD_LABELS = {
  institution: 'institutions',
  homeCare: 'home care',
  home: 'clients',
  location: 'locations',
  department: 'departments',
};

function listPeriodOptions(date) {
  const week = getPeriod(date, 'week');
  return [
    {value: 'day', label: 'Day', description: formatDate(date)},
    {
      value: 'week',
      label: 'Week',
      description: formatDateRange(week.from, week.to),
    },
    {value: 'month', label: 'Month', description: formatDate(date, 'LLLL')},
  ];
}

/** Keeps the rows with the most unfilled services, in their original order. */
function selectCollapsedRows(rows) {
  const countUnfilled = row => row.requestedCount - row.filledCount;
  const selected = rows
    .filter(row => row.requestedCount > 0)
    .sort((first, second) => countUnfilled(second) - countUnfilled(first))
    .slice(0, COLLAPSED_ROW_COUNT);
  return rows.filter(row => selected.includes(row));
}

const RollUpRow = ({row, ...props}) => (
  <ListRow
    leading={<Icon name={LEVEL_ICONS[row.level] ?? LEVEL_ICONS.home} />}
    title={formatRowName(row)}
    subtitle={joinParts(
      row.unallocatedCount > 0 && 'Needs a location',
      row.requestedCount > 0 ? formatMoney(row.plannedCost) : 'Nothing planned',
      formatHoursToApprove(row),
    )}
    trailing={
      row.requestedCount > 0 && (
        <Pill status={row.status} label={formatFill(row)} />
      )
    }
    {...props}
  />
);

/**
 * Filled services, cost and hours to approve per child unit, for the selected day, week or month. A row drills down.
 *
 * Props: date, and unitId and actions of usePlanningState.
 */
const RollUpCard = ({date, unitId, actions}) => {
  const [periodUnit, setPeriodUnit] = useState('day');
  const [isPicking, setIsPicking] = useState(false);
  const [isExpanded, setIsExpanded] = useState(false);
  const period = getPeriod(date, periodUnit);
  const query = usePlanning({resource: 'summary', unitId, ...period});
  const summary = getReadableData(query);
  const options = listPeriodOptions(date);
  const periodName = options.find(
    ({value}) => value === periodUnit,
  ).description;
  const rows = summary?.rows.some(row => !row.isGeneral)
    ? summary.rows.filter(isRowListed)
    : [];
  const collapsedRows = selectCollapsedRows(rows);

  const openRow = row => {
    if (row.isGeneral) {
      actions.showServices(formatRowName(row), {
        unitId: row.unitId,
        isGeneral: true,
        ...period,
      });
    } else {
      setIsExpanded(false);
      actions.openRow(row);
    }
  };

  return (
    <>
      <ListCard style={query.isPlaceholderData && styles.stale}>
        <Row justify="space-between">
          <Touchable
            aria-label={`Totals for ${periodName}`}
            style={styles.period}
            onPress={() => setIsPicking(true)}>
            <Text variant="cardTitle">{periodName}</Text>
            <Icon name="chevron-down" />
          </Touchable>
          <Text variant="meta" isFlexible style={styles.total}>
            {summary
              ? formatTotals(summary.total) || 'Nothing planned'
              : query.isError && 'Totals not available'}
          </Text>
        </Row>
        {(isExpanded ? rows : collapsedRows).map(row => (
          <RollUpRow
            key={row.unitId}
            row={row}
            disabled={query.isPlaceholderData}
            onPress={() => openRow(row)}
          />
        ))}
        {rows.length > collapsedRows.length && (
          <Button
            variant="link"
            label={
              isExpanded
                ? 'Show fewer'
                : `Show all ${CHILD_LABELS[rows.at(-1).level]}`
            }
            onPress={() => setIsExpanded(!isExpanded)}
          />
        )}
      </ListCard>
      {isPicking && (
        <OptionSheet
          title="Show totals for"
          options={options}
          value={periodUnit}
          onChange={setPeriodUnit}
          onClose={() => setIsPicking(false)}
        />
      )}
    </>
  );
};

const styles = StyleSheet.create({
  stale: {opacity: 0.6},
  period: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 2,
    minHeight: TOUCH_TARGET,
  },
  total: {textAlign: 'right'},
});

export default RollUpCard;
