import { StyleSheet, View } from 'react-native';

import { SPACING } from '../../constants/theme';
import { getLeaderboardLabel } from '../../utils/leaderboardLabel';
import { convertWeight, UNIT_LABELS } from '../../utils/units';
import { AppText } from '../AppText';
import { Avatar } from '../Avatar';
import { Card } from '../Card';
import { StatRow, StatTile } from '../StatTile';

export function MemberCard({ member, privacy }) {
  const { fullName, photoUrl, weightKg, units, birthYear, maxHr, estimatedMaxHr } = member;
  const isMaxHrEstimated = maxHr === null && estimatedMaxHr !== null;
  return (
    <Card style={styles.card}>
      <View style={styles.identity}>
        <Avatar name={fullName} photoUrl={photoUrl} size={56} tone="accent" />
        <View style={styles.names}>
          <AppText variant="subtitle">{fullName}</AppText>
          <AppText variant="footnote" color="textSecondary">
            {privacy ? `Shown as ${getLeaderboardLabel(member, privacy)}` : member.displayName}
          </AppText>
        </View>
      </View>
      <StatRow>
        <StatTile label="Weight" value={convertWeight(weightKg, units)} unit={UNIT_LABELS[units].weight} />
        <StatTile label="Born" value={birthYear && String(birthYear)} />
        <StatTile label="Max HR" value={maxHr ?? estimatedMaxHr} unit={isMaxHrEstimated ? 'est.' : 'bpm'} />
      </StatRow>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.md },
  identity: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  names: { flex: 1 },
});
