import { useNavigation } from '@react-navigation/native';
import { LinearGradient } from 'expo-linear-gradient';
import { StyleSheet, View } from 'react-native';

import { applyOpacity, LAYOUT, SPACING } from '../../constants/theme';
import { useTheme } from '../../context/ThemeContext';
import { useLive } from '../../hooks/useLive';
import { useMember } from '../../hooks/useMember';
import { useStrap, useStrapHeartRate } from '../../hooks/useStrap';
import { getZoneIndex } from '../../utils/heartRateZones';
import { describeStrap } from '../../utils/strap';
import { Icon } from '../Icon';
import { MetricValue } from '../MetricValue';
import { PressableScale } from '../PressableScale';
import { GaugeFooter } from './GaugeFooter';
import { MetricTile } from './MetricTile';
import { ZoneMeter } from './ZoneMeter';

const ICON_COLORS_BY_STATUS = { connected: 'accent', signalLost: 'warning' };

function describeReading({ hr, zoneIndex, member, strap }) {
  if (hr === null && strap.status === 'connected') return 'No reading';
  if (hr === null) return strap.pairedSensor ? describeStrap(strap) : 'No strap paired';
  if (zoneIndex === null) return 'No zones yet';
  const maxHr = member.maxHr ?? member.estimatedMaxHr;
  return `Zone ${zoneIndex + 1} · ${Math.round((hr / maxHr) * 100)}% of max`;
}

function ZoneGlow({ color }) {
  return (
    <LinearGradient
      colors={[applyOpacity(color, 0), applyOpacity(color, 0.16)]}
      style={StyleSheet.absoluteFill}
    />
  );
}

/** The strap's reading wins over the studio's, and stays live while the studio's feed is stale. */
export function HeartRateTile({ isCompact }) {
  const navigation = useNavigation();
  const { zoneColors } = useTheme();
  const member = useMember();
  const strap = useStrap();
  const strapHr = useStrapHeartRate();
  const hr = useLive((state) => strapHr ?? state.sample?.hr ?? null);
  const zoneIndex = getZoneIndex(hr, member.zoneThresholds);
  const caption = describeReading({ hr, zoneIndex, member, strap });

  return (
    <View style={styles.container}>
      <MetricTile
        label="Heart rate"
        value={hr}
        unit="bpm"
        spokenDetail={caption}
        backdrop={zoneIndex === null ? null : <ZoneGlow color={zoneColors[zoneIndex]} />}
        isCompact={isCompact}
      >
        <MetricValue
          value={hr}
          unit="bpm"
          variant={isCompact ? 'largeTitle' : 'display'}
          valueStyle={zoneIndex === null ? undefined : { color: zoneColors[zoneIndex] }}
        />
        <GaugeFooter caption={caption}>
          <ZoneMeter zoneIndex={zoneIndex} />
        </GaugeFooter>
      </MetricTile>
      <PressableScale
        aria-label={`Heart rate strap, ${describeStrap(strap)}`}
        pressedScale={0.85}
        onPress={() => navigation.navigate('ConnectHeartRate')}
        style={[styles.strapButton, isCompact && styles.compactStrapButton]}
      >
        <Icon
          name={strap.pairedSensor ? 'bluetooth' : 'add-circle'}
          size={18}
          color={strap.pairedSensor ? (ICON_COLORS_BY_STATUS[strap.status] ?? 'textSecondary') : 'accent'}
        />
      </PressableScale>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flexGrow: 1 },
  strapButton: {
    position: 'absolute',
    top: 0,
    right: 0,
    width: LAYOUT.touchTarget,
    height: LAYOUT.touchTarget,
    alignItems: 'center',
    paddingTop: SPACING.md,
  },
  compactStrapButton: { paddingTop: SPACING.sm },
});
