import {memo} from 'react';
import {StyleSheet, View} from 'react-native';
import Column from '~components/Common/Column';
import Icon from '~components/Common/Icon';
import Text from '~components/Common/Text';
import Touchable from '~components/Common/Touchable';
import {formatTimeRange} from '~domain/time';
import {colors, radii, spacing, statusTones, tones, TOUCH_TARGET} from '~theme';
import {capitalizeText, joinParts} from '~utils/format';
import {
  formatFill,
  formatHoursToApprove,
  formatRowName,
  formatTotals,
} from '../planningRows';
import gridStyles from './gridStyles';

/** Returns the two lines of a block. A block without times holds an institution's whole day. */
function describeBlock(block) {
  const statusLabel = capitalizeText(block.status);
  const statusText = `${block.statusCount} ${statusLabel}`;
  if (!block.start) {
    return [
      `${formatFill(block)} filled`,
      block.status === 'assigned' ? statusLabel : statusText,
    ];
  }
  const isMixed = block.statusCount < block.requestedCount;
  return [
    formatTimeRange(block),
    isMixed ? joinParts(formatFill(block), statusLabel) : statusText,
  ];
}

const Block = ({block, cellName, onPress}) => {
  const {text, background} = tones[statusTones[block.status]];
  const [title, caption] = describeBlock(block);
  const warning = block.needsLocation && 'Needs location';
  return (
    <Touchable
      aria-label={joinParts(cellName, title, caption, warning)}
      style={[styles.block, {backgroundColor: background}]}
      onPress={onPress}>
      <Text variant="label" color={text}>
        {title}
      </Text>
      <Text variant="tab" color={text}>
        {caption}
      </Text>
      {warning && (
        <Text variant="pill" color="danger">
          {warning}
        </Text>
      )}
    </Touchable>
  );
};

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
 * Props: row, columns (`{date, label, isToday, isRequestable}`), actions (usePlanningState).
 */
const GridRow = ({row, columns, actions}) => {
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
          <Block
            key={formatTimeRange(block)}
            block={block}
            cellName={cellName}
            onPress={() => openBlock(block)}
          />
        ))}
      </View>
    );
  };

  return (
    <View style={gridStyles.row}>
      <UnitCell
        style={[gridStyles.unitCell, styles.unitCell]}
        {...(hasChildren && {onPress: () => actions.openRow(row)})}>
        <Column isFlexible>
          <Text variant="control">{name}</Text>
          <Text variant="meta">{formatTotals(row) || 'No requests'}</Text>
          {row.timesheetCount > 0 && (
            <Text variant="meta">{formatHoursToApprove(row)}</Text>
          )}
        </Column>
        {hasChildren && <Icon name="chevron-right" color="textSecondary" />}
      </UnitCell>
      {columns.map(renderCell)}
    </View>
  );
};

const styles = StyleSheet.create({
  unitCell: {flexDirection: 'row'},
  cell: {gap: spacing.xs, padding: spacing.xs},
  block: {
    justifyContent: 'center',
    minHeight: TOUCH_TARGET,
    paddingLeft: spacing.sm,
    paddingVertical: spacing.xs,
    borderRadius: radii.control,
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
