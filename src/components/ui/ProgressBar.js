import { View } from 'react-native';
import Animated, { useAnimatedStyle, useDerivedValue, withTiming } from 'react-native-reanimated';
import { clampNumber } from '../../domain/numbers';
import { createThemedStyles, useColors } from '../../theme/ThemeProvider';
import { radii } from '../../theme/tokens';

/** `ratio` is 0-1 and `color` is a palette role. */
export function ProgressBar({ label, ratio, color = 'primary' }) {
  const styles = useStyles();
  const percent = Math.round(clampNumber(ratio, 0, 1) * 100);
  const animatedPercent = useDerivedValue(() => withTiming(percent));
  const fillWidth = useAnimatedStyle(() => ({ width: `${animatedPercent.get()}%` }));
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={styles.track}
    >
      <Animated.View style={[styles.fill, { backgroundColor: useColors()[color] }, fillWidth]} />
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  track: {
    height: 8,
    borderRadius: radii.round,
    overflow: 'hidden',
    backgroundColor: colors.outline,
  },
  fill: { height: '100%', borderRadius: radii.round },
}));
