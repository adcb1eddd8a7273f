import {useDeferredValue} from 'react';
import {View} from 'react-native';

/**
 * Mounts `children` in a later, interruptible render, so that the press that opens them paints their surroundings at once.
 *
 * Props: isImmediate (mounts them in the first render).
 */
const DeferredContent = ({isImmediate = false, children}) =>
  useDeferredValue(true, isImmediate) ? (
    children
  ) : (
    <View role="progressbar" aria-label="Loading" />
  );

export default DeferredContent;
