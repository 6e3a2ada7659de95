import { createContext, useContext, useEffect, useMemo, useState } from 'react';
import { AccessibilityInfo, View } from 'react-native';
import Animated, { FadeInUp, FadeOut } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { LAYOUT, RADIUS, SPACING, TONES } from '../constants/theme';
import { createThemedStyles } from '../context/ThemeContext';
import { AppText } from './AppText';
import { Icon } from './Icon';

const BASE_DURATION_MS = 3000;
const DURATION_PER_CHARACTER_MS = 40;
const TONE_ICONS = {
  success: 'checkmark-circle',
  accent: 'information-circle',
  warning: 'warning',
  danger: 'alert-circle',
};

const ToastContext = createContext(null);

function Toast({ message, tone = 'success' }) {
  const styles = useStyles();
  return (
    <Animated.View
      role="alert"
      entering={FadeInUp.duration(200)}
      exiting={FadeOut.duration(150)}
      style={styles.toast}
    >
      <Icon name={TONE_ICONS[tone]} color={TONES[tone].foreground} />
      <AppText weight="semibold" style={styles.message}>
        {message}
      </AppText>
    </Animated.View>
  );
}

/** Shows one toast at a time, at the top, where no tab bar, footer or keyboard can cover it. */
export function ToastProvider({ children }) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const [toast, setToast] = useState(null);
  const toastApi = useMemo(() => ({ showToast: ({ message, tone }) => setToast({ message, tone }) }), []);

  useEffect(() => {
    if (!toast) return undefined;
    AccessibilityInfo.announceForAccessibility(toast.message);
    const durationMs = BASE_DURATION_MS + toast.message.length * DURATION_PER_CHARACTER_MS;
    const timeoutId = setTimeout(() => setToast(null), durationMs);
    return () => clearTimeout(timeoutId);
  }, [toast]);

  return (
    <ToastContext value={toastApi}>
      {children}
      <View style={[styles.overlay, { top: insets.top + SPACING.sm }]}>
        {toast ? <Toast {...toast} /> : null}
      </View>
    </ToastContext>
  );
}

/** Returns `{ showToast({ message, tone }) }`; `tone` is 'success' (default), 'accent', 'warning' or 'danger'. */
export function useToast() {
  return useContext(ToastContext);
}

const useStyles = createThemedStyles(({ colors, shadows }) => ({
  overlay: {
    position: 'absolute',
    left: LAYOUT.screenPadding,
    right: LAYOUT.screenPadding,
    pointerEvents: 'none',
  },
  toast: {
    ...shadows.floating,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    minHeight: LAYOUT.controlHeight,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.md,
    borderRadius: RADIUS.card,
    backgroundColor: colors.selected,
  },
  message: { flex: 1 },
}));
