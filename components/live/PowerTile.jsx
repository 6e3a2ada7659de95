import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Defs, LinearGradient, Path, Stop } from 'react-native-svg';

import { LAYOUT, SPACING } from '../../constants/theme';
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
  return (
    <View aria-hidden style={[styles.trace, isCompact && styles.compactTrace]}>
      {paths ? (
        <Svg
          style={StyleSheet.absoluteFill}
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
      ) : null}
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
      isCompact={isCompact}
      style={[styles.tile, style]}
    >
      <MetricValue value={powerW} unit="W" variant="hero" />
      <PowerTrace isCompact={isCompact} />
    </MetricTile>
  );
}

const styles = StyleSheet.create({
  tile: { paddingBottom: 0 },
  // The trace takes the tile's spare height and runs to its edges.
  trace: { flexGrow: 1, minHeight: SPACING.lg, marginHorizontal: -LAYOUT.cardPadding },
  compactTrace: { marginTop: -SPACING.sm, marginHorizontal: -SPACING.md },
});
