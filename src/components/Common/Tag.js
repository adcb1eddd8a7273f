import {StyleSheet} from 'react-native';
import {colors, radii} from '~theme';
import Icon from './Icon';
import Row from './Row';
import Text from './Text';

/**
 * An outlined fact on a card.
 *
 * Props: icon, label.
 */
const Tag = ({icon, label}) => (
  <Row gap="xs" style={styles.tag}>
    {icon && <Icon name={icon} size={14} color="textSecondary" />}
    <Text variant="meta" numberOfLines={1} style={styles.label}>
      {label}
    </Text>
  </Row>
);

const styles = StyleSheet.create({
  tag: {
    maxWidth: '100%',
    paddingHorizontal: 7,
    paddingVertical: 2,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radii.tag,
  },
  label: {flexShrink: 1},
});

export default Tag;
