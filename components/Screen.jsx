import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { useContext, useState } from 'react';
import { KeyboardAvoidingView, RefreshControl, ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { LAYOUT, SPACING } from '../constants/theme';
import { createThemedStyles, useTheme } from '../context/ThemeContext';
import { BackRow, ScreenHeader } from './ScreenHeader';
import { useTabBarTop } from './TabBar';

/** Bottom padding that keeps content above the floating tab bar or, outside the tabs, the home indicator. */
export function useBottomClearance() {
  const isInsideTabs = useContext(BottomTabBarHeightContext) !== undefined;
  const tabBarTop = useTabBarTop();
  const insets = useSafeAreaInsets();
  return isInsideTabs ? tabBarTop + SPACING.md : Math.max(insets.bottom, SPACING.lg);
}

/**
 * Props for the ScrollView, FlatList or SectionList that fills a screen: margins, bottom clearance, keyboard
 * handling and pull to refresh. The spinner shows only after a pull, until `onRefresh()` settles.
 */
export function useScrollProps({ onRefresh, hasFooter = false } = {}) {
  const styles = useStyles();
  const { colors } = useTheme();
  const bottomClearance = useBottomClearance();
  const [isRefreshing, setIsRefreshing] = useState(false);

  async function handleRefresh() {
    setIsRefreshing(true);
    try {
      await onRefresh();
    } finally {
      setIsRefreshing(false);
    }
  }

  return {
    contentContainerStyle: [
      styles.content,
      { paddingBottom: SPACING.sm + (hasFooter ? 0 : bottomClearance) },
    ],
    keyboardShouldPersistTaps: 'handled',
    refreshControl: onRefresh ? (
      <RefreshControl
        refreshing={isRefreshing}
        onRefresh={handleRefresh}
        tintColor={colors.textSecondary}
        colors={[colors.accent]}
        progressBackgroundColor={colors.floating}
      />
    ) : undefined,
  };
}

/**
 * The frame of every screen. The back row and `footer` stay fixed while the title and `children` scroll.
 * With `scroll={false}` the children fill the remaining area without margins, for a virtualized list.
 */
export function Screen({
  title,
  eyebrow,
  actions,
  isOffline,
  onBack,
  onRefresh,
  footer,
  scroll = true,
  contentStyle,
  children,
}) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const bottomClearance = useBottomClearance();
  const scrollProps = useScrollProps({ onRefresh, hasFooter: Boolean(footer) });
  const header = title ? (
    <ScreenHeader title={title} eyebrow={eyebrow} actions={onBack ? null : actions} isOffline={isOffline} />
  ) : null;

  return (
    // An edge-to-edge Android window is not resized for the keyboard, so both platforms need the padding.
    // The negative offset lets the keyboard cover the footer's clearance instead of adding to it.
    <KeyboardAvoidingView
      behavior="padding"
      keyboardVerticalOffset={footer ? SPACING.md - bottomClearance : 0}
      style={[styles.screen, { paddingTop: insets.top }]}
    >
      {onBack ? <BackRow onBack={onBack} actions={actions} /> : null}
      {scroll ? (
        <ScrollView
          {...scrollProps}
          contentContainerStyle={[scrollProps.contentContainerStyle, contentStyle]}
        >
          {header}
          {children}
        </ScrollView>
      ) : (
        <>
          {header ? <View style={styles.fixedHeader}>{header}</View> : null}
          <View style={[styles.body, contentStyle]}>{children}</View>
        </>
      )}
      {footer ? <View style={[styles.footer, { paddingBottom: bottomClearance }]}>{footer}</View> : null}
    </KeyboardAvoidingView>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  content: { flexGrow: 1, gap: LAYOUT.cardGap, paddingHorizontal: LAYOUT.screenPadding },
  fixedHeader: { paddingHorizontal: LAYOUT.screenPadding, paddingBottom: LAYOUT.cardGap },
  body: { flex: 1 },
  footer: { gap: SPACING.sm, paddingTop: SPACING.sm, paddingHorizontal: LAYOUT.screenPadding },
}));
