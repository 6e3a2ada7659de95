import * as SplashScreen from 'expo-splash-screen';

/** Must run before the first render; the splash screen then stays until `hide`. */
export function createSplashScreen() {
  SplashScreen.preventAutoHideAsync();
  return { hide: () => SplashScreen.hide() };
}
