import {StyleSheet} from 'react-native';
import {radii, spacing, tones} from '~theme';
import Column from './Column';
import Icon from './Icon';
import Row from './Row';
import Text from './Text';

/**
 * A tinted message inside a screen.
 *
 * Props: tone (key of `tones`), icon, title, message, children (buttons below the text).
 */
const Notice = ({
  tone = 'info',
  icon = 'information-outline',
  title,
  message,
  children,
}) => {
  const {text, background} = tones[tone];
  return (
    <Row
      role="status"
      align="flex-start"
      style={[styles.notice, {backgroundColor: background}]}>
      <Icon name={icon} color={text} />
      <Column gap="xs" isFlexible>
        {title ? (
          <Text variant="bodyStrong" color={text}>
            {title}
          </Text>
        ) : null}
        {message ? (
          <Text variant="control" color={text}>
            {message}
          </Text>
        ) : null}
        {children}
      </Column>
    </Row>
  );
};

const styles = StyleSheet.create({
  notice: {
    paddingHorizontal: spacing.md,
    paddingVertical: 10,
    borderRadius: radii.control,
  },
});

export default Notice;
