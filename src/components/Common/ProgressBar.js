import {StyleSheet, View} from 'react-native';
import {radii, tones} from '~theme';

/**
 * Props: value and max, label (for screen readers), tone and trackTone (keys of `tones`).
 */
const ProgressBar = ({
  value,
  max,
  label,
  tone = 'info',
  trackTone = 'neutral',
}) => (
  <View
    role="progressbar"
    aria-label={label}
    aria-valuemin={0}
    aria-valuemax={max}
    aria-valuenow={value}
    style={[styles.track, {backgroundColor: tones[trackTone].background}]}>
    <View
      style={{
        width: `${(100 * value) / Math.max(max, 1)}%`,
        backgroundColor: tones[tone].dot,
      }}
    />
  </View>
);

const styles = StyleSheet.create({
  track: {
    flexDirection: 'row',
    height: 8,
    overflow: 'hidden',
    borderRadius: radii.pill,
  },
});

export default ProgressBar;
