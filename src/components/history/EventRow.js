import { StyleSheet, View } from 'react-native';
import { calculateAverageRating } from '../../domain/events';
import { calculateGreenRatio } from '../../domain/pace';
import { useFormatter } from '../../hooks/useFormatter';
import { useIsNarrow } from '../../hooks/useIsNarrow';
import {
  formatCount,
  formatDuration,
  formatRatio,
  joinDetails,
  preventWrapping,
} from '../../lib/text';
import { lampColors, spacing } from '../../theme/tokens';
import { Photo } from '../photos/Photo';
import { Card, Column, DateBadge, Row, Stars, Text } from '../ui';

function PaceStrip({ segments }) {
  if (segments.length === 0) return null;
  return (
    <View
      accessible
      role="img"
      aria-label={`${formatRatio(calculateGreenRatio(segments))} on pace`}
      style={styles.strip}
    >
      {segments.map(({ color, minutes }, index) => (
        <View
          key={index}
          style={[styles.segment, { flex: Math.ceil(minutes), backgroundColor: lampColors[color] }]}
        />
      ))}
    </View>
  );
}

/** `event` is an event summary. */
export function EventRow({ event, onPress }) {
  const formatter = useFormatter();
  const isNarrow = useIsNarrow();
  const rating = calculateAverageRating(event.ratings);
  return (
    <Card onPress={onPress} style={styles.card}>
      <Row>
        <DateBadge date={event.date} />
        <Column isFlexible>
          <Row gap="xs" justify="space-between">
            <Text variant="subheading" numberOfLines={1}>
              {event.title}
            </Text>
            {rating !== null && (
              <Stars rating={rating} isCompact={isNarrow || Boolean(event.coverUri)} />
            )}
          </Row>
          <Text variant="caption" color="foregroundSecondary">
            {joinDetails(
              [
                formatter.formatAmount(event.grams),
                formatCount(event.drinkCount, 'drink'),
                formatDuration(event.durationMinutes),
              ].map(preventWrapping),
            )}
          </Text>
          <PaceStrip segments={event.segments} />
        </Column>
        {event.coverUri && (
          <Photo fileName={event.coverUri} label="Cover photo" width={52} height={52} />
        )}
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: spacing.lg - 2 },
  strip: { flexDirection: 'row', gap: 2, marginTop: spacing.sm - 2, overflow: 'hidden' },
  segment: { height: 6, minWidth: 3, borderRadius: 3 },
});
