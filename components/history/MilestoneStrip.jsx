import { ScrollView, StyleSheet, View } from 'react-native';
import { LAYOUT, SPACING } from '../../constants/theme';
import {
  formatRemaining,
  getMilestoneTileTexts,
  getMilestoneTitle,
  isUpcoming,
  listFeaturedMilestones,
} from '../../utils/milestones';
import { AppText } from '../AppText';
import { Card } from '../Card';
import { SectionHeader } from '../SectionHeader';
import { MilestoneBadge } from './MilestoneBadge';

function MilestoneTile({ milestone, onPress }) {
  const { value, caption } = getMilestoneTileTexts(milestone);
  const status = isUpcoming(milestone) ? `${formatRemaining(milestone)} to go` : 'achieved';
  return (
    <Card aria-label={`${getMilestoneTitle(milestone)}, ${status}`} onPress={onPress} style={styles.tile}>
      <MilestoneBadge milestone={milestone} />
      <AppText variant="callout" weight="bold" compact numberOfLines={1} style={styles.value}>
        {value}
      </AppText>
      <AppText variant="caption" color="textSecondary" compact numberOfLines={1}>
        {caption}
      </AppText>
    </Card>
  );
}

/** An achieved tile opens the ride that earned it; an upcoming one opens the full list. */
export function MilestoneStrip({ milestones, onOpenAll, onOpenResult }) {
  return (
    <View style={styles.section}>
      <SectionHeader title="Milestones" actionLabel="See all" onAction={onOpenAll} />
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        style={styles.scroller}
        contentContainerStyle={styles.tiles}
      >
        {listFeaturedMilestones(milestones).map((milestone) => (
          <MilestoneTile
            key={milestone.id ?? milestone.kind}
            milestone={milestone}
            onPress={() => (isUpcoming(milestone) ? onOpenAll() : onOpenResult(milestone.resultId))}
          />
        ))}
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  section: { marginTop: -LAYOUT.cardGap },
  // The scroller reaches the screen's edges, and its padding keeps the tiles' shadows from being clipped.
  scroller: { marginHorizontal: -LAYOUT.screenPadding, marginTop: -SPACING.xs, marginBottom: -SPACING.sm },
  tiles: {
    flexGrow: 1,
    gap: LAYOUT.cardGap,
    paddingHorizontal: LAYOUT.screenPadding,
    paddingTop: SPACING.xs,
    paddingBottom: SPACING.sm,
  },
  tile: {
    flexGrow: 1,
    minWidth: 94,
    alignItems: 'center',
    paddingVertical: 10,
    paddingHorizontal: SPACING.sm,
  },
  value: { marginTop: 6 },
});
