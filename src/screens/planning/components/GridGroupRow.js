import {StyleSheet} from 'react-native';
import Icon from '~components/Common/Icon';
import Text from '~components/Common/Text';
import Touchable from '~components/Common/Touchable';
import {colors, spacing, TOUCH_TARGET} from '~theme';
import {joinParts} from '~utils/format';
import {formatHoursToApprove, formatTotals} from '../planningRows';
import gridStyles from './gridStyles';

/**
 * A location with its totals; it collapses and expands the rows of its departments.
 *
 * Props: row, isExpanded, onPress.
 */
const GridGroupRow = ({row, isExpanded, onPress}) => (
  <Touchable
    aria-expanded={isExpanded}
    style={[gridStyles.row, styles.row]}
    onPress={onPress}>
    <Icon name={isExpanded ? 'chevron-down' : 'chevron-right'} />
    <Text variant="bodyStrong" numberOfLines={1} style={styles.name}>
      {row.name}
    </Text>
    <Text variant="meta" style={styles.totals}>
      {joinParts(
        formatTotals(row) || 'No requests this week',
        formatHoursToApprove(row),
      )}
    </Text>
  </Touchable>
);

const styles = StyleSheet.create({
  row: {
    alignItems: 'center',
    gap: spacing.sm,
    minHeight: TOUCH_TARGET,
    paddingHorizontal: spacing.md,
    backgroundColor: colors.background,
  },
  name: {flexShrink: 1},
  totals: {flexShrink: 0},
});

export default GridGroupRow;
