import {StyleSheet} from 'react-native';
import {colors, spacing} from '~theme';

/** The borders and column widths that all rows of the planning grid share. */
export default StyleSheet.create({
  row: {
    flexDirection: 'row',
    borderWidth: 1,
    borderTopWidth: 0,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  unitCell: {
    width: '19%',
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
  },
  dateCell: {flex: 1, borderLeftWidth: 1, borderColor: colors.surfaceMuted},
  today: {backgroundColor: colors.accentTint},
});
