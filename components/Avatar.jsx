import { Image } from 'expo-image';
import { StyleSheet, View } from 'react-native';
import { RADIUS } from '../constants/theme';
import { useTheme } from '../context/ThemeContext';
import { getAvatarColorIndex, getInitials } from '../utils/avatar';
import { AppText } from './AppText';
import { Icon } from './Icon';

/**
 * Decorative: the name always appears next to it. The initials lie under the photo, so they show while it
 * loads and when it fails. `tone` 'accent' marks the member's own avatar; 'onAccent' is for an accent card.
 */
export function Avatar({ name = '', photoUrl, size = 36, isIncognito = false, tone }) {
  const { colors, avatarColors } = useTheme();
  const dimensions = { width: size, height: size };

  if (isIncognito) {
    const isOnAccent = tone === 'onAccent';
    return (
      <View
        aria-hidden
        style={[
          styles.circle,
          dimensions,
          { backgroundColor: isOnAccent ? colors.accentShade : colors.neutralTint },
        ]}
      >
        <Icon name="eye-off" size={size * 0.48} color={isOnAccent ? 'onAccent' : 'textSecondary'} />
      </View>
    );
  }

  const toneColors = {
    accent: { foreground: colors.accent, background: colors.accentTint },
    onAccent: { foreground: colors.onAccent, background: colors.accentShade },
  };
  const { foreground, background } =
    toneColors[tone] ?? avatarColors[getAvatarColorIndex(name, avatarColors.length)];
  return (
    <View aria-hidden style={[styles.circle, dimensions, { backgroundColor: background }]}>
      <AppText
        weight="bold"
        fixedSize
        numberOfLines={1}
        style={{ color: foreground, fontSize: size * 0.36, lineHeight: size * 0.56 }}
      >
        {getInitials(name)}
      </AppText>
      {photoUrl ? (
        <Image
          source={{ uri: photoUrl }}
          recyclingKey={photoUrl}
          transition={150}
          style={StyleSheet.absoluteFill}
        />
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  circle: { alignItems: 'center', justifyContent: 'center', borderRadius: RADIUS.pill, overflow: 'hidden' },
});
