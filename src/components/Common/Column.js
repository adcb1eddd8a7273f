import {StyleSheet, View} from 'react-native';
import {spacing} from '~theme';

/**
 * Lays out children vertically.
 *
 * Props: gap (key of `spacing`), isFlexible (fills the rest of its parent).
 */
const Column = ({gap, isFlexible, style, ...props}) => (
  <View
    style={[gap && {gap: spacing[gap]}, isFlexible && styles.flexible, style]}
    {...props}
  />
);

const styles = StyleSheet.create({flexible: {flex: 1}});

export default Column;
