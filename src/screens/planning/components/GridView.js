import {useMemo, useState} from 'react';
import {FlatList, StyleSheet} from 'react-native';
import StatusLegend from '~components/Calendar/StatusLegend';
import Column from '~components/Common/Column';
import EmptyState from '~components/Common/EmptyState';
import Row from '~components/Common/Row';
import Text from '~components/Common/Text';
import QueryView, {getReadableData} from '~components/Layout/QueryView';
import {useScrollProps} from '~components/Layout/useScrollProps';
import {useToday, useUser} from '~context/SessionContext';
import {LIMITS, SERVICE_STATUSES} from '~domain/constants';
import {addDays, formatDate, listDates} from '~domain/dates';
import {usePlanning} from '~hooks/usePlanning';
import {radii, spacing} from '~theme';
import {isRowListed} from '../planningRows';
import {useIsGridCompact} from '../useIsGridCompact';
import GridGroupRow from './GridGroupRow';
import GridHeader from './GridHeader';
import GridRow from './GridRow';
import gridStyles from './gridStyles';
import PlanningNotices from './PlanningNotices';
import PlanningStats from './PlanningStats';
import UnitPath from './UnitPath';

// A location without services starts collapsed, except in an empty grid of at most this many rows.
const MAX_EXPANDED_ROW_COUNT = 10;
// Index 0 is the list's own header.
const STICKY_INDICES = [1];

function listColumns({from, to}, today) {
  const earliestDate = addDays(today, -LIMITS.daysBack);
  return listDates(from, to).map(date => ({
    date,
    label: formatDate(date),
    isToday: date === today,
    isRequestable: date >= earliestDate,
  }));
}

/** Flattens the grid to list items: the date header, then `{group, isExpanded}` and `{row}` entries. */
function listItems(rows, expansionByUnitId) {
  const isSmallAndEmpty =
    rows.every(row => row.status === null) &&
    rows.flatMap(row => row.rows ?? row).length <= MAX_EXPANDED_ROW_COUNT;
  const createRowItem = row => ({key: row.unitId, row});
  const items = rows.filter(isRowListed).flatMap(row => {
    if (!row.rows) {
      return createRowItem(row);
    }
    const isExpanded =
      expansionByUnitId[row.unitId] ?? (isSmallAndEmpty || row.status !== null);
    return [
      {key: `group:${row.unitId}`, group: row, isExpanded},
      ...(isExpanded ? row.rows.filter(isRowListed).map(createRowItem) : []),
    ];
  });
  return items.length > 0 ? [{key: 'dates'}, ...items] : [];
}

const EmptyGrid = () => (
  <EmptyState
    icon="calendar-blank-outline"
    title="No services this week"
    message={
      useUser().role === 'planner'
        ? 'Ask your institution’s admin to assign you a location or department.'
        : 'Requests appear here as soon as they are sent.'
    }
  />
);

/**
 * The week on a wide screen: key figures above a virtualised grid of units and dates.
 *
 * Props: header (shown above the figures), and selection, path, unitId and actions of usePlanningState.
 */
const GridView = ({header, selection, path, unitId, actions}) => {
  const {period} = selection;
  const today = useToday();
  const isCompact = useIsGridCompact();
  const {contentStyle, refreshControl} = useScrollProps();
  const [expansionByUnitId, setExpansionByUnitId] = useState({});
  const query = usePlanning({resource: 'grid', unitId, ...period});
  const calendar = getReadableData(
    usePlanning({resource: 'calendar', unitId, ...period}),
  );
  const columns = useMemo(() => listColumns(period, today), [period, today]);
  const items = listItems(
    getReadableData(query)?.rows ?? [],
    expansionByUnitId,
  );

  const renderItem = ({item: {row, group, isExpanded}}) => {
    if (group) {
      const toggleGroup = () =>
        setExpansionByUnitId({
          ...expansionByUnitId,
          [group.unitId]: !isExpanded,
        });
      return (
        <GridGroupRow
          row={group}
          isExpanded={isExpanded}
          onPress={toggleGroup}
        />
      );
    }
    return row ? (
      <GridRow {...{row, columns, isCompact, actions}} />
    ) : (
      <GridHeader columns={columns} isCompact={isCompact} />
    );
  };

  const renderOverview = ({total}) => (
    <>
      {calendar && <PlanningStats {...{total, calendar, unitId, actions}} />}
      {calendar && (
        <PlanningNotices
          {...{calendar, selection, unitId, actions}}
          hasNextDate={total.requestedCount === 0}
        />
      )}
      {items.length === 0 && <EmptyGrid />}
    </>
  );

  return (
    <FlatList
      // Another unit starts at the top.
      key={unitId}
      data={items}
      renderItem={renderItem}
      stickyHeaderIndices={STICKY_INDICES}
      initialNumToRender={7}
      maxToRenderPerBatch={4}
      windowSize={5}
      refreshControl={refreshControl}
      style={styles.list}
      contentContainerStyle={[
        contentStyle,
        styles.content,
        query.isPlaceholderData && styles.stale,
      ]}
      ListHeaderComponent={
        <Column gap="md" style={styles.overview}>
          {header}
          <UnitPath path={path} actions={actions} />
          <QueryView query={query}>{renderOverview}</QueryView>
        </Column>
      }
      ListFooterComponent={
        items.length > 0 ? (
          <Row style={[gridStyles.row, styles.legend]}>
            <StatusLegend statuses={SERVICE_STATUSES} />
            {actions.startRequest && (
              <Text variant="meta">
                Select an empty cell to start a request
              </Text>
            )}
          </Row>
        ) : null
      }
    />
  );
};

const styles = StyleSheet.create({
  list: {flex: 1},
  content: {gap: 0},
  stale: {opacity: 0.6, pointerEvents: 'none'},
  overview: {paddingBottom: spacing.md},
  legend: {
    padding: spacing.md,
    borderBottomLeftRadius: radii.card,
    borderBottomRightRadius: radii.card,
  },
});

export default GridView;
