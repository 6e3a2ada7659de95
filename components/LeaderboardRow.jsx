import { memo } from 'react';
import { View } from 'react-native';
import { LAYOUT, RADIUS, SPACING } from '../constants/theme';
import { createThemedStyles } from '../context/ThemeContext';
import { useIsNarrow } from '../hooks/useIsNarrow';
import { formatNumber } from '../utils/format';
import { AppText } from './AppText';
import { Avatar } from './Avatar';
import { MetricValue } from './MetricValue';
import { ProgressBar } from './ProgressBar';

export const LEADERBOARD_ROW_HEIGHT = 52;

const LAST_PODIUM_RANK = 3;

const PINNED_COLORS = {
  rank: 'onAccent',
  label: 'onAccent',
  value: 'onAccent',
  detail: 'onAccentSecondary',
  avatarTone: 'onAccent',
};

function getRowColors({ rank, hidden, isSelf }) {
  return {
    rank: rank && rank <= LAST_PODIUM_RANK ? 'gold' : 'textSecondary',
    label: hidden && !isSelf ? 'textSecondary' : 'text',
    value: 'text',
    detail: 'textSecondary',
    avatarTone: isSelf ? 'accent' : undefined,
  };
}

/**
 * One leaderboard entry, of fixed height. Under the label it shows `detail`, or else a bar relative to
 * `maxEnergy`. `isPinned` draws the member's own row as an accent card.
 */
export const LeaderboardRow = memo(function LeaderboardRow({
  rank,
  label,
  avatarName = label,
  photoUrl,
  energy,
  hidden = false,
  isSelf = false,
  maxEnergy,
  detail,
  isPinned = false,
}) {
  const styles = useStyles();
  // A narrow row gives the name room at the expense of the other columns.
  const isNarrow = useIsNarrow();
  const energyVariant = isPinned ? 'title' : 'subtitle';
  const rowColors = isPinned ? PINNED_COLORS : getRowColors({ rank, hidden, isSelf });
  const energyText = formatNumber(energy);
  const spokenParts = [
    rank ? `Rank ${rank}` : 'Not ranked',
    label,
    isSelf && !isPinned && 'you',
    `${energyText} kilojoules`,
    detail,
  ];

  return (
    <View
      accessible
      aria-label={spokenParts.filter(Boolean).join(', ')}
      style={[styles.row, isSelf && styles.self, isPinned && styles.pinned]}
    >
      <AppText
        variant="rowTitle"
        weight="bold"
        color={rowColors.rank}
        align="center"
        tabular
        compact
        style={isNarrow ? styles.narrowRank : styles.rank}
      >
        {formatNumber(rank)}
      </AppText>
      <Avatar
        name={avatarName}
        photoUrl={photoUrl}
        size={isNarrow ? 26 : 34}
        isIncognito={hidden}
        tone={rowColors.avatarTone}
      />
      <View style={isNarrow ? styles.narrowIdentity : styles.identity}>
        <AppText
          variant={isNarrow ? 'callout' : 'body'}
          weight="semibold"
          color={rowColors.label}
          compact
          numberOfLines={1}
        >
          {label}
        </AppText>
        {detail ? (
          <AppText variant="footnote" color={rowColors.detail} compact numberOfLines={1} adjustsFontSizeToFit>
            {detail}
          </AppText>
        ) : null}
        {!detail && maxEnergy !== undefined ? (
          <ProgressBar
            progress={energy / maxEnergy}
            color={isSelf ? 'accent' : 'muted'}
            height={3}
            style={styles.bar}
          />
        ) : null}
      </View>
      <MetricValue
        value={energyText}
        unit="kJ"
        variant={isNarrow ? 'headline' : energyVariant}
        color={rowColors.value}
        unitColor={rowColors.detail}
        style={[styles.energy, isNarrow && styles.narrowEnergy]}
      />
    </View>
  );
});

const useStyles = createThemedStyles(({ colors }) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    height: LEADERBOARD_ROW_HEIGHT,
    paddingLeft: SPACING.sm,
    paddingRight: LAYOUT.cardPadding,
    borderRadius: RADIUS.tile,
  },
  self: { backgroundColor: colors.tile },
  pinned: { height: 60, borderRadius: RADIUS.card, backgroundColor: colors.accent },
  rank: { minWidth: SPACING.xxl },
  identity: { flex: 1, marginLeft: SPACING.xs },
  bar: { marginTop: SPACING.xs },
  energy: { minWidth: 76, justifyContent: 'flex-end' },
  narrowRank: { minWidth: 28 },
  narrowIdentity: { flex: 1 },
  narrowEnergy: { minWidth: 64 },
}));
