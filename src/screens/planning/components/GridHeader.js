import {StyleSheet, View} from 'react-native';
import Text from '~components/Common/Text';
import {colors, radii} from '~theme';
import gridStyles from './gridStyles';

/**
 * The dates above the planning grid.
 *
 * Props: columns (`{date, label, isToday}`), isCompact (no unit column).
 */
const GridHeader = ({columns, isCompact}) => (
  <View style={styles.backdrop}>
    <View style={[gridStyles.row, styles.row]}>
      {!isCompact && <View style={gridStyles.unitCell} />}
      {columns.map(({date, label, isToday}) => (
        <View
          key={date}
          style={[gridStyles.dateCell, isToday && gridStyles.today]}>
          <View style={[styles.marker, isToday && styles.todayMarker]} />
          <Text variant="bodyStrong" isCentered style={styles.label}>
            {label.split(' ', 2).join(' ')}
          </Text>
        </View>
      ))}
    </View>
  </View>
);

const styles = StyleSheet.create({
  // Hides the rows that scroll behind the rounded corners.
  backdrop: {backgroundColor: colors.background},
  row: {
    overflow: 'hidden',
    borderTopWidth: 1,
    borderTopLeftRadius: radii.card,
    borderTopRightRadius: radii.card,
  },
  marker: {height: 3},
  todayMarker: {backgroundColor: colors.accent},
  label: {paddingTop: 6, paddingBottom: 9},
});

export default GridHeader;
