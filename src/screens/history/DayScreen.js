import { Timeline } from '../../components/entries/Timeline';
import { EventRow } from '../../components/history/EventRow';
import {
  Button,
  LeadCard,
  MainFigure,
  QueryView,
  Screen,
  Section,
  StackHeader,
  Text,
} from '../../components/ui';
import { isAlcoholic } from '../../domain/alcohol';
import { filterByType, getDefaultEntryTimestamp, sumGrams } from '../../domain/entries';
import { useDrinkingDate } from '../../hooks/useClock';
import { useFormatter } from '../../hooks/useFormatter';
import { useRunningEventId } from '../../hooks/useRunningEventId';
import { useStoredQuery } from '../../hooks/useStoredQuery';
import { formatCount, formatDate } from '../../lib/text';
import { getDayQuery } from '../../store/historyQueries';

export function DayScreen({ route, navigation }) {
  const { date } = route.params;
  const formatter = useFormatter();
  const query = useStoredQuery(getDayQuery, date);
  const at = date === useDrinkingDate() ? null : getDefaultEntryTimestamp(date);

  const runningEventId = useRunningEventId();
  const eventId = at === null ? runningEventId : null;

  function renderDay({ events, entries }) {
    return (
      <>
        <LeadCard tone={entries.some(isAlcoholic) ? 'primary' : 'green'} gap="xs">
          <Text variant="eyebrow" color="foregroundSecondary">
            {formatCount(filterByType(entries, 'drink').length, 'drink')}
          </Text>
          <MainFigure
            value={formatter.formatUnits(sumGrams(entries))}
            unit={formatter.unitLabels.plural}
          />
          <Text variant="caption" color="foregroundSecondary">
            From {formatter.formatHour(6)} until {formatter.formatHour(6)} the next morning.
          </Text>
        </LeadCard>
        {events.length > 0 && (
          <Section title="Events">
            {events.map((event) => (
              <EventRow
                key={event.id}
                event={event}
                onPress={() => navigation.navigate('EventDetail', { eventId: event.id })}
              />
            ))}
          </Section>
        )}
        <Timeline entries={entries} emptyMessage="Forgot something? You can still add it." />
      </>
    );
  }

  return (
    <Screen
      header={<StackHeader title={formatDate(date, 'EEE d MMMM yyyy')} />}
      footer={
        <Button
          label="Add to this day"
          icon="add"
          onPress={() => navigation.navigate('EntryEditor', { eventId, at })}
        />
      }
    >
      <QueryView query={query} skeletonHeights={[140, 180]}>
        {renderDay}
      </QueryView>
    </Screen>
  );
}
