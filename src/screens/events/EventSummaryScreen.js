import { useNavigation } from '@react-navigation/native';
import { EventTotalsCard } from '../../components/events/EventTotalsCard';
import { GuessResult } from '../../components/events/GuessResult';
import { LandedEventLoader } from '../../components/events/LandedEventLoader';
import { ReviewFields } from '../../components/events/ReviewFields';
import { Button, Cat, Column, Row, Screen, Text } from '../../components/ui';
import { EVENT_XP } from '../../domain/progress';
import { summarizeEvent } from '../../domain/summaries';
import { useActions } from '../../hooks/useActions';
import { useEditorForm } from '../../hooks/useEditorForm';
import { reviewSchema } from '../../lib/forms/eventForms';

function SummaryForm({ record }) {
  const actions = useActions();
  const navigation = useNavigation();
  const { id: eventId, ratings, notes, coverUri } = record.event;
  const { isWithinLimit } = summarizeEvent(record);
  const { form, submitForm, submitWith } = useEditorForm({
    schema: reviewSchema,
    defaultValues: { ratings, notes, coverUri },
    saveValues: (values) => actions.updateEvent(eventId, values),
    closeScreen: () => navigation.replace('EventDetail', { eventId }),
  });

  const footer = (
    <Row gap="sm">
      <Button
        label="Resume"
        icon="arrow-undo-outline"
        variant="outlined"
        onPress={() => submitWith((values) => actions.resumeEvent(eventId, values))}
      />
      <Button label="Save event" isFlexible onPress={submitForm} />
    </Row>
  );
  return (
    <Screen footer={footer}>
      <Row>
        <Cat mood={isWithinLimit ? 'happy' : 'attentive'} size={80} />
        <Column isFlexible>
          <Text role="heading" variant="title">
            You’ve landed
          </Text>
          <Text color="foregroundSecondary">
            {isWithinLimit
              ? `Within your limit · +${EVENT_XP} XP`
              : 'Over your limit, and honestly logged'}
          </Text>
        </Column>
      </Row>
      <EventTotalsCard record={record} />
      <GuessResult record={record} />
      <ReviewFields control={form.control} />
    </Screen>
  );
}

export function EventSummaryScreen({ route }) {
  return (
    <LandedEventLoader eventId={route.params.eventId} title="Summary">
      {(record) => <SummaryForm record={record} />}
    </LandedEventLoader>
  );
}
