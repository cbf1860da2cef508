import {useWindowDimensions} from 'react-native';

import {TABLET_MIN_WIDTH} from '../theme';

const NARROW_MAX_WIDTH = 350;
const SHORT_MAX_HEIGHT = 700;

/** Returns the window size and its classes. A 320 × 568 phone is both narrow and short. */
export function useLayout() {
  const {width, height} = useWindowDimensions();
  return {
    width,
    height,
    isTablet: width >= TABLET_MIN_WIDTH,
    isNarrow: width <= NARROW_MAX_WIDTH,
    isShort: height <= SHORT_MAX_HEIGHT,
  };
}
