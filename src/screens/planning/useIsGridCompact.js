import {useWindowDimensions} from 'react-native';

const FULL_GRID_WIDTH = 1200;

/** True in a window that has no room for a unit column beside seven dates, or for the week controls in the header. */
export const useIsGridCompact = () =>
  useWindowDimensions().width < FULL_GRID_WIDTH;
