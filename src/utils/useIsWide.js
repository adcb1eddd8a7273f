import {useWindowDimensions} from 'react-native';
import {WIDE_BREAKPOINT} from '~theme';

export const useIsWide = () => useWindowDimensions().width >= WIDE_BREAKPOINT;
