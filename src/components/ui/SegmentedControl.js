import { View } from 'react-native';
import Animated, { useAnimatedStyle, useDerivedValue, withSpring } from 'react-native-reanimated';
import { createThemedStyles } from '../../theme/ThemeProvider';
import { radii, sizes } from '../../theme/tokens';
import { Field } from './Field';
import { Text } from './Text';
import { PRESS_SPRING, Touchable } from './Touchable';

/** Picks one of `options` (`{ value, label }[]`) with a sliding thumb. */
export function SegmentedControl({ options, value, onChange, ...fieldProps }) {
  const styles = useStyles();
  const selectedIndex = options.findIndex((option) => option.value === value);
  const segmentPercent = 100 / options.length;
  const position = useDerivedValue(() =>
    withSpring(selectedIndex, { ...PRESS_SPRING, overshootClamping: true }),
  );
  const thumbStyle = useAnimatedStyle(() => ({
    left: `${position.get() * segmentPercent}%`,
    width: `${segmentPercent}%`,
  }));

  return (
    <Field {...fieldProps}>
      <View style={styles.track}>
        <View role="radiogroup" aria-label={fieldProps.label} style={styles.segments}>
          <Animated.View style={[styles.thumb, thumbStyle]} />
          {options.map((option, index) => (
            <Touchable
              key={option.label}
              role="radio"
              aria-checked={index === selectedIndex}
              onPress={() => onChange(option.value)}
              style={styles.segment}
            >
              <Text
                variant="label"
                color={index === selectedIndex ? 'foreground' : 'foregroundSecondary'}
                isCentered
                maxFontSizeMultiplier={1.25}
              >
                {option.label}
              </Text>
            </Touchable>
          ))}
        </View>
      </View>
    </Field>
  );
}

const useStyles = createThemedStyles((colors) => ({
  track: { padding: 2, borderRadius: radii.round, backgroundColor: colors.cardInset },
  segments: { flexDirection: 'row' },
  thumb: {
    position: 'absolute',
    top: 1,
    bottom: 1,
    borderRadius: radii.round,
    borderWidth: 1,
    borderColor: colors.outlineStrong,
    backgroundColor: colors.card,
  },
  segment: {
    flex: 1,
    minHeight: sizes.target,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: 2,
  },
}));
