import {StyleSheet, useWindowDimensions} from 'react-native';
import {tones} from '~theme';
import {useIsWide} from '~utils/useIsWide';
import Card from './Card';
import ChipRow from './ChipRow';
import Column from './Column';
import IconTile from './IconTile';
import Row from './Row';
import Text from './Text';

const MIN_WIDTH_FOR_ICONS = 1200;

/**
 * Key figures in one row. On a phone, a row of more than two scrolls.
 *
 * Props: stats (`{label, value, caption, icon, tone, onPress}`).
 */
const StatCards = ({stats}) => {
  const {width, fontScale} = useWindowDimensions();
  const isLarge = width >= MIN_WIDTH_FOR_ICONS;
  const isScrollable = !useIsWide() && stats.length > 2;
  const Container = isScrollable ? ChipRow : Row;
  return (
    <Container
      align="stretch"
      isWrapping={!isScrollable}
      gap={isScrollable ? 'sm' : 'md'}>
      {stats.map(({label, value, caption, icon, tone, onPress}) => (
        <Card
          key={label}
          onPress={onPress}
          style={[
            {minWidth: 124 * fontScale},
            !isScrollable && styles.flexible,
          ]}>
          <Row align="flex-start" justify="space-between">
            <Column style={styles.figure}>
              <Text variant="meta">{label}</Text>
              <Text
                variant={isLarge ? 'title' : 'section'}
                color={tones[tone]?.text}>
                {value}
              </Text>
              {caption ? (
                <Text variant="meta" numberOfLines={2}>
                  {caption}
                </Text>
              ) : null}
            </Column>
            {isLarge && icon && <IconTile icon={icon} tone={tone} />}
          </Row>
        </Card>
      ))}
    </Container>
  );
};

const styles = StyleSheet.create({
  flexible: {flex: 1},
  figure: {flexShrink: 1},
});

export default StatCards;
