import { memo } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';

import { LAYOUT, SPACING } from '../../constants/theme';
import { useLive } from '../../hooks/useLive';
import { selectOwnEntry } from '../../stores/liveStore';
import { describeGap } from '../../utils/liveLeaderboard';
import { Card } from '../Card';
import { LEADERBOARD_ROW_HEIGHT, LeaderboardRow } from '../LeaderboardRow';
import { StateView } from '../StateView';

const getItemLayout = (entries, index) => ({
  length: LEADERBOARD_ROW_HEIGHT,
  offset: SPACING.xs + LEADERBOARD_ROW_HEIGHT * index,
  index,
});

export const LeaderboardPage = memo(function LeaderboardPage() {
  const entries = useLive((state) => state.entries);
  const ownEntry = useLive(selectOwnEntry);

  if (entries.length === 0) {
    return (
      <StateView
        icon="podium"
        title="No one is ranked yet"
        message="Riders appear as they start pedalling."
      />
    );
  }
  return (
    <View style={styles.page}>
      <Card style={styles.list}>
        <FlatList
          aria-label="Leaderboard"
          data={entries}
          keyExtractor={(entry) => String(entry.entryId)}
          renderItem={({ item }) => <LeaderboardRow {...item} maxEnergy={entries[0].energy} />}
          contentContainerStyle={styles.rows}
          getItemLayout={getItemLayout}
          // Every mounted row changes each second, so only one screen of rows is kept on either side.
          windowSize={3}
        />
      </Card>
      {ownEntry ? (
        <LeaderboardRow
          {...ownEntry}
          label="You"
          avatarName={ownEntry.label}
          detail={describeGap(entries, ownEntry)}
          isPinned
        />
      ) : null}
    </View>
  );
});

const styles = StyleSheet.create({
  page: { flex: 1, gap: LAYOUT.cardGap },
  list: { flex: 1, padding: 0, overflow: 'hidden' },
  rows: { padding: SPACING.xs },
});
