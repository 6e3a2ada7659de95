import Constants from 'expo-constants';
import { Platform } from 'react-native';

const DEFAULT_API_PORT = 4000;

function getBundlerHostname() {
  return Platform.OS === 'web'
    ? globalThis.location.hostname
    : new URL(`http://${Constants.expoConfig.hostUri}`).hostname;
}

/**
 * The dev server runs on the machine that served the bundle. End-to-end tests share one exported
 * bundle between several servers, so they set `globalThis.pedalumeApiUrl` before it loads.
 */
export function getApiUrl() {
  const port = process.env.EXPO_PUBLIC_API_PORT ?? DEFAULT_API_PORT;
  return globalThis.pedalumeApiUrl ?? `http://${getBundlerHostname()}:${port}`;
}
