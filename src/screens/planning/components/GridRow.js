import {memo} from 'react';
import {StyleSheet, View} from 'react-native';
import Column from '~components/Common/Column';
import Icon from '~components/Common/Icon';
import Row from '~components/Common/Row';
import Text from '~components/Common/Text';
import Touchable from '~components/Common/Touchable';
import {formatTimeRange} from '~domain/time';
import {colors, radii, spacing, TOUCH_TARGET} from '~theme';
import {
  formatHoursToApprove,
  formatRowName,
  formatTotals,
} from '../planningRows';
import GridBlock from './GridBlock';
import gridStyles from './gridStyles';

const renderRequestHint = ({hovered, focused, pressed}) =>
  (hovered || focused || pressed) && (
    <View style={styles.requestHint}>
      <Icon name="plus" />
    </View>
  );

/**
 * One unit across the week. A block opens its services, and an empty cell starts a
 * request. A row that stands for a whole institution or for home care drills down.
 *
 * Props: row, columns (`{date, label, isToday, isRequestable}`), actions (usePlanningState),
 * isCompact (the unit stands above its cells).
 */
const GridRow = ({row, columns, isCompact, actions}) => {
  const name = formatRowName(row);
  const hasChildren =
    !row.isGeneral && ['institution', 'homeCare'].includes(row.level);
  const canRequest = actions.startRequest && !row.isClosed;
  const UnitCell = hasChildren ? Touchable : View;

  const openBlock = ({date, start, end, serviceId}) => {
    if (hasChildren) {
      actions.openRow(row);
    } else if (serviceId) {
      actions.openService(serviceId);
    } else {
      actions.showServices(name, {
        unitId: row.unitId,
        isGeneral: true,
        from: date,
        to: date,
        start,
        end,
      });
    }
  };

  const renderCell = ({date, label, isToday, isRequestable}) => {
    const blocks = row.blocks.filter(block => block.date === date);
    const cellName = `${name}, ${label}`;
    const style = [
      gridStyles.dateCell,
      styles.cell,
      isToday && gridStyles.today,
    ];
    return blocks.length === 0 && canRequest && isRequestable ? (
      <Touchable
        key={date}
        aria-label={`Request for ${cellName}`}
        style={style}
        onPress={() => actions.startRequest(row, date)}>
        {renderRequestHint}
      </Touchable>
    ) : (
      <View key={date} style={style}>
        {blocks.map(block => (
          <GridBlock
            key={formatTimeRange(block)}
            block={block}
            cellName={cellName}
            onPress={() => openBlock(block)}
          />
        ))}
      </View>
    );
  };

  const Details = isCompact ? Row : Column;
  return (
    <View style={[gridStyles.row, isCompact && styles.stacked]}>
      <UnitCell
        style={[
          styles.unitCell,
          isCompact ? styles.unitHeading : gridStyles.unitCell,
        ]}
        {...(hasChildren && {onPress: () => actions.openRow(row)})}>
        <Details isFlexible style={isCompact && styles.inlineDetails}>
          <Text variant="control" style={styles.name}>
            {name}
          </Text>
          <Text variant="meta">{formatTotals(row) || 'No requests'}</Text>
          {row.timesheetCount > 0 && (
            <Text variant="meta">{formatHoursToApprove(row)}</Text>
          )}
        </Details>
        {hasChildren && <Icon name="chevron-right" color="textSecondary" />}
      </UnitCell>
      <Row gap={null} align="stretch" isFlexible={!isCompact}>
        {columns.map(renderCell)}
      </Row>
    </View>
  );
};

const styles = StyleSheet.create({
  unitCell: {flexDirection: 'row'},
  stacked: {flexDirection: 'column'},
  unitHeading: {
    alignItems: 'center',
    minHeight: TOUCH_TARGET,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
  },
  inlineDetails: {flexWrap: 'wrap'},
  name: {maxWidth: '100%'},
  cell: {
    gap: spacing.xs,
    minHeight: TOUCH_TARGET + 2 * spacing.xs,
    paddingHorizontal: 2,
    paddingVertical: spacing.xs,
  },
  requestHint: {
    alignItems: 'center',
    justifyContent: 'center',
    height: TOUCH_TARGET,
    borderWidth: 1,
    borderStyle: 'dashed',
    borderColor: colors.inputBorder,
    borderRadius: radii.control,
    pointerEvents: 'none',
  },
});

export default memo(GridRow);
