import {StyleSheet} from 'react-native';
import {tones} from '~theme';
import {useIsWide} from '~utils/useIsWide';
import Card from './Card';
import Column from './Column';
import IconTile from './IconTile';
import Row from './Row';
import Text from './Text';

/**
 * Key figures: two per row on a phone, one row on a wide screen.
 *
 * Props: stats (`{label, value, caption, icon, tone, onPress}`).
 */
const StatCards = ({stats}) => {
  const isWide = useIsWide();
  return (
    <Row gap="md" align="stretch" isWrapping>
      {stats.map(({label, value, caption, icon, tone, onPress}) => (
        <Card
          key={label}
          onPress={onPress}
          style={isWide ? styles.wideCard : styles.card}>
          <Row align="flex-start">
            <Column isFlexible>
              <Text variant="meta">{label}</Text>
              <Text
                variant={isWide ? 'title' : 'section'}
                color={tones[tone]?.text}>
                {value}
              </Text>
              {caption ? (
                <Text variant="meta" numberOfLines={2}>
                  {caption}
                </Text>
              ) : null}
            </Column>
            {isWide && icon && <IconTile icon={icon} tone={tone} />}
          </Row>
        </Card>
      ))}
    </Row>
  );
};

const styles = StyleSheet.create({
  card: {flexGrow: 1, flexBasis: '40%'},
  wideCard: {flexGrow: 1, flexBasis: 210},
});

export default StatCards;
