import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Defs, LinearGradient, Path, Stop } from 'react-native-svg';

import { useTheme } from '../../context/ThemeContext';
import { useLive } from '../../hooks/useLive';
import { buildPowerTrace } from '../../utils/powerTrace';
import { computeAverage } from '../../utils/rideTotals';
import { MetricValue } from '../MetricValue';
import { MetricTile } from './MetricTile';

const TRACE_BOX = { width: 360, height: 60, topInset: 3 };

const PowerTrace = memo(function PowerTrace({ isCompact }) {
  const { colors } = useTheme();
  const recentPower = useLive((state) => state.totals?.recentPower);
  const paths = buildPowerTrace(recentPower ?? [], TRACE_BOX);
  if (!paths) return null;
  return (
    <View aria-hidden style={[styles.trace, isCompact && styles.compactTrace]}>
      <Svg
        width="100%"
        height="100%"
        viewBox={`0 0 ${TRACE_BOX.width} ${TRACE_BOX.height}`}
        preserveAspectRatio="none"
      >
        <Defs>
          <LinearGradient id="livePowerFill" x1="0" y1="0" x2="0" y2="1">
            <Stop offset="0" stopColor={colors.accent} stopOpacity={0.4} />
            <Stop offset="1" stopColor={colors.accent} stopOpacity={0.02} />
          </LinearGradient>
        </Defs>
        <Path d={paths.area} fill="url(#livePowerFill)" />
        <Path
          d={paths.line}
          fill="none"
          stroke={colors.accent}
          strokeWidth={2}
          strokeLinejoin="round"
          vectorEffect="non-scaling-stroke"
        />
      </Svg>
    </View>
  );
});

function describeTotals({ totals }) {
  if (!totals || totals.maxPowerW === null) return undefined;
  return `avg ${computeAverage(totals.power)} · max ${totals.maxPowerW}`;
}

export function PowerTile({ isCompact, style }) {
  const powerW = useLive((state) => state.sample?.powerW ?? null);
  const totalsText = useLive(describeTotals);
  return (
    <MetricTile
      label="Power"
      value={powerW}
      unit="W"
      note={totalsText}
      backdrop={<PowerTrace isCompact={isCompact} />}
      isCompact={isCompact}
      style={[styles.tile, style]}
    >
      <MetricValue value={powerW} unit="W" variant={isCompact ? 'display' : 'hero'} />
    </MetricTile>
  );
}

const styles = StyleSheet.create({
  tile: { justifyContent: 'flex-start' },
  trace: { position: 'absolute', left: 0, right: 0, bottom: 0, top: 118 },
  compactTrace: { top: 78 },
});
