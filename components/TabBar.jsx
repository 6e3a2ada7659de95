import { LinearGradient } from 'expo-linear-gradient';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { applyOpacity, LAYOUT, RADIUS, SPACING } from '../constants/theme';
import { createThemedStyles, ThemeProvider, useTheme } from '../context/ThemeContext';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { PressableScale } from './PressableScale';

const ICON_SIZE = 24;
const FADE_HEIGHT = SPACING.md;

/** Distance from the bottom edge of the window to the top edge of the tab bar. */
export function useTabBarTop() {
  return Math.max(useSafeAreaInsets().bottom, SPACING.md) + LAYOUT.tabBarHeight;
}

/** For the `tabBarIcon` option. `name` is a filled Ionicons name that has an `-outline` counterpart. */
export function TabIcon({ name, focused }) {
  return (
    <Icon
      name={focused ? name : `${name}-outline`}
      size={ICON_SIZE}
      color={focused ? 'accent' : 'textSecondary'}
    />
  );
}

function TabButton({ route, options, isFocused, navigation }) {
  const styles = useStyles();
  const { colors } = useTheme();
  const label = options.title ?? route.name;
  const color = isFocused ? 'accent' : 'textSecondary';

  function handlePress() {
    const event = navigation.emit({ type: 'tabPress', target: route.key, canPreventDefault: true });
    if (!isFocused && !event.defaultPrevented) navigation.navigate(route.name, route.params);
  }

  return (
    <PressableScale
      role="tab"
      aria-label={label}
      aria-selected={isFocused}
      pressedScale={0.92}
      onPress={handlePress}
      style={styles.tab}
    >
      <View style={styles.iconSlot}>
        {options.tabBarIcon({ focused: isFocused, color: colors[color], size: ICON_SIZE })}
      </View>
      <AppText variant="micro" weight={isFocused ? 'bold' : 'medium'} color={color} compact numberOfLines={1}>
        {label}
      </AppText>
    </PressableScale>
  );
}

function FloatingBar({ state, descriptors, navigation }) {
  const styles = useStyles();
  const { colors } = useTheme();
  const height = useTabBarTop();
  return (
    <View style={[styles.container, { height: height + FADE_HEIGHT }]}>
      <LinearGradient
        colors={[applyOpacity(colors.background, 0), colors.background]}
        locations={[0, 0.55]}
        style={styles.fade}
      />
      <View role="tablist" style={styles.bar}>
        {state.routes.map((route, index) => (
          <TabButton
            key={route.key}
            route={route}
            options={descriptors[route.key].options}
            isFocused={index === state.index}
            navigation={navigation}
          />
        ))}
      </View>
    </View>
  );
}

/**
 * The `tabBar` of a bottom-tab navigator. It reads each screen's `title` and `tabBarIcon` (any node), and
 * `tabBarAppearance: 'dark'`, which overrides the theme while that tab is focused.
 */
export function TabBar({ state, descriptors, navigation }) {
  const { isDark } = useTheme();
  const { tabBarAppearance } = descriptors[state.routes[state.index].key].options;
  return (
    <ThemeProvider appearance={tabBarAppearance ?? (isDark ? 'dark' : 'light')}>
      <FloatingBar state={state} descriptors={descriptors} navigation={navigation} />
    </ThemeProvider>
  );
}

const useStyles = createThemedStyles(({ colors, shadows }) => ({
  container: { position: 'absolute', left: 0, right: 0, bottom: 0, pointerEvents: 'box-none' },
  fade: { position: 'absolute', inset: 0, pointerEvents: 'none' },
  bar: {
    ...shadows.floating,
    flexDirection: 'row',
    height: LAYOUT.tabBarHeight,
    marginTop: FADE_HEIGHT,
    marginHorizontal: SPACING.xl,
    paddingHorizontal: SPACING.sm,
    borderRadius: RADIUS.pill,
    backgroundColor: colors.floating,
  },
  tab: { flex: 1, alignItems: 'center', justifyContent: 'center', gap: SPACING.xxs },
  iconSlot: { height: 26, alignItems: 'center', justifyContent: 'center' },
}));
