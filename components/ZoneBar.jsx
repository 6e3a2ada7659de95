import { View } from 'react-native';
import Svg, { Rect } from 'react-native-svg';
import { useTheme } from '../context/ThemeContext';

const GAP_PERCENT = 0.8;
// Keeps a zone of a few seconds visible.
const MIN_WIDTH_PERCENT = 1.2;
const MAX_CORNER_RADIUS = 5;

function computeSegments(zoneSeconds) {
  const totalSeconds = zoneSeconds.reduce((sum, seconds) => sum + seconds, 0);
  const zones = zoneSeconds
    .map((seconds, zoneIndex) => ({ zoneIndex, fraction: seconds / totalSeconds }))
    .filter(({ fraction }) => fraction > 0);
  const flexiblePercent = 100 + GAP_PERCENT - zones.length * (MIN_WIDTH_PERCENT + GAP_PERCENT);
  let nextX = 0;
  return zones.map((zone) => {
    const segment = { ...zone, x: nextX, width: MIN_WIDTH_PERCENT + zone.fraction * flexiblePercent };
    nextX += segment.width + GAP_PERCENT;
    return segment;
  });
}

function describeSegments(segments) {
  if (segments.length === 0) return 'No heart rate zones recorded';
  const shares = segments.map(
    ({ zoneIndex, fraction }) => `zone ${zoneIndex + 1} ${Math.round(fraction * 100)}%`,
  );
  return `Heart rate zones: ${shares.join(', ')}`;
}

/** Time per heart-rate zone. `zoneSeconds` has five entries; all zeros draw an empty track. */
export function ZoneBar({ zoneSeconds, height = 4 }) {
  const { colors, zoneColors } = useTheme();
  const segments = computeSegments(zoneSeconds);
  const cornerRadius = Math.min(height / 2, MAX_CORNER_RADIUS);
  return (
    <View accessible role="img" aria-label={describeSegments(segments)}>
      <Svg width="100%" height={height}>
        {segments.length === 0 ? (
          <Rect width="100%" height={height} rx={cornerRadius} fill={colors.track} />
        ) : null}
        {segments.map(({ zoneIndex, x, width }) => (
          <Rect
            key={zoneIndex}
            x={`${x}%`}
            width={`${width}%`}
            height={height}
            rx={cornerRadius}
            fill={zoneColors[zoneIndex]}
          />
        ))}
      </Svg>
    </View>
  );
}
