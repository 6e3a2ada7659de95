import { useIsFocused } from '@react-navigation/native';

const POLL_INTERVAL_MS = 15_000;

/** Returns query options that refresh silently while the screen is focused, and on its return if stale. */
export function useFocusedPolling() {
  return { enabled: useIsFocused(), refetchInterval: POLL_INTERVAL_MS };
}
