import {StyleSheet} from 'react-native';
import {colors, radii, spacing} from '~theme';
import Column from './Column';
import Icon from './Icon';
import Text from './Text';
import Touchable from './Touchable';

/**
 * One choice in a picker.
 *
 * Props:
 * - label, description, icon, trailing, onPress
 * - isSelected, isDisabled
 * - isMultiple: a checkbox instead of a radio button
 * - depth: indentation level in a tree
 */
const OptionRow = ({
  label,
  description,
  icon,
  trailing,
  isSelected = false,
  isDisabled,
  isMultiple,
  depth = 0,
  ...props
}) => (
  <Touchable
    role={isMultiple ? 'checkbox' : 'radio'}
    aria-checked={isSelected}
    disabled={isDisabled}
    style={[
      styles.row,
      isSelected && !isMultiple && styles.selected,
      {paddingLeft: spacing.md + depth * spacing.xl},
    ]}
    {...props}>
    {icon && (
      <Icon name={icon} color={isDisabled ? 'textSecondary' : 'textPrimary'} />
    )}
    <Column isFlexible>
      <Text
        variant="bodyMedium"
        color={isDisabled ? 'textSecondary' : 'textPrimary'}>
        {label}
      </Text>
      {description ? <Text variant="meta">{description}</Text> : null}
    </Column>
    {trailing}
    {isMultiple ? (
      <Icon
        name={isSelected ? 'checkbox-marked' : 'checkbox-blank-outline'}
        size={22}
        color={isSelected && !isDisabled ? 'primary' : 'inputBorder'}
      />
    ) : (
      isSelected && <Icon name="check-circle" size={22} />
    )}
  </Touchable>
);

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: 48,
    paddingRight: spacing.md,
    paddingVertical: 6,
    borderRadius: radii.control,
  },
  selected: {backgroundColor: colors.surfaceMuted},
});

export default OptionRow;
