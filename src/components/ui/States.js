import { useEffect } from 'react';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';
import { getUserMessage } from '../../lib/errors';
import { createThemedStyles } from '../../theme/ThemeProvider';
import { radii, spacing } from '../../theme/tokens';
import { Button } from './Button';
import { Cat } from './Cat';
import { Column } from './Layout';
import { Notice } from './Notice';
import { Text } from './Text';

/** Placeholder blocks, one per number in `heights`. */
export function Skeleton({ heights }) {
  const styles = useStyles();
  const opacity = useSharedValue(1);
  useEffect(() => {
    opacity.set(withRepeat(withTiming(0.5, { duration: 700 }), -1, true));
  }, [opacity]);
  const pulseStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));
  return (
    <Column gap="md" accessible role="progressbar" aria-label="Loading">
      {heights.map((height, index) => (
        <Animated.View key={index} style={[styles.block, { height }, pulseStyle]} />
      ))}
    </Column>
  );
}

/** A picture, a sentence and, as `children`, an action. */
export function EmptyState({ mood = 'asleep', title, message, children }) {
  const styles = useStyles();
  return (
    <Column gap="lg" isCentered style={styles.empty}>
      <Column isCentered style={styles.halo}>
        <Cat mood={mood} size={112} />
      </Column>
      <Column gap="xs">
        <Text role="heading" variant="heading" isCentered>
          {title}
        </Text>
        <Text color="foregroundSecondary" isCentered>
          {message}
        </Text>
      </Column>
      {children}
    </Column>
  );
}

export function LoadErrorNotice({ error, onRetry }) {
  return (
    <Notice
      tone="red"
      icon="alert-circle-outline"
      title="That didn’t load"
      message={getUserMessage(error)}
    >
      <Button label="Retry" variant="outlined" isCompact onPress={onRetry} />
    </Notice>
  );
}

/** Renders `children(data)` once `query` has loaded, and otherwise its loading or error state. */
export function QueryView({ query, skeletonHeights, children }) {
  if (query.isError) return <LoadErrorNotice error={query.error} onRetry={query.refetch} />;
  return query.isPending ? <Skeleton heights={skeletonHeights} /> : children(query.data);
}

const useStyles = createThemedStyles((colors) => ({
  block: { borderRadius: radii.card, backgroundColor: colors.cardInset },
  empty: { flexGrow: 1, justifyContent: 'center', padding: spacing.lg },
  halo: {
    width: 160,
    height: 160,
    justifyContent: 'center',
    borderRadius: radii.round,
    backgroundColor: colors.cardInset,
  },
}));
