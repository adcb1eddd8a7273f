import {StyleSheet, View} from 'react-native';
import {radii, statusTones, tones} from '~theme';
import {capitalizeText} from '~utils/format';
import Text from './Text';

/**
 * A coloured label.
 *
 * Props: status (key of `statusTones`), which gives the defaults of label and tone (key of `tones`).
 */
const Pill = ({
  status,
  label = capitalizeText(status),
  tone = statusTones[status] ?? 'neutral',
}) => (
  <View style={[styles.pill, {backgroundColor: tones[tone].background}]}>
    <Text
      variant={tone === 'accent' ? 'label' : 'pill'}
      color={tones[tone].text}>
      {label}
    </Text>
  </View>
);

const styles = StyleSheet.create({
  pill: {
    maxWidth: '100%',
    paddingHorizontal: 10,
    paddingVertical: 3,
    borderRadius: radii.pill,
  },
});

export default Pill;
