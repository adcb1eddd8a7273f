import {StyleSheet, View} from 'react-native';
import {colors, radii, shadows, spacing} from '~theme';
import Touchable from './Touchable';

const PADDING = 14;

/**
 * A white card.
 *
 * Props:
 * - onPress: makes the content one button
 * - footer: shown below a rule and outside that button, so it can hold buttons
 * - style, contentStyle
 */
const Card = ({onPress, footer, style, contentStyle, ...props}) => {
  const Content = onPress ? Touchable : View;
  return (
    <View style={[styles.card, style]}>
      <Content
        onPress={onPress}
        style={[styles.content, contentStyle]}
        {...props}
      />
      {footer ? <View style={styles.footer}>{footer}</View> : null}
    </View>
  );
};

const styles = StyleSheet.create({
  card: {
    backgroundColor: colors.surface,
    borderColor: colors.border,
    borderWidth: 1,
    borderRadius: radii.card,
    boxShadow: shadows.card,
  },
  content: {flexGrow: 1, gap: 10, padding: PADDING, borderRadius: radii.card},
  footer: {
    gap: spacing.sm,
    marginHorizontal: PADDING,
    paddingVertical: spacing.md,
    borderTopWidth: 1,
    borderColor: colors.border,
  },
});

export default Card;
