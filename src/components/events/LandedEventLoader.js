import { useState } from 'react';
import { useStoredQuery } from '../../hooks/useStoredQuery';
import { getEventQuery } from '../../store/historyQueries';
import { EmptyState, QueryView, Screen, StackHeader } from '../ui';

/** Renders the screen `children(record)` for a landed event, or a loading, error or missing state. */
export function LandedEventLoader({ eventId, title, children }) {
  const query = useStoredQuery(getEventQuery, eventId);
  // Keeps the last landed version while the screen animates out after Resume or Delete.
  const [record, setRecord] = useState(null);
  if (!query.isStale && query.data?.event.state === 'landed' && query.data !== record) {
    setRecord(query.data);
  }

  if (record) return children(record);
  return (
    <Screen header={<StackHeader title={title} />}>
      <QueryView query={query} skeletonHeights={[150, 190, 120]}>
        {() =>
          !query.isStale && (
            <EmptyState
              title="Nothing to show"
              message="This event has been deleted, or is running again on Now."
            />
          )
        }
      </QueryView>
    </Screen>
  );
}
