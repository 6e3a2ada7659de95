import { Pressable } from 'react-native';
import Animated, {
  interpolate,
  useAnimatedStyle,
  useReducedMotion,
  useSharedValue,
  withSpring,
} from 'react-native-reanimated';

const AnimatedPressable = Animated.createAnimatedComponent(Pressable);
const PRESS_SPRING = { mass: 0.5, stiffness: 500, damping: 26 };
const PRESSED_OPACITY = 0.78;

/** The base of every tappable element. With reduced motion a press dims it without scaling. */
export function PressableScale({ role = 'button', pressedScale = 0.98, disabled, style, ...pressableProps }) {
  const pressProgress = useSharedValue(0);
  const targetScale = useReducedMotion() ? 1 : pressedScale;
  const pressStyle = useAnimatedStyle(() => ({
    opacity: interpolate(pressProgress.get(), [0, 1], [1, PRESSED_OPACITY], 'clamp'),
    transform: [{ scale: interpolate(pressProgress.get(), [0, 1], [1, targetScale]) }],
  }));

  return (
    <AnimatedPressable
      {...pressableProps}
      role={role}
      disabled={disabled}
      onPressIn={() => pressProgress.set(withSpring(1, PRESS_SPRING))}
      onPressOut={() => pressProgress.set(withSpring(0, PRESS_SPRING))}
      style={[style, pressStyle]}
    />
  );
}
