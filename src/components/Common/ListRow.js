import {StyleSheet, View} from 'react-native';
import {spacing} from '~theme';
import Column from './Column';
import Icon from './Icon';
import IconTile from './IconTile';
import Row from './Row';
import Text from './Text';
import Touchable from './Touchable';

/**
 * One row of a ListCard or Sheet.
 *
 * Props:
 * - title, subtitle
 * - icon and tone, or leading: what stands before the text
 * - trailing: a pill or value after the text
 * - onPress: makes the row a button with a chevron
 * - action: a button beside the row, outside its pressable area; replaces the chevron
 */
const ListRow = ({
  title,
  subtitle,
  icon,
  tone,
  leading,
  trailing,
  action,
  onPress,
  ...props
}) => {
  const Content = onPress ? Touchable : View;
  return (
    <Row>
      <Content onPress={onPress} style={styles.content} {...props}>
        {icon ? <IconTile icon={icon} tone={tone} /> : leading}
        <Column isFlexible>
          <Text variant="bodyMedium">{title}</Text>
          {subtitle ? <Text variant="meta">{subtitle}</Text> : null}
        </Column>
        {trailing}
        {onPress && !action ? (
          <Icon name="chevron-right" color="textSecondary" />
        ) : null}
      </Content>
      {action}
    </Row>
  );
};

const styles = StyleSheet.create({
  content: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: 56,
    paddingVertical: spacing.sm,
  },
});

export default ListRow;
