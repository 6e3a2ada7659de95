import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { SPACING } from '../../constants/theme';
import { Button } from '../Button';
import { Card } from '../Card';
import { LeaderboardRow } from '../LeaderboardRow';

const TOP_ENTRY_COUNT = 5;

/** A finished leaderboard: the top entries and the member's own, with a button for the rest. */
export function Standings({ entries }) {
  const [isExpanded, setIsExpanded] = useState(false);
  const topEntries = entries.filter((entry, index) => index < TOP_ENTRY_COUNT || entry.isSelf);
  return (
    <Card style={styles.card}>
      {(isExpanded ? entries : topEntries).map((entry) => (
        <LeaderboardRow key={entry.entryId} {...entry} maxEnergy={entries[0].energy} />
      ))}
      {topEntries.length < entries.length ? (
        <Button
          variant="text"
          size="medium"
          label={isExpanded ? 'Show fewer riders' : 'Show more riders'}
          onPress={() => setIsExpanded(!isExpanded)}
        />
      ) : null}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: SPACING.xs },
});
