import { act, fireEventAsync, screen } from '@testing-library/react-native';
import { getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

const CHART_WIDTH = 300;

/** Gives the screen's only chart a size, so that it draws. */
export function layOutChart() {
  const layout = { width: CHART_WIDTH, height: 128 };
  return fireEventAsync(screen.getByTestId('chart-plot'), 'layout', { nativeEvent: { layout } });
}

/** Holds a finger at `fraction` of the chart's width. `fireGestureHandler` would also release it. */
export function scrubChart(fraction) {
  return act(async () => getByGestureTestId('chart-scrub').handlers.onStart({ x: fraction * CHART_WIDTH }));
}
