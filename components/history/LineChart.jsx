import { useMemo, useState } from 'react';
import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { RADIUS, SPACING } from '../../constants/theme';
import { createThemedStyles, useTheme } from '../../context/ThemeContext';
import { createValueAxis, formatAxisValue } from '../../utils/chartAxis';
import { findIndexAtFraction } from '../../utils/chartSeries';
import { AppText } from '../AppText';
import { ChartPlot, createPlotGeometry, PLOT_INSET } from './ChartPlot';

/** The width of the value labels, left of the plot. */
export const VALUE_AXIS_WIDTH = 34;
const PLOT_HEIGHT = 112;
const LABEL_WIDTH = 72;
// One line of the axis text at the largest font scale.
const LABEL_HEIGHT = 20;
const MARKER_SIZE = 13;
const DRAG_THRESHOLD = 8;
const HOLD_DURATION_MS = 200;

/** A sideways drag scrubs at once and a hold scrubs in place; a vertical drag is left to the scroll view. */
function createScrubGesture({ onMove, onEnd }) {
  const createPan = () =>
    Gesture.Pan()
      .runOnJS(true)
      .onStart((event) => onMove(event.x))
      .onUpdate((event) => onMove(event.x))
      .onEnd(() => onEnd());
  const thresholds = [-DRAG_THRESHOLD, DRAG_THRESHOLD];
  return Gesture.Race(
    createPan().activeOffsetX(thresholds).failOffsetY(thresholds).withTestId('chart-scrub'),
    createPan().activateAfterLongPress(HOLD_DURATION_MS),
  );
}

function AxisLabel(textProps) {
  return <AppText variant="micro" weight="regular" color="textSecondary" compact {...textProps} />;
}

function getLabelPosition(fraction, { getX }) {
  if (fraction === 0) return { left: getX(0) };
  if (fraction > 0.9) return { left: getX(1) - LABEL_WIDTH, textAlign: 'right' };
  return { left: getX(fraction) - LABEL_WIDTH / 2, textAlign: 'center' };
}

/**
 * A chart of at least two evenly spaced `values`, in which null is a gap; it belongs directly inside a Card.
 * `onSelect` receives the index under the finger, and null on release. `restingIndex` is marked meanwhile.
 * `labels` are `{ fraction, label }`, `summary` is the text alternative, and `color` is a token name.
 * `referenceValues`, and the last segment with `hasProvisionalEnd`, are dotted.
 */
export function LineChart({
  values,
  referenceValues,
  labels,
  summary,
  selectedIndex,
  restingIndex = null,
  onSelect,
  color = 'accent',
  startsAtZero = true,
  hasProvisionalEnd = false,
}) {
  const styles = useStyles();
  const { colors } = useTheme();
  const [width, setWidth] = useState(0);
  const geometry = useMemo(() => {
    const axis = createValueAxis(values.concat(referenceValues ?? []), { startsAtZero });
    return createPlotGeometry({ width, height: PLOT_HEIGHT, axis, valueCount: values.length });
  }, [values, referenceValues, startsAtZero, width]);
  const gesture = useMemo(
    () =>
      createScrubGesture({
        onMove: (x) =>
          onSelect(findIndexAtFraction(values, (x - PLOT_INSET) / geometry.plotWidth, geometry.columnCount)),
        onEnd: () => onSelect(null),
      }),
    [geometry, onSelect, values],
  );

  const markedIndex = selectedIndex ?? restingIndex;
  const markedValue = values[markedIndex] ?? null;
  const markerX = geometry.getX(markedIndex / (values.length - 1));

  return (
    <View accessible role="img" aria-label={summary} style={styles.chart}>
      {geometry.axis.ticks.map((tick) => (
        <View key={tick} style={[styles.valueLabel, { top: geometry.getY(tick) - LABEL_HEIGHT / 2 }]}>
          <AxisLabel>{formatAxisValue(tick)}</AxisLabel>
        </View>
      ))}
      <GestureDetector gesture={gesture}>
        <View
          testID="chart-plot"
          collapsable={false}
          style={styles.plot}
          onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
        >
          {geometry.plotWidth > 0 ? (
            <View style={styles.layers}>
              <ChartPlot
                values={values}
                referenceValues={referenceValues}
                hasProvisionalEnd={hasProvisionalEnd}
                color={colors[color]}
                geometry={geometry}
              />
              {selectedIndex === null ? null : <View style={[styles.cursor, { left: markerX }]} />}
              {markedValue === null ? null : (
                <View
                  style={[
                    styles.marker,
                    { left: markerX, top: geometry.getY(markedValue), backgroundColor: colors[color] },
                  ]}
                />
              )}
              {labels.map(({ fraction, label }) => (
                <AxisLabel key={fraction} style={[styles.timeLabel, getLabelPosition(fraction, geometry)]}>
                  {label}
                </AxisLabel>
              ))}
            </View>
          ) : null}
        </View>
      </GestureDetector>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  chart: { marginRight: -SPACING.xs },
  plot: { height: PLOT_HEIGHT + SPACING.lg, marginLeft: VALUE_AXIS_WIDTH - PLOT_INSET },
  layers: { flex: 1, pointerEvents: 'none' },
  valueLabel: { position: 'absolute', height: LABEL_HEIGHT, justifyContent: 'center' },
  timeLabel: { position: 'absolute', top: PLOT_HEIGHT, width: LABEL_WIDTH },
  cursor: {
    position: 'absolute',
    top: 0,
    height: PLOT_HEIGHT - PLOT_INSET,
    width: 1,
    backgroundColor: colors.muted,
  },
  marker: {
    position: 'absolute',
    width: MARKER_SIZE,
    height: MARKER_SIZE,
    marginLeft: -MARKER_SIZE / 2,
    marginTop: -MARKER_SIZE / 2,
    borderRadius: RADIUS.pill,
    borderWidth: 2,
    borderColor: colors.switchThumb,
  },
}));
