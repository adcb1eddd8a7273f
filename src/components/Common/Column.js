import {StyleSheet, View} from 'react-native';
import {createTokenStyles, spacing} from '~theme';

/**
 * Lays out children vertically.
 *
 * Props: gap (key of `spacing`), isFlexible (fills the rest of its parent).
 */
const Column = ({gap, isFlexible, style, ...props}) => (
  <View
    style={[gapStyles[gap], isFlexible && styles.flexible, style]}
    {...props}
  />
);

const gapStyles = createTokenStyles('gap', spacing);
const styles = StyleSheet.create({flexible: {flex: 1}});

export default Column;
