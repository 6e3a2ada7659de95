import { memo, useId } from 'react';
import { StyleSheet, View } from 'react-native';
import { LineGraph } from 'react-native-graph';
import Svg, { Circle, Defs, Line, LinearGradient, Polygon, Polyline, Rect, Stop } from 'react-native-svg';
import { useTheme } from '../../context/ThemeContext';
import { fillGaps, findIsolatedIndexes, findRuns, resampleSeries } from '../../utils/chartSeries';

const LINE_THICKNESS = 2.5;
// LineGraph visits every second pixel and drops a point that lies elsewhere.
const DENSE_COLUMN_WIDTH = 2;
// It also rounds heights to whole pixels, which ripples a shallow curve unless its points are further apart.
const SPARSE_COLUMN_WIDTH = 6;
const MAX_SPARSE_VALUE_COUNT = 12;
/** The margin around the plot, which keeps a marker at its edge whole. */
export const PLOT_INSET = 8;

/** Maps a series onto a view of `width` by `height`. `getX` takes a fraction of the plot's width. */
export function createPlotGeometry({ width, height, axis, valueCount }) {
  const columnWidth = valueCount > MAX_SPARSE_VALUE_COUNT ? DENSE_COLUMN_WIDTH : SPARSE_COLUMN_WIDTH;
  const columnCount = Math.floor((width - 2 * PLOT_INSET) / columnWidth) + 1;
  const plotWidth = (columnCount - 1) * columnWidth;
  const plotHeight = height - 2 * PLOT_INSET;
  return {
    width,
    height,
    axis,
    columnCount,
    columnWidth,
    plotWidth,
    plotHeight,
    getX: (fraction) => PLOT_INSET + fraction * plotWidth,
    getY: (value) => PLOT_INSET + plotHeight * (1 - (value - axis.min) / (axis.max - axis.min)),
  };
}

/**
 * The static LineGraph is used because the animated one runs an endless pulse animation on the UI thread while
 * mounted. Its spline passes beside sparse points, so it gets a point per column. Each date is the centre of a
 * pixel, in half pixels, which the library's rounding down cannot move.
 */
function GraphLine({ columns, geometry: { axis, columnWidth, plotWidth, plotHeight }, color }) {
  const drawingWidth = plotWidth + 1;
  const points = fillGaps(columns).map((value, column) => ({
    value,
    date: new Date(2 * column * columnWidth + 1),
  }));
  return (
    <LineGraph
      animated={false}
      points={points}
      range={{ x: { min: new Date(0), max: new Date(2 * drawingWidth) }, y: axis }}
      color={color}
      lineThickness={LINE_THICKNESS}
      style={[
        styles.graph,
        { width: drawingWidth + 2 * LINE_THICKNESS, height: plotHeight + 2 * LINE_THICKNESS },
      ]}
    />
  );
}

/** The line, its fill and the grid. LineGraph cannot lift its pen, so gaps are covered in the card's colour. */
export const ChartPlot = memo(function ChartPlot({
  values,
  referenceValues,
  hasProvisionalEnd,
  color,
  geometry,
}) {
  const { colors } = useTheme();
  const gradientId = useId();
  const { axis, columnCount, getX, getY, width, height } = geometry;
  const lastColumn = columnCount - 1;
  const columns = resampleSeries(values, columnCount);
  const provisionalStart = Math.round((lastColumn * (values.length - 2)) / (values.length - 1));
  const solidColumns = columns.map((value, column) =>
    hasProvisionalEnd && column > provisionalStart ? null : value,
  );

  const getColumnX = (column) => getX(column / lastColumn);
  const formatPoints = (series, start, end) =>
    series
      .slice(start, end + 1)
      .map((value, offset) => `${getColumnX(start + offset)},${getY(value)}`)
      .join(' ');
  const dashProps = { fill: 'none', strokeWidth: 2, strokeDasharray: '2 5', strokeLinecap: 'round' };

  return (
    <View style={StyleSheet.absoluteFill}>
      <GraphLine columns={columns} geometry={geometry} color={color} />
      <Svg width={width} height={height} style={styles.overlay}>
        <Defs>
          <LinearGradient id={gradientId} x1={0} y1={0} x2={0} y2={height} gradientUnits="userSpaceOnUse">
            <Stop offset={0} stopColor={color} stopOpacity={0.4} />
            <Stop offset={0.95} stopColor={color} stopOpacity={0} />
          </LinearGradient>
        </Defs>
        {findRuns(solidColumns, (value) => value === null).map(({ start, end }) => {
          const left = start === 0 ? 0 : getColumnX(start - 1);
          const right = end === lastColumn ? width : getColumnX(end + 1);
          return <Rect key={start} x={left} width={right - left} height={height} fill={colors.surface} />;
        })}
        {axis.ticks.map((tick) => (
          <Line
            key={tick}
            x1={getX(0)}
            x2={getX(1)}
            y1={getY(tick)}
            y2={getY(tick)}
            stroke={colors.muted}
            strokeOpacity={0.18}
          />
        ))}
        {findRuns(columns, (value) => value !== null).map(({ start, end }) => (
          <Polygon
            key={start}
            points={`${getColumnX(start)},${getY(axis.min)} ${formatPoints(columns, start, end)} ${getColumnX(end)},${getY(axis.min)}`}
            fill={`url(#${gradientId})`}
          />
        ))}
        {referenceValues ? (
          <Polyline
            {...dashProps}
            points={formatPoints(resampleSeries(referenceValues, columnCount), 0, lastColumn)}
            stroke={colors.gold}
          />
        ) : null}
        {hasProvisionalEnd ? (
          <Polyline
            {...dashProps}
            points={formatPoints(columns, provisionalStart, lastColumn)}
            stroke={color}
          />
        ) : null}
        {values.length <= columnCount
          ? findIsolatedIndexes(values).map((index) => (
              <Circle
                key={index}
                cx={getX(index / (values.length - 1))}
                cy={getY(values[index])}
                r={3}
                fill={color}
              />
            ))
          : null}
      </Svg>
    </View>
  );
});

const styles = StyleSheet.create({
  // LineGraph pads its drawing by the line's thickness.
  graph: { position: 'absolute', left: PLOT_INSET - LINE_THICKNESS, top: PLOT_INSET - LINE_THICKNESS },
  overlay: { position: 'absolute' },
});
