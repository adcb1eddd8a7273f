import {ScrollView, StyleSheet} from 'react-native';
import {spacing} from '~theme';
import {useIsWide} from '~utils/useIsWide';
import Row from './Row';

/** A row of Chips. It scrolls to the screen's edges on a phone, and wraps on a wide screen. */
const ChipRow = props =>
  useIsWide() ? (
    <Row isWrapping {...props} />
  ) : (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.scrollView}>
      <Row style={styles.content} {...props} />
    </ScrollView>
  );

const styles = StyleSheet.create({
  scrollView: {flexGrow: 0, flexShrink: 0, marginHorizontal: -spacing.lg},
  content: {paddingHorizontal: spacing.lg},
});

export default ChipRow;
