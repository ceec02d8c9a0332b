import { useEffect } from 'react';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withDelay,
  withTiming,
} from 'react-native-reanimated';

const STAGGER_MS = 60;
const RISE_DISTANCE = 12;

/** Fades `children` in on mount; siblings with a higher `index` follow later. */
export function Reveal({ index = 0, style, children }) {
  const visibility = useSharedValue(0);
  useEffect(() => {
    visibility.set(withDelay(index * STAGGER_MS, withTiming(1, { duration: 240 })));
  }, [index, visibility]);
  const revealStyle = useAnimatedStyle(() => ({
    opacity: visibility.get(),
    transform: [{ translateY: (1 - visibility.get()) * RISE_DISTANCE }],
  }));
  return <Animated.View style={[style, revealStyle]}>{children}</Animated.View>;
}
