import { StyleSheet, View } from 'react-native';

import { SPACING } from '../../constants/theme';
import { useMember } from '../../hooks/useMember';
import { useStrapHeartRate } from '../../hooks/useStrap';
import { getZoneIndex, ZONE_NAMES } from '../../utils/heartRateZones';
import { AppText } from '../AppText';
import { Banner } from '../Banner';
import { Card } from '../Card';
import { Chip } from '../Chip';
import { Icon } from '../Icon';
import { MetricValue } from '../MetricValue';
import { ZoneMeter } from './ZoneMeter';

const LOW_BATTERY_LEVEL = 15;

const STATUS_DISPLAYS = {
  connected: {
    label: 'Connected',
    tone: 'success',
    hint: 'No reading. Wet the contacts and tighten the strap.',
  },
  connecting: { label: 'Connecting', tone: 'accent', hint: 'Put your strap on to wake it.' },
  signalLost: {
    label: 'Signal lost',
    tone: 'warning',
    hint: "Put your strap on and keep your phone close. We'll keep trying.",
  },
};

function describeZone(zoneIndex) {
  return zoneIndex === null ? 'Ready for class' : `Zone ${zoneIndex + 1} · ${ZONE_NAMES[zoneIndex]}`;
}

export function PairedStrapCard({ strap: { status, pairedSensor, batteryLevel } }) {
  const hr = useStrapHeartRate();
  const zoneThresholds = useMember().zoneThresholds;
  const zoneIndex = getZoneIndex(hr, zoneThresholds);
  const { label, tone, hint } = STATUS_DISPLAYS[status];
  const hasBatteryLevel = status === 'connected' && batteryLevel !== null;
  const isBatteryLow = hasBatteryLevel && batteryLevel <= LOW_BATTERY_LEVEL;

  return (
    <>
      <Card style={styles.card}>
        <View style={styles.row}>
          <AppText variant="headline" numberOfLines={2} style={styles.stretched}>
            {pairedSensor.name}
          </AppText>
          <Chip label={label} tone={tone} size="small" />
        </View>
        <View style={styles.reading}>
          <Icon name="heart" size={32} color={hr === null ? 'muted' : 'danger'} />
          <MetricValue value={hr} unit="bpm" variant="hero" />
        </View>
        {zoneThresholds ? <ZoneMeter zoneIndex={zoneIndex} /> : null}
        <View style={styles.row}>
          <AppText variant="callout" color="textSecondary" style={styles.stretched}>
            {hr === null ? hint : describeZone(zoneIndex)}
          </AppText>
          {hasBatteryLevel ? (
            <AppText variant="callout" color={isBatteryLow ? 'warning' : 'textSecondary'} tabular>
              Battery {batteryLevel}%
            </AppText>
          ) : null}
        </View>
      </Card>
      {isBatteryLow ? (
        <Banner
          tone="warning"
          icon="battery-dead"
          title="Strap battery is low"
          message="Change or charge it before your next class."
        />
      ) : null}
    </>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.md },
  row: { flexDirection: 'row', alignItems: 'flex-start', gap: SPACING.md },
  stretched: { flex: 1 },
  reading: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.md,
    paddingVertical: SPACING.lg,
  },
});
