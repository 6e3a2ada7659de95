import { Children, useEffect } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { clamp, useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { LAYOUT } from '../../constants/theme';

const ACTIVATION_DISTANCE = 16;
// A swipe is judged by where its velocity would carry it in this time, so a short flick also turns the page.
const PROJECTION_SECONDS = 0.2;

/** Shows one of `children` at a time, side by side, and turns the page on a horizontal swipe. */
export function Pager({ pageIndex, onPageChange, children }) {
  const { width } = useWindowDimensions();
  const pages = Children.toArray(children);
  const lastIndex = pages.length - 1;
  const position = useSharedValue(pageIndex);

  useEffect(() => {
    position.set(withTiming(pageIndex));
  }, [pageIndex, position]);

  const pan = Gesture.Pan()
    .withTestId('pager')
    .activeOffsetX([-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE])
    .failOffsetY([-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE])
    .onUpdate(({ translationX }) => {
      position.set(clamp(pageIndex - translationX / width, 0, lastIndex));
    })
    .onEnd(({ translationX, velocityX }) => {
      const projectedPosition = pageIndex - (translationX + velocityX * PROJECTION_SECONDS) / width;
      const nextIndex = clamp(Math.round(projectedPosition), 0, lastIndex);
      position.set(withTiming(nextIndex));
      scheduleOnRN(onPageChange, nextIndex);
    });
  const trackStyle = useAnimatedStyle(() => ({ transform: [{ translateX: -position.get() * width }] }));

  return (
    <GestureDetector gesture={pan}>
      <View collapsable={false} style={styles.viewport}>
        <Animated.View style={[styles.track, { width: width * pages.length }, trackStyle]}>
          {pages.map((page, index) => (
            <View key={page.key} aria-hidden={index !== pageIndex} style={[styles.page, { width }]}>
              {page}
            </View>
          ))}
        </Animated.View>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  viewport: { flex: 1, overflow: 'hidden' },
  track: { flex: 1, flexDirection: 'row' },
  page: { paddingHorizontal: LAYOUT.screenPadding },
});
