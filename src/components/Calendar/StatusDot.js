import {StyleSheet, View} from 'react-native';
import {radii, statusTones, tones} from '~theme';

/**
 * A dot in the colour of a status.
 *
 * Props: status (key of `statusTones`).
 */
const StatusDot = ({status}) => (
  <View
    style={[styles.dot, {backgroundColor: tones[statusTones[status]].dot}]}
  />
);

const styles = StyleSheet.create({
  dot: {width: 6, height: 6, borderRadius: radii.pill},
});

export default StatusDot;
