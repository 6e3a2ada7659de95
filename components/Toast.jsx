import { useFocusEffect } from '@react-navigation/native';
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
const HEADER_ACTIONS_WIDTH = 2 * LAYOUT.touchTarget + SPACING.xs;
const TITLE_HEIGHT = 62;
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
      <AppText variant="callout" weight="semibold" style={styles.message}>
        {message}
      </AppText>
    </Animated.View>
  );
}

/**
 * Shows one toast at a time over the screen's title, where it hides no control and no tab bar, footer or keyboard
 * covers it: below the back row if the screen has one, and otherwise beside the header's actions.
 */
export function ToastProvider({ children }) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const [toast, setToast] = useState(null);
  // A count, because the next screen can gain focus before the previous one loses it.
  const [backRowCount, setBackRowCount] = useState(0);
  const toastApi = useMemo(
    () => ({
      showToast: ({ message, tone }) => setToast({ message, tone }),
      registerBackRow() {
        setBackRowCount((count) => count + 1);
        return () => setBackRowCount((count) => count - 1);
      },
    }),
    [],
  );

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
      <View
        testID="toastOverlay"
        style={[
          styles.overlay,
          backRowCount > 0 ? styles.belowBackRow : styles.besideActions,
          { top: insets.top },
        ]}
      >
        {toast ? <Toast {...toast} /> : null}
      </View>
    </ToastContext>
  );
}

/** Returns `{ showToast({ message, tone }) }`; `tone` is 'success' (default), 'accent', 'warning' or 'danger'. */
export function useToast() {
  return useContext(ToastContext);
}

/** Keeps toasts below the calling back row while its screen is focused. */
export function useToastClearance() {
  useFocusEffect(useContext(ToastContext).registerBackRow);
}

const useStyles = createThemedStyles(({ colors, shadows }) => ({
  overlay: {
    position: 'absolute',
    left: LAYOUT.screenPadding,
    right: LAYOUT.screenPadding,
    pointerEvents: 'none',
  },
  belowBackRow: { marginTop: LAYOUT.touchTarget + SPACING.xs },
  besideActions: { marginTop: SPACING.xs, marginRight: HEADER_ACTIONS_WIDTH },
  toast: {
    ...shadows.floating,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    minHeight: TITLE_HEIGHT,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.xs,
    borderRadius: RADIUS.card,
    backgroundColor: colors.selected,
  },
  message: { flex: 1 },
}));
