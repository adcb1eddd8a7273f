import {StyleSheet, View} from 'react-native';
import {colors, radii} from '~theme';
import Card from './Card';
import Column from './Column';
import Row from './Row';

/**
 * Grey cards shown while content loads.
 *
 * Props: rowCount.
 */
const Skeleton = ({rowCount = 3}) => (
  <Column gap="md" role="progressbar" aria-label="Loading">
    {Array.from({length: rowCount}, (_, index) => (
      <Card key={index}>
        <Row gap="md">
          <View style={[styles.block, styles.tile]} />
          <Column gap="sm" isFlexible>
            <View style={[styles.block, styles.title]} />
            <View style={[styles.block, styles.subtitle]} />
          </Column>
        </Row>
      </Card>
    ))}
  </Column>
);

const styles = StyleSheet.create({
  block: {borderRadius: radii.control, backgroundColor: colors.surfaceMuted},
  tile: {width: 46, height: 56},
  title: {width: '50%', height: 14},
  subtitle: {width: '80%', height: 12},
});

export default Skeleton;
