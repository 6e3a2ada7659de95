import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '../../constants/theme';
import { useIsOffline } from '../../hooks/useIsOffline';
import { useLive, useSecondsSince } from '../../hooks/useLive';
import { useStrapHeartRate } from '../../hooks/useStrap';
import { useStudioTime } from '../../hooks/useStudioTime';
import { formatDuration, formatNumber } from '../../utils/format';
import { AppText } from '../AppText';
import { Card } from '../Card';
import { IconButton } from '../IconButton';
import { ProgressBar } from '../ProgressBar';
import { Screen } from '../Screen';
import { StatRow, StatTile } from '../StatTile';
import { SetupRows } from './SetupRows';

function Countdown({ classSession: { startAt, checkInOpensAt, endAt, instructor } }) {
  const { formatTimeRange } = useStudioTime();
  const remainingSeconds = -useSecondsSince(startAt);
  const windowSeconds = (Date.parse(startAt) - Date.parse(checkInOpensAt)) / 1000;
  return (
    <View style={styles.countdown}>
      <AppText variant="eyebrow" color="textSecondary" compact>
        {remainingSeconds > 0 ? 'Starts in' : 'Starting any moment'}
      </AppText>
      <AppText
        role="timer"
        variant={remainingSeconds < 3600 ? 'hero' : 'display'}
        tabular
        fixedSize
        numberOfLines={1}
        adjustsFontSizeToFit
      >
        {formatDuration(remainingSeconds)}
      </AppText>
      <AppText color="textSecondary" align="center">
        {formatTimeRange(startAt, endAt)} with {instructor.name}
      </AppText>
      <ProgressBar progress={1 - remainingSeconds / windowSeconds} style={styles.progress} />
    </View>
  );
}

function HeartRateStat() {
  return <StatTile label="Pulse" value={useStrapHeartRate()} unit="bpm" />;
}

/** Checked in, before the studio starts the class. */
export function WaitingView({ classSession }) {
  const navigation = useNavigation();
  const isOffline = useIsOffline();
  const bikeNumber = useLive((state) => state.booking?.bikeNumber);
  const personalBest = useLive((state) => state.personalBest);
  return (
    <Screen
      title={classSession.name}
      eyebrow={`Checked in · ${classSession.room}`}
      isOffline={isOffline}
      actions={
        <IconButton
          icon="information"
          label="Class details"
          onPress={() => navigation.navigate('ClassDetail', { classId: classSession.id })}
        />
      }
    >
      <Card style={styles.card}>
        <Countdown classSession={classSession} />
        <StatRow>
          {bikeNumber ? <StatTile label="Bike" value={bikeNumber} /> : null}
          <HeartRateStat />
          <StatTile label="Your best" value={personalBest && formatNumber(personalBest.energy)} unit="kJ" />
        </StatRow>
      </Card>
      <SetupRows />
    </Screen>
  );
}

const styles = StyleSheet.create({
  card: { flexGrow: 1, gap: SPACING.lg },
  countdown: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', gap: SPACING.xs },
  progress: { width: '60%', marginTop: SPACING.md },
});
