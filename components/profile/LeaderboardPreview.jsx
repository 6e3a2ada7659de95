import { StyleSheet } from 'react-native';

import { SPACING } from '../../constants/theme';
import { getLeaderboardLabel } from '../../utils/leaderboardLabel';
import { getVisibility } from '../../utils/privacy';
import { Card } from '../Card';
import { LeaderboardRow } from '../LeaderboardRow';
import { SectionHeader } from '../SectionHeader';

const EXAMPLE_RIDE = { rank: 4, energy: 301, metrics: '247 W · 78 rpm' };

/** The member's leaderboard row as other riders and the studio's screen show it under `privacy`. */
export function LeaderboardPreview({ member, privacy }) {
  const { isHidden, showsPhoto, showsMetrics } = getVisibility(privacy);
  return (
    <Card style={styles.card}>
      <SectionHeader title="What others see" detail="Example ride" />
      <Card style={styles.row}>
        <LeaderboardRow
          rank={EXAMPLE_RIDE.rank}
          energy={EXAMPLE_RIDE.energy}
          label={getLeaderboardLabel(member, privacy)}
          photoUrl={showsPhoto ? member.photoUrl : null}
          hidden={isHidden}
          detail={showsMetrics ? EXAMPLE_RIDE.metrics : undefined}
        />
      </Card>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.sm },
  row: { padding: 0 },
});
