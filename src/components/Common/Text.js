import {Text as NativeText, StyleSheet} from 'react-native';
import {colors, createTokenStyles, MAX_FONT_SCALE, typography} from '~theme';

/**
 * Text in the app's type scale.
 *
 * Props:
 * - variant: key of `typography`; `meta` is secondary in colour by default
 * - color: key of `colors`, or a colour value from the theme
 * - isCentered, isFlexible (fills the rest of a Row)
 */
const Text = ({
  variant = 'body',
  color = variant === 'meta' ? 'textSecondary' : 'textPrimary',
  isCentered,
  isFlexible,
  style,
  ...props
}) => (
  <NativeText
    maxFontSizeMultiplier={MAX_FONT_SCALE}
    style={[
      variantStyles[variant],
      colorStyles[color] ?? {color},
      isCentered && styles.centered,
      isFlexible && styles.flexible,
      style,
    ]}
    {...props}
  />
);

const variantStyles = StyleSheet.create(typography);
const colorStyles = createTokenStyles('color', colors);
const styles = StyleSheet.create({
  centered: {textAlign: 'center'},
  flexible: {flex: 1, minWidth: 0},
});

export default Text;
