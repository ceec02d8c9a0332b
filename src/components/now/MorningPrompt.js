import { StyleSheet } from 'react-native';
import { isMorningRatingDue } from '../../domain/events';
import { useActions } from '../../hooks/useActions';
import { useDrinkingDate } from '../../hooks/useClock';
import { useStoredQuery } from '../../hooks/useStoredQuery';
import { RATING_LABELS } from '../../lib/labels';
import { getEventQuery, getLastEventQuery } from '../../store/historyQueries';
import { spacing } from '../../theme/tokens';
import { Card, Column, IconButton, RatingField, Row, Text } from '../ui';

/** Asks once, on the day after the last event, for its next-morning rating. */
export function MorningPrompt() {
  const actions = useActions();
  const today = useDrinkingDate();
  const eventId = useStoredQuery(getLastEventQuery).data?.id;
  const event = useStoredQuery(getEventQuery, eventId, { enabled: Boolean(eventId) }).data?.event;
  if (!event || !isMorningRatingDue(event, today)) return null;

  const saveAnswer = (nextMorning) =>
    actions.updateEvent(eventId, {
      ratings: { ...event.ratings, nextMorning },
      isMorningPromptDismissed: true,
    });
  return (
    <Card gap="xs" style={styles.card}>
      <Row>
        <Column isFlexible>
          <Text variant="subheading">How do you feel today?</Text>
          <Text variant="caption" color="foregroundSecondary" numberOfLines={1}>
            The day after {event.title}
          </Text>
        </Column>
        <IconButton
          icon="close"
          label="Skip the rating"
          color="foregroundSecondary"
          onPress={() => saveAnswer(null)}
        />
      </Row>
      <RatingField label={RATING_LABELS.nextMorning} value={null} onChange={saveAnswer} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingVertical: spacing.sm, paddingRight: spacing.sm },
});
