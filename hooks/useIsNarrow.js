import { useWindowDimensions } from 'react-native';

import { LAYOUT } from '../constants/theme';

/** True when the window is too narrow, at the system's font scale, for a row of several text columns. */
export function useIsNarrow() {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale < LAYOUT.narrowWindowWidth;
}
