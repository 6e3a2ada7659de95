import { StyleSheet, View } from 'react-native';
import { RADIUS, SPACING } from '../../constants/theme';
import { useTheme } from '../../context/ThemeContext';
import { formatDuration } from '../../utils/format';
import { formatZoneRange, ZONE_NAMES } from '../../utils/heartRateZones';
import { hasZoneTime } from '../../utils/resultText';
import { AppText } from '../AppText';
import { Button } from '../Button';
import { Card } from '../Card';
import { SectionHeader } from '../SectionHeader';
import { ZoneBar } from '../ZoneBar';

function ZoneColumn({ zoneIndex, seconds, zoneThresholds }) {
  const { zoneColors } = useTheme();
  const duration = formatDuration(seconds).replace(/^0/, '');
  return (
    <View accessible aria-label={`Zone ${zoneIndex + 1}, ${ZONE_NAMES[zoneIndex]}: ${duration}`}>
      <View style={styles.zoneName}>
        <View style={[styles.dot, { backgroundColor: zoneColors[zoneIndex] }]} />
        <AppText variant="caption" color="textSecondary" compact>
          Z{zoneIndex + 1}
        </AppText>
      </View>
      <AppText weight="bold" tabular compact>
        {duration}
      </AppText>
      <AppText variant="micro" weight="regular" color="textSecondary" compact>
        {zoneThresholds ? formatZoneRange(zoneIndex, zoneThresholds) : ZONE_NAMES[zoneIndex]}
      </AppText>
    </View>
  );
}

// A ride keeps the max HR of its day, so a profile change applies only to later rides.
function getMissingZonesNote(result, member) {
  if (!member.zoneThresholds) {
    return {
      message: 'Add your birth year or max heart rate to see time in each zone from your next ride.',
      action: { label: 'Add birth year or max HR', routeName: 'EditProfile' },
    };
  }
  if (result.avgHr === null) {
    return {
      message: 'No heart rate was recorded on this ride. Wear a strap to see your time in each zone.',
      action: { label: 'Set up a strap', routeName: 'ConnectHeartRate' },
    };
  }
  return { message: 'This ride was recorded before you had heart rate zones. Your later rides have them.' };
}

export function ZoneCard({ result, member, onNavigate }) {
  const { zoneSeconds, zoneThresholds } = result;
  if (!hasZoneTime(result)) {
    const { message, action } = getMissingZonesNote(result, member);
    return (
      <Card style={styles.card}>
        <SectionHeader title="Heart rate zones" />
        <AppText variant="callout" color="textSecondary">
          {message}
        </AppText>
        {action ? (
          <Button
            variant="secondary"
            size="medium"
            label={action.label}
            onPress={() => onNavigate(action.routeName)}
          />
        ) : null}
      </Card>
    );
  }

  const hardMinutes = Math.round((zoneSeconds[3] + zoneSeconds[4]) / 60);
  return (
    <Card style={styles.card}>
      <SectionHeader title="Heart rate zones" detail={`${hardMinutes} min in zones 4–5`} />
      <ZoneBar zoneSeconds={zoneSeconds} height={16} />
      <View style={styles.zones}>
        {zoneSeconds.map((seconds, zoneIndex) => (
          <ZoneColumn
            key={zoneIndex}
            zoneIndex={zoneIndex}
            seconds={seconds}
            zoneThresholds={zoneThresholds}
          />
        ))}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.md },
  zones: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between', gap: SPACING.xs },
  zoneName: { flexDirection: 'row', alignItems: 'center', gap: 6, marginBottom: SPACING.xxs },
  dot: { width: 7, height: 7, borderRadius: RADIUS.pill },
});
