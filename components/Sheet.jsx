import { memo, useEffect, useRef } from 'react';
import { View } from 'react-native';
import ActionSheet, { ScrollView } from 'react-native-actions-sheet';
import { LAYOUT, RADIUS, SPACING } from '../constants/theme';
import { SurfaceContext } from '../context/SurfaceContext';
import { createThemedStyles, useTheme } from '../context/ThemeContext';
import { AppText } from './AppText';

// ActionSheet reports its close while its Modal is still presented. iOS would present a system dialog from that
// Modal, and then dismiss the dialog in its place.
const MODAL_DISMISSAL_DELAY_MS = 150;

const BACKDROP_PROPS = { role: 'button', 'aria-label': 'Close' };

// Props are ignored once `visible` is false, so the content does not change while the sheet slides out.
const SheetContent = memo(
  function SheetContent({ title, eyebrow, message, footer, onClose, children }) {
    const styles = useStyles();
    return (
      <SurfaceContext value={true}>
        <View onAccessibilityEscape={onClose} style={styles.frame}>
          <ScrollView
            keyboardShouldPersistTaps="handled"
            style={styles.scroll}
            contentContainerStyle={styles.content}
          >
            <View style={styles.heading}>
              {eyebrow ? (
                <AppText variant="eyebrow" color="textSecondary" align="center">
                  {eyebrow}
                </AppText>
              ) : null}
              <AppText role="heading" variant="title" align="center">
                {title}
              </AppText>
              {message ? (
                <AppText color="textSecondary" align="center" style={styles.message}>
                  {message}
                </AppText>
              ) : null}
            </View>
            {children}
          </ScrollView>
          {footer ? <View style={styles.footer}>{footer}</View> : null}
        </View>
      </SurfaceContext>
    );
  },
  (_previousProps, nextProps) => !nextProps.visible,
);

/**
 * A modal bottom sheet whose content scrolls above a fixed `footer`. `onClose` reports a dismissal by the
 * member and must set `visible` to false. `onHidden` runs once the sheet has left the screen; iOS can present
 * another sheet or a system dialog only from then on.
 */
export function Sheet({ onHidden, ...contentProps }) {
  const { visible, onClose } = contentProps;
  const styles = useStyles();
  const { isDark } = useTheme();
  const sheetRef = useRef(null);
  // ActionSheet's swipe gesture keeps the `onClose` of its first render.
  const latestPropsRef = useRef(null);

  useEffect(() => {
    latestPropsRef.current = { visible, onClose, onHidden };
  });

  useEffect(() => {
    if (visible) sheetRef.current.show();
    else if (sheetRef.current.isOpen()) sheetRef.current.hide();
  }, [visible]);

  function handleHidden() {
    const latestProps = latestPropsRef.current;
    if (latestProps.visible) latestProps.onClose();
    if (latestProps.onHidden) setTimeout(latestProps.onHidden, MODAL_DISMISSAL_DELAY_MS);
  }

  return (
    <ActionSheet
      ref={sheetRef}
      gestureEnabled
      disableElevation
      defaultOverlayOpacity={isDark ? 0.7 : 0.4}
      backdropProps={BACKDROP_PROPS}
      containerStyle={styles.container}
      indicatorStyle={styles.indicator}
      onClose={handleHidden}
    >
      <SheetContent {...contentProps} />
    </ActionSheet>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  container: {
    borderTopLeftRadius: RADIUS.sheet,
    borderTopRightRadius: RADIUS.sheet,
    backgroundColor: colors.surface,
  },
  indicator: { width: 36, height: 5, marginTop: 10, marginBottom: SPACING.xs, backgroundColor: colors.muted },
  frame: { flexShrink: 1 },
  scroll: { flexGrow: 0 },
  content: { gap: SPACING.lg, paddingHorizontal: LAYOUT.screenPadding, paddingVertical: SPACING.md },
  heading: { gap: SPACING.xxs },
  message: { marginTop: SPACING.xs, paddingHorizontal: SPACING.sm },
  footer: {
    gap: SPACING.sm,
    paddingHorizontal: LAYOUT.screenPadding,
    paddingTop: SPACING.sm,
    paddingBottom: SPACING.md,
  },
}));
