import {StyleSheet} from 'react-native';
import Column from './Column';

/**
 * Lays out children horizontally.
 *
 * Props: those of Column, align (alignItems), justify (justifyContent), isWrapping.
 */
const Row = ({gap = 'sm', align, justify, isWrapping, style, ...props}) => (
  <Column
    gap={gap}
    style={[
      styles.row,
      align && {alignItems: align},
      justify && {justifyContent: justify},
      isWrapping && styles.wrapping,
      style,
    ]}
    {...props}
  />
);

const styles = StyleSheet.create({
  row: {flexDirection: 'row', alignItems: 'center'},
  wrapping: {flexWrap: 'wrap'},
});

export default Row;
