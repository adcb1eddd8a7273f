import {StyleSheet, View} from 'react-native';
import {colors, tones} from '~theme';
import Icon from './Icon';

/**
 * An icon on a tinted square.
 *
 * Props: icon, size, tone (key of `tones`; grey by default).
 */
const IconTile = ({icon, size = 38, tone}) => (
  <View
    style={[
      styles.tile,
      {
        width: size,
        height: size,
        borderRadius: size / 4,
        backgroundColor: tones[tone]?.background ?? colors.surfaceMuted,
      },
    ]}>
    <Icon
      name={icon}
      size={Math.round(size * 0.53)}
      color={tones[tone]?.text}
    />
  </View>
);

const styles = StyleSheet.create({
  tile: {alignItems: 'center', justifyContent: 'center'},
});

export default IconTile;
