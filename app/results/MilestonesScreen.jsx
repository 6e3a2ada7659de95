import { FlatList, StyleSheet, View } from 'react-native';

import {
  AchievedMilestoneRow,
  LaterMilestoneRow,
  NextMilestoneCard,
} from '../../components/history/MilestoneRows';
import { ListGroup } from '../../components/ListRow';
import { PendingContent } from '../../components/PendingContent';
import { Screen, useScrollProps } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { SectionHeader } from '../../components/SectionHeader';
import { LAYOUT } from '../../constants/theme';
import { useMilestones } from '../../hooks/useHistory';
import { useIsOffline } from '../../hooks/useIsOffline';
import { formatNumber } from '../../utils/format';
import { listNextMilestones } from '../../utils/milestones';

export function MilestonesScreen({ navigation }) {
  const milestonesQuery = useMilestones();
  const isOffline = useIsOffline();
  const scrollProps = useScrollProps({ onRefresh: milestonesQuery.refetch });
  const { items = [], upcoming = [] } = milestonesQuery.data ?? {};
  const nextMilestones = listNextMilestones(upcoming);
  const laterMilestones = upcoming.filter((milestone) => !nextMilestones.includes(milestone));

  const header = (
    <View style={styles.section}>
      <ScreenHeader
        title="Milestones"
        eyebrow={milestonesQuery.data ? `${formatNumber(items.length)} achieved` : ''}
        isOffline={isOffline}
      />
      {nextMilestones.length > 0 ? <SectionHeader title="Up next" /> : null}
      {nextMilestones.map((milestone) => (
        <NextMilestoneCard key={milestone.kind} milestone={milestone} />
      ))}
      {items.length > 0 ? <SectionHeader title="Achieved" /> : null}
    </View>
  );
  const footer = (
    <View style={styles.section}>
      <SectionHeader title="Further ahead" />
      <ListGroup>
        {laterMilestones.map((milestone) => (
          <LaterMilestoneRow key={`${milestone.kind}:${milestone.threshold}`} milestone={milestone} />
        ))}
      </ListGroup>
    </View>
  );

  return (
    <Screen scroll={false} onBack={navigation.goBack}>
      <FlatList
        {...scrollProps}
        data={items}
        renderItem={({ item }) => (
          <ListGroup>
            <AchievedMilestoneRow
              milestone={item}
              onPress={() => navigation.navigate('SessionDetail', { resultId: item.resultId })}
            />
          </ListGroup>
        )}
        ListHeaderComponent={header}
        ListEmptyComponent={
          milestonesQuery.data ? null : (
            <PendingContent query={milestonesQuery} heights={[88, 88, 68, 68, 68]} label="milestones" />
          )
        }
        ListFooterComponent={laterMilestones.length > 0 ? footer : null}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  section: { gap: LAYOUT.cardGap },
});
