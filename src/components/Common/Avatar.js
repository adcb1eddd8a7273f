import {StyleSheet, View} from 'react-native';
import {colors, radii} from '~theme';
import Text from './Text';

function getInitials(name) {
  const letters = name
    .split(' ')
    .filter(Boolean)
    .map(word => [...word][0].toUpperCase());
  return letters.length > 1 ? letters[0] + letters.at(-1) : letters[0];
}

/**
 * A person's initials in a circle.
 *
 * Props: name, size.
 */
const Avatar = ({name, size = 38}) => (
  <View aria-hidden style={[styles.avatar, {width: size, height: size}]}>
    <Text
      variant={size > 48 ? 'title' : 'control'}
      color="textOnPrimary"
      allowFontScaling={false}>
      {getInitials(name)}
    </Text>
  </View>
);

const styles = StyleSheet.create({
  avatar: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    backgroundColor: colors.primary,
  },
});

export default Avatar;
