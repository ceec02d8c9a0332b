import { Pressable, StyleSheet } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withSpring } from 'react-native-reanimated';
import { useServices } from '../../hooks/useRuntime';

const AnimatedPressable = Animated.createAnimatedComponent(Pressable);

export const PRESS_SPRING = { mass: 0.6, stiffness: 420, damping: 24 };

/** The one press primitive: a spring, a haptic and a role. `pressDepth` is the scale lost. */
export function Touchable({
  onPress,
  haptic = 'light',
  pressDepth = 0.04,
  disabled,
  style,
  ...props
}) {
  const { haptics } = useServices();
  const pressAmount = useSharedValue(0);
  const pressStyle = useAnimatedStyle(() => ({
    transform: [{ scale: 1 - pressAmount.get() * pressDepth }],
  }));

  return (
    <AnimatedPressable
      role="button"
      disabled={disabled}
      onPressIn={() => pressAmount.set(withSpring(1, PRESS_SPRING))}
      onPressOut={() => pressAmount.set(withSpring(0, PRESS_SPRING))}
      onPress={() => {
        haptics.playEffect(haptic);
        onPress();
      }}
      style={[style, disabled && styles.disabled, pressStyle]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({ disabled: { opacity: 0.4 } });
