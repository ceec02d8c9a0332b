import { useNavigation } from '@react-navigation/native';
import { calculateAverageRating, isResumable } from '../../domain/events';
import { useServices } from '../../hooks/useRuntime';
import { useStoredQuery } from '../../hooks/useStoredQuery';
import { getLastEventQuery } from '../../store/historyQueries';
import { EventRow } from '../history/EventRow';
import { Cat, ListGroup, ListRow, QueryView, Section } from '../ui';

export function LastEvent() {
  const navigation = useNavigation();
  const { clock } = useServices();
  const query = useStoredQuery(getLastEventQuery);

  function openEvent(event) {
    // An event landed from the lock screen has not shown its summary, which offers Resume.
    const needsSummary =
      isResumable(event, clock.getNow()) && calculateAverageRating(event.ratings) === null;
    navigation.navigate(needsSummary ? 'EventSummary' : 'EventDetail', { eventId: event.id });
  }

  function renderEvent(event) {
    if (event) return <EventRow event={event} onPress={() => openEvent(event)} />;
    return (
      <ListGroup>
        <ListRow
          leading={<Cat mood="asleep" size={52} />}
          title="No events yet"
          detail="Your nights out will appear here once you’ve landed."
        />
      </ListGroup>
    );
  }

  return (
    <Section title="Last event">
      <QueryView query={query} skeletonHeights={[80]}>
        {renderEvent}
      </QueryView>
    </Section>
  );
}
