import { useNavigation } from '@react-navigation/native';
import { Timeline } from '../../components/entries/Timeline';
import { EventCover } from '../../components/events/EventCover';
import { EventTotalsCard } from '../../components/events/EventTotalsCard';
import { GuessResult } from '../../components/events/GuessResult';
import { LandedEventLoader } from '../../components/events/LandedEventLoader';
import { RatingSummary } from '../../components/events/RatingSummary';
import {
  Button,
  Card,
  Cat,
  IconButton,
  ListGroup,
  ListRow,
  Screen,
  Section,
  StackHeader,
  Text,
} from '../../components/ui';
import { calculateAverageRating } from '../../domain/events';
import { useActions } from '../../hooks/useActions';
import { useConfirm } from '../../hooks/useConfirm';
import { useCoPilots } from '../../hooks/useCoPilots';
import { useFormatter } from '../../hooks/useFormatter';
import { describePlan, getCoPilotName } from '../../lib/coPilotText';

function Review({ event, onEdit }) {
  const hasRatings = calculateAverageRating(event.ratings) !== null;
  if (!hasRatings && event.notes === '') {
    return (
      <ListGroup>
        <ListRow
          icon="star-outline"
          title="Rate this event"
          detail="Add stars, notes and a cover photo"
          onPress={onEdit}
        />
      </ListGroup>
    );
  }
  return (
    <Section title="How it was">
      <Card>
        {hasRatings && <RatingSummary ratings={event.ratings} />}
        {event.notes !== '' && <Text selectable>{event.notes}</Text>}
      </Card>
    </Section>
  );
}

function EventDetail({ record }) {
  const actions = useActions();
  const navigation = useNavigation();
  const requestConfirmation = useConfirm();
  const formatter = useFormatter();
  const coPilots = useCoPilots();
  const { event, entries } = record;
  const openScreen = (screenName, params) =>
    navigation.navigate(screenName, { eventId: event.id, ...params });

  async function deleteEvent() {
    const prompt = {
      title: `Delete “${event.title}”?`,
      message: 'Its entries and photos go too. This can’t be undone.',
      confirmLabel: 'Delete',
      isDestructive: true,
    };
    if ((await requestConfirmation(prompt)) && (await actions.deleteEvent(event.id)).ok) {
      navigation.goBack();
    }
  }

  const header = (
    <StackHeader title="Event">
      <IconButton
        icon="create-outline"
        label="Edit event"
        onPress={() => openScreen('EventEditor')}
      />
    </StackHeader>
  );
  return (
    <Screen
      header={header}
      footer={
        <Button label="Share card" icon="share-outline" onPress={() => openScreen('ShareCard')} />
      }
    >
      <EventCover record={record} />
      <EventTotalsCard record={record} />
      <GuessResult record={record} />
      <Review event={event} onEdit={() => openScreen('EventEditor')} />
      <Timeline
        entries={entries}
        emptyMessage="Forgot something? You can still add it."
        onAdd={() => openScreen('EntryEditor', { at: event.endedAt })}
      />
      <ListGroup title="Co-pilot">
        <ListRow
          leading={<Cat size={42} />}
          title={getCoPilotName(coPilots, event.coPilotId)}
          detail={describePlan(event.coPilotSnapshot, formatter)}
        />
      </ListGroup>
      <Button
        label="Delete event"
        icon="trash-outline"
        variant="destructive"
        isCompact
        onPress={deleteEvent}
      />
    </Screen>
  );
}

export function EventDetailScreen({ route }) {
  return (
    <LandedEventLoader eventId={route.params.eventId} title="Event">
      {(record) => <EventDetail record={record} />}
    </LandedEventLoader>
  );
}
