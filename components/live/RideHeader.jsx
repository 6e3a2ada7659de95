import { View } from 'react-native';

import { RADIUS, SPACING } from '../../constants/theme';
import { createThemedStyles } from '../../context/ThemeContext';
import { useElapsedSeconds, useLive } from '../../hooks/useLive';
import { selectOwnEntry } from '../../stores/liveStore';
import { formatDuration } from '../../utils/format';
import { AppText } from '../AppText';
import { MetricValue } from '../MetricValue';
import { ProgressBar } from '../ProgressBar';

function ElapsedTime({ durationSeconds, style }) {
  const elapsedText = formatDuration(useElapsedSeconds());
  const durationText = `of ${formatDuration(durationSeconds)}`;
  return (
    <View accessible role="timer" aria-label={`Elapsed: ${elapsedText} ${durationText}`} style={style}>
      <MetricValue value={elapsedText} unit={durationText} variant="largeTitle" />
    </View>
  );
}

function ClassProgress({ durationSeconds }) {
  return <ProgressBar progress={useElapsedSeconds() / durationSeconds} />;
}

function Rank() {
  // While the socket is open, the rank stays current even without the member's own samples.
  const rank = useLive((state) =>
    state.isFeedStale && !state.isConnected ? undefined : selectOwnEntry(state)?.rank,
  );
  const riderCount = useLive((state) => state.entries.length);
  return (
    <View accessible aria-label={rank ? `Your rank: ${rank} of ${riderCount}` : 'Not ranked yet'}>
      <MetricValue value={rank} unit={rank ? `of ${riderCount}` : undefined} variant="largeTitle" />
    </View>
  );
}

export function RideHeader({ classSession }) {
  const styles = useStyles();
  const bikeNumber = useLive((state) => state.booking?.bikeNumber);
  const durationSeconds = classSession.durationMin * 60;
  const eyebrowProps = { variant: 'eyebrow', color: 'textSecondary', compact: true, numberOfLines: 1 };
  return (
    <View style={styles.header}>
      <View style={styles.row}>
        <View style={styles.title}>
          <View style={styles.liveDot} />
          <AppText role="heading" {...eyebrowProps} style={styles.shrinking}>
            {classSession.name}
          </AppText>
          {bikeNumber ? (
            <AppText {...eyebrowProps} style={styles.fixed}>
              · Bike {bikeNumber}
            </AppText>
          ) : null}
        </View>
        <AppText aria-hidden {...eyebrowProps}>
          Rank
        </AppText>
      </View>
      <View style={[styles.row, styles.figures]}>
        <ElapsedTime durationSeconds={durationSeconds} style={styles.shrinking} />
        <Rank />
      </View>
      <ClassProgress durationSeconds={durationSeconds} />
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  header: { paddingTop: SPACING.sm, paddingBottom: SPACING.xs, paddingHorizontal: SPACING.xs },
  row: { flexDirection: 'row', justifyContent: 'space-between', columnGap: SPACING.sm },
  figures: { alignItems: 'flex-end', marginBottom: SPACING.xs },
  title: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: SPACING.xs, marginRight: SPACING.lg },
  shrinking: { flexShrink: 1 },
  fixed: { flexShrink: 0 },
  liveDot: {
    width: 7,
    height: 7,
    marginRight: SPACING.xxs,
    borderRadius: RADIUS.pill,
    backgroundColor: colors.danger,
  },
}));
