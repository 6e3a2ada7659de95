import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../constants/theme';
import { formatProgress, formatRemaining, getMilestoneTitle } from '../../utils/milestones';
import { formatFullDate } from '../../utils/resultText';
import { AppText } from '../AppText';
import { Card } from '../Card';
import { ListRow } from '../ListRow';
import { ProgressBar } from '../ProgressBar';
import { MilestoneBadge } from './MilestoneBadge';

export function AchievedMilestoneRow({ milestone, onPress }) {
  return (
    <ListRow
      leading={<MilestoneBadge milestone={milestone} />}
      title={getMilestoneTitle(milestone)}
      subtitle={formatFullDate(milestone.localDate)}
      onPress={onPress}
    />
  );
}

export function LaterMilestoneRow({ milestone }) {
  return (
    <ListRow
      leading={<MilestoneBadge milestone={milestone} />}
      title={getMilestoneTitle(milestone)}
      subtitle={`${formatRemaining(milestone)} to go`}
    />
  );
}

export function NextMilestoneCard({ milestone }) {
  const title = getMilestoneTitle(milestone);
  return (
    <Card style={styles.card}>
      <MilestoneBadge milestone={milestone} />
      <View style={styles.content}>
        <AppText variant="headline">{title}</AppText>
        <ProgressBar progress={milestone.progress / milestone.threshold} height={6} label={title} />
        <View style={styles.figures}>
          <AppText variant="footnote" color="textSecondary">
            {formatProgress(milestone)}
          </AppText>
          <AppText variant="footnote" weight="semibold" color="accent">
            {formatRemaining(milestone)} to go
          </AppText>
        </View>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  content: { flex: 1, gap: 6 },
  figures: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between', columnGap: SPACING.sm },
});
