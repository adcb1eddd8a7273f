import {createIconSet} from '@react-native-vector-icons/common';
import {colors} from '~theme';
import glyphMap from './glyphMap.json';

// `npm run icons` writes glyphMap.json. The font's complete map would add 60 kB to the gzipped bundle.
const MaterialDesignIcons = createIconSet(glyphMap, {
  postScriptName: 'MaterialDesignIcons',
  fontFileName: 'MaterialDesignIcons.ttf',
});

/**
 * A decorative Material Design icon, hidden from screen readers.
 *
 * Props: name, size, color (key of `colors`, or a colour value from the theme).
 */
const Icon = ({size = 20, color = 'textPrimary', ...props}) => (
  <MaterialDesignIcons
    aria-hidden
    size={size}
    color={colors[color] ?? color}
    {...props}
  />
);

export default Icon;
