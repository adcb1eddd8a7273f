import {StyleSheet, View} from 'react-native';
import {colors, radii} from '~theme';
import Text from './Text';

/**
 * A count in a small circle; "99+" from 100.
 *
 * Props: count, background and color (keys of `colors`).
 */
const Badge = ({count, background = 'accent', color = 'primary', style}) => (
  <View style={[styles.badge, {backgroundColor: colors[background]}, style]}>
    <Text variant="pill" color={color} isCentered numberOfLines={1}>
      {count > 99 ? '99+' : count}
    </Text>
  </View>
);

const styles = StyleSheet.create({
  badge: {
    minWidth: 20,
    paddingHorizontal: 6,
    paddingVertical: 2,
    borderRadius: radii.pill,
  },
});

export default Badge;
