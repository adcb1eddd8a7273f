import Svg, {G, Path} from 'react-native-svg';
import {colors} from '~theme';
import Row from './Row';
import Text from './Text';

/**
 * The mark and the name, for a navy background.
 *
 * Props: size of the mark.
 */
const Logo = ({size = 30}) => (
  <Row>
    <Svg aria-hidden width={size} height={size} viewBox="5 5 54 54">
      <G
        fill="none"
        strokeWidth={9}
        strokeLinecap="round"
        strokeLinejoin="round">
        <Path d="M27 14v36M12 32h21" stroke={colors.textOnPrimary} />
        <Path d="m42 22 10 10-10 10" stroke={colors.accent} />
      </G>
    </Svg>
    <Text
      variant="title"
      color="textOnPrimary"
      allowFontScaling={false}
      style={{fontSize: size * 0.6, lineHeight: size}}>
      Curashift
    </Text>
  </Row>
);

export default Logo;
