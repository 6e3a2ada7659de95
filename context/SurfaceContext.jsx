import { createContext, useContext } from 'react';
import { useTheme } from './ThemeContext';

/** True inside a Card or Sheet, where a nested container needs the tile colour to be visible. */
export const SurfaceContext = createContext(false);

export function useIsOnSurface() {
  return useContext(SurfaceContext);
}

/** Fill of a neutral control. The light tile colour is indistinguishable from the light background. */
export function useControlColor() {
  const { colors, isDark } = useTheme();
  return useIsOnSurface() || isDark ? colors.tile : colors.surface;
}
