import {StyleSheet} from 'react-native';
import Column from '~components/Common/Column';
import Text from '~components/Common/Text';
import {colors, radii, spacing} from '~theme';

/**
 * An invitation or registration code, large enough to read aloud.
 *
 * Props: code, caption.
 */
const CodeBox = ({code, caption}) => (
  <Column gap="xs" style={styles.box}>
    <Text variant="title" isCentered selectable style={styles.code}>
      {code}
    </Text>
    <Text variant="meta" isCentered>
      {caption}
    </Text>
  </Column>
);

const styles = StyleSheet.create({
  box: {
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.lg,
    borderWidth: 1,
    borderStyle: 'dashed',
    borderColor: colors.accent,
    borderRadius: radii.control,
    backgroundColor: colors.accentTint,
  },
  code: {letterSpacing: 1},
});

export default CodeBox;
