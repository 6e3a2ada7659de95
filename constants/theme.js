export const SPACING = { xxs: 2, xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 };

export const RADIUS = { small: 8, tile: 12, button: 14, card: 16, sheet: 24, pill: 999 };

export const LAYOUT = {
  touchTarget: 44,
  screenPadding: SPACING.lg,
  cardPadding: 14,
  cardGap: SPACING.sm,
  controlHeight: 52,
  bannerHeight: 44,
  tabBarHeight: 60,
  compactWindowHeight: 740,
  narrowWindowWidth: 340,
};

export const FONT_FAMILIES = {
  regular: 'Inter_400Regular',
  medium: 'Inter_500Medium',
  semibold: 'Inter_600SemiBold',
  bold: 'Inter_700Bold',
};

/** Upper bounds for the system font scale. `compact` is for text in a container that cannot grow. */
export const MAX_FONT_SCALE = { content: 2, compact: 1.3 };

const { regular, medium, semibold, bold } = FONT_FAMILIES;

export const TYPE_SCALE = {
  hero: { fontFamily: bold, fontSize: 88, lineHeight: 92, letterSpacing: -3 },
  display: { fontFamily: bold, fontSize: 48, lineHeight: 54, letterSpacing: -1.2 },
  brand: { fontFamily: bold, fontSize: 38, lineHeight: 46, letterSpacing: -1 },
  largeTitle: { fontFamily: bold, fontSize: 32, lineHeight: 39, letterSpacing: -0.7 },
  metric: { fontFamily: bold, fontSize: 28, lineHeight: 34, letterSpacing: -0.5 },
  title: { fontFamily: bold, fontSize: 24, lineHeight: 30, letterSpacing: -0.4 },
  subtitle: { fontFamily: bold, fontSize: 20, lineHeight: 25, letterSpacing: -0.2 },
  headline: { fontFamily: bold, fontSize: 17, lineHeight: 22 },
  rowTitle: { fontFamily: semibold, fontSize: 16, lineHeight: 21 },
  body: { fontFamily: regular, fontSize: 15, lineHeight: 21 },
  callout: { fontFamily: regular, fontSize: 14, lineHeight: 19 },
  footnote: { fontFamily: regular, fontSize: 13, lineHeight: 17 },
  caption: { fontFamily: regular, fontSize: 12, lineHeight: 16 },
  micro: { fontFamily: medium, fontSize: 11, lineHeight: 14 },
  eyebrow: {
    fontFamily: semibold,
    fontSize: 12,
    lineHeight: 16,
    letterSpacing: 1.1,
    textTransform: 'uppercase',
  },
  label: {
    fontFamily: semibold,
    fontSize: 11,
    lineHeight: 14,
    letterSpacing: 0.9,
    textTransform: 'uppercase',
  },
};

/** Colour tokens of each status tone. Tints are opaque, so contrast is independent of the parent. */
export const TONES = {
  neutral: { foreground: 'textSecondary', background: 'neutralTint' },
  primary: { foreground: 'onAccent', background: 'accent' },
  accent: { foreground: 'accent', background: 'accentTint' },
  success: { foreground: 'success', background: 'successTint' },
  warning: { foreground: 'warning', background: 'warningTint' },
  danger: { foreground: 'danger', background: 'dangerTint' },
};

// Scanners need dark modules on a light ground, and a switch thumb is white on both platforms.
const FIXED_COLORS = { qrForeground: '#000000', qrBackground: '#FFFFFF', switchThumb: '#FFFFFF' };

const darkTheme = {
  isDark: true,
  colors: {
    ...FIXED_COLORS,
    background: '#0B0E12',
    surface: '#141A21',
    tile: '#21272E',
    floating: '#1C232C',
    selected: '#3A424C',
    track: '#2B323A',
    muted: '#5B636D',
    text: '#F2F5F8',
    textSecondary: '#98A0A8',
    accent: '#5AA9FF',
    onAccent: '#000000',
    onAccentSecondary: '#16304D',
    accentShade: '#4A8BD1',
    success: '#30D158',
    warning: '#FF9F0A',
    danger: '#FF6B61',
    gold: '#FFC53D',
    neutralTint: '#262C33',
    accentTint: '#1D3147',
    successTint: '#17351F',
    warningTint: '#382B17',
    dangerTint: '#3A2225',
  },
  zoneColors: ['#9AA3AD', '#3D9BFF', '#30D158', '#FFC53D', '#FF5A4E'],
  avatarColors: [
    { foreground: '#5AA9FF', background: '#1F344B' },
    { foreground: '#C9A0FF', background: '#37304B' },
    { foreground: '#5CD3F5', background: '#213C49' },
    { foreground: '#FFA37D', background: '#41322F' },
    { foreground: '#4ADB6E', background: '#193C2A' },
    { foreground: '#FFC53D', background: '#403A25' },
    { foreground: '#FF8FB8', background: '#412E3C' },
  ],
  shadows: { card: {}, floating: { boxShadow: '0px 8px 24px rgba(0, 0, 0, 0.5)' } },
};

const lightTheme = {
  isDark: false,
  colors: {
    ...FIXED_COLORS,
    background: '#F2F2F7',
    surface: '#FFFFFF',
    tile: '#ECECF1',
    floating: '#FFFFFF',
    selected: '#FFFFFF',
    track: '#E0E0E7',
    muted: '#A9A9B2',
    text: '#1C1C1E',
    textSecondary: '#63636A',
    accent: '#0064D2',
    onAccent: '#FFFFFF',
    onAccentSecondary: '#E3EFFD',
    accentShade: '#004FA6',
    success: '#13702F',
    warning: '#8F4E00',
    danger: '#BE2318',
    gold: '#855F00',
    neutralTint: '#E7E7ED',
    accentTint: '#DFEBFB',
    successTint: '#D9F1DF',
    warningTint: '#FCE8C9',
    dangerTint: '#FCE1DE',
  },
  zoneColors: ['#7F8892', '#1F7FE8', '#1E9E45', '#C28500', '#E5392D'],
  avatarColors: [
    { foreground: '#005BC0', background: '#DCEAFB' },
    { foreground: '#6B35C2', background: '#ECE2FB' },
    { foreground: '#06657F', background: '#D7F0F7' },
    { foreground: '#A33F12', background: '#FDE6DA' },
    { foreground: '#13702F', background: '#D9F1DF' },
    { foreground: '#775500', background: '#FBEEC6' },
    { foreground: '#AB215B', background: '#FCE1EC' },
  ],
  shadows: {
    card: { boxShadow: '0px 1px 6px rgba(20, 26, 33, 0.06)' },
    floating: { boxShadow: '0px 6px 24px rgba(20, 26, 33, 0.16)' },
  },
};

export const THEMES = { dark: darkTheme, light: lightTheme };

/** Returns `hexColor` (#RRGGBB) with `opacity` (0 to 1) as #RRGGBBAA. */
export function applyOpacity(hexColor, opacity) {
  const alpha = Math.round(opacity * 255);
  return `${hexColor}${alpha.toString(16).padStart(2, '0')}`;
}
