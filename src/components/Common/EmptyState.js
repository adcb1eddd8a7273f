import {StyleSheet} from 'react-native';
import {spacing} from '~theme';
import Button from './Button';
import Column from './Column';
import IconTile from './IconTile';
import Text from './Text';

/**
 * Shown instead of content.
 *
 * Props: icon, tone, title, message, action (Button props for the next step).
 */
const EmptyState = ({icon, tone, title, message, action}) => (
  <Column gap="md" style={styles.container}>
    <IconTile icon={icon} tone={tone} size={64} />
    <Column gap="xs">
      <Text variant="section" isCentered>
        {title}
      </Text>
      {message ? (
        <Text color="textSecondary" isCentered>
          {message}
        </Text>
      ) : null}
    </Column>
    {action && <Button variant="secondary" isCompact {...action} />}
  </Column>
);

const styles = StyleSheet.create({
  container: {
    alignSelf: 'center',
    alignItems: 'center',
    maxWidth: 380,
    paddingHorizontal: spacing.lg,
    paddingVertical: 36,
  },
});

export default EmptyState;
