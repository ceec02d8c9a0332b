import { View } from 'react-native';
import Animated, { useAnimatedStyle, withSpring } from 'react-native-reanimated';
import { createThemedStyles } from '../../theme/ThemeProvider';
import { radii } from '../../theme/tokens';
import { ListRow } from './List';
import { PRESS_SPRING } from './Touchable';

const THUMB_TRAVEL = 20;

/** The whole row is the switch, because the platform's own is smaller than a 48 pt target. */
export function SwitchRow({ value, onChange, icon, tone, title, detail }) {
  const styles = useStyles();
  const thumbPosition = useAnimatedStyle(() => ({
    transform: [{ translateX: withSpring(value ? THUMB_TRAVEL : 0, PRESS_SPRING) }],
  }));
  const track = (
    <View style={[styles.track, value && styles.trackOn]}>
      <Animated.View style={[styles.thumb, value && styles.thumbOn, thumbPosition]} />
    </View>
  );
  return (
    <ListRow
      role="switch"
      aria-checked={value}
      onPress={() => onChange(!value)}
      trailing={track}
      icon={icon}
      tone={tone}
      title={title}
      detail={detail}
    />
  );
}

const useStyles = createThemedStyles((colors) => ({
  track: {
    width: 52,
    padding: 3,
    borderRadius: radii.round,
    borderWidth: 1,
    borderColor: colors.outlineStrong,
    backgroundColor: colors.cardInset,
  },
  trackOn: { borderColor: colors.primary, backgroundColor: colors.primary },
  thumb: {
    width: 24,
    height: 24,
    borderRadius: radii.round,
    backgroundColor: colors.foregroundTertiary,
  },
  thumbOn: { backgroundColor: colors.card },
}));
