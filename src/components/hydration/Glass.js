import { View } from 'react-native';
import Animated, { useAnimatedStyle, withSpring } from 'react-native-reanimated';
import { Circle, G, Path, Svg } from 'react-native-svg';
import { clampNumber } from '../../domain/numbers';
import { formatRatio } from '../../lib/text';
import { createThemedStyles } from '../../theme/ThemeProvider';

const WIDTH = 96;
const HEIGHT = 140;
const WAVE_HEIGHT = 12;
const WATER_COLOR = '#4DA3F0';

/** `ratio` (0-1) sets the water level. */
export function Glass({ ratio }) {
  const styles = useStyles();
  const surfaceY =
    (1 - clampNumber(ratio, 0, 1)) * (HEIGHT - WAVE_HEIGHT) + (ratio > 0 ? 0 : WAVE_HEIGHT);
  const level = useAnimatedStyle(() => ({ transform: [{ translateY: withSpring(surfaceY) }] }));
  return (
    <View
      accessible
      role="img"
      aria-label={`A glass, ${formatRatio(Math.min(1, ratio))} full`}
      style={styles.glass}
    >
      <Animated.View style={level}>
        <Svg width={WIDTH} height={HEIGHT}>
          <Path d={`M0 6q24 10 48 0t48 0V${HEIGHT}H0z`} fill={WATER_COLOR} fillOpacity={0.4} />
          <Path d={`M0 9q24-10 48 0t48 0V${HEIGHT}H0z`} fill={WATER_COLOR} />
          <G fill="#FFFFFF" fillOpacity={0.45}>
            <Circle cx={62} cy={34} r={4} />
            <Circle cx={44} cy={60} r={3} />
            <Circle cx={68} cy={86} r={5} />
          </G>
        </Svg>
      </Animated.View>
      <View style={styles.highlight} />
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  glass: {
    width: WIDTH,
    height: HEIGHT,
    overflow: 'hidden',
    borderWidth: 3,
    borderColor: colors.water,
    borderRadius: 8,
    borderBottomLeftRadius: 30,
    borderBottomRightRadius: 30,
    backgroundColor: colors.card,
  },
  highlight: {
    position: 'absolute',
    left: 10,
    top: 16,
    width: 6,
    height: 84,
    borderRadius: 3,
    backgroundColor: '#FFFFFF55',
  },
}));
