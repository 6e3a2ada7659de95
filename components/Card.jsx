import { View } from 'react-native';
import { LAYOUT, RADIUS, SPACING } from '../constants/theme';
import { SurfaceContext, useIsOnSurface } from '../context/SurfaceContext';
import { createThemedStyles } from '../context/ThemeContext';
import { PressableScale } from './PressableScale';

/** A borderless container. Inside another Card or a Sheet it is drawn as a tile. */
export function Card({ tone, onPress, style, children, ...viewProps }) {
  const styles = useStyles();
  const cardStyle = [useIsOnSurface() ? styles.tile : styles.card, tone === 'accent' && styles.accent, style];
  const content = <SurfaceContext value={true}>{children}</SurfaceContext>;

  if (onPress) {
    return (
      <PressableScale {...viewProps} onPress={onPress} style={cardStyle}>
        {content}
      </PressableScale>
    );
  }
  return (
    <View {...viewProps} style={cardStyle}>
      {content}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, shadows }) => ({
  card: {
    ...shadows.card,
    padding: LAYOUT.cardPadding,
    borderRadius: RADIUS.card,
    backgroundColor: colors.surface,
  },
  tile: { padding: SPACING.md, borderRadius: RADIUS.tile, backgroundColor: colors.tile },
  accent: { backgroundColor: colors.accent },
}));
