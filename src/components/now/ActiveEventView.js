import { useNavigation } from '@react-navigation/native';
import { useWindowDimensions } from 'react-native';
import { getEventTone } from '../../domain/coPilots';
import { isEventInactive } from '../../domain/events';
import { getLimitGrams } from '../../domain/pace';
import { useNow } from '../../hooks/useClock';
import { useCoPilots } from '../../hooks/useCoPilots';
import { useEndEvent } from '../../hooks/useEndEvent';
import { useFormatter } from '../../hooks/useFormatter';
import { useSettings } from '../../hooks/useRuntime';
import { getCoPilotName } from '../../lib/coPilotText';
import { getHint } from '../../lib/hints';
import { joinDetails } from '../../lib/text';
import { PaceChart } from '../charts/PaceChart';
import { Timeline } from '../entries/Timeline';
import { BacRow } from '../lab/BacRow';
import { PermissionNotice } from '../notifications/NotificationNotices';
import { Button, Card, ListGroup, ListRow, Screen, TabHeader } from '../ui';
import { HintBubble } from './HintBubble';
import { InactiveCard } from './InactiveCard';
import { NowNotices } from './NowNotices';
import { PaceCard } from './PaceCard';
import { QuickButtons } from './QuickButtons';

// Below this height the chart moves under the quick buttons, so that those stay in view.
const MIN_HEIGHT_FOR_CHART = 760;

export function ActiveEventView({ record, onStartEvent }) {
  const navigation = useNavigation();
  const formatter = useFormatter();
  const now = useNow();
  const endEvent = useEndEvent();
  const { height, fontScale } = useWindowDimensions();
  const { event, entries } = record;
  const hint = getHint({ event, entries, now, tone: getEventTone(event, useSettings()) });
  const hasRoomForChart = height / fontScale >= MIN_HEIGHT_FOR_CHART;
  const isInactive = isEventInactive({ event, entries, now });
  const handleEnd = () => endEvent({ eventId: event.id, atLastActivity: isInactive });
  const subtitle = joinDetails([
    getCoPilotName(useCoPilots(), event.coPilotId),
    `limit ${formatter.formatPlanAmount(getLimitGrams(event.coPilotSnapshot))}`,
  ]);

  const header = (
    <TabHeader title={event.title} subtitle={subtitle}>
      <Button
        label="Land"
        icon="airplane-outline"
        variant="outlined"
        isCompact
        onPress={handleEnd}
      />
    </TabHeader>
  );
  return (
    <Screen isTab header={header} gap="sm">
      {isInactive ? (
        <InactiveCard record={record} message={hint.text} onEnd={handleEnd} />
      ) : (
        <>
          <PaceCard record={record} now={now} hasChart={hasRoomForChart} />
          <HintBubble {...hint} />
        </>
      )}
      <QuickButtons
        record={record}
        now={now}
        onAdd={() => navigation.navigate('EntryEditor', { eventId: event.id })}
      />
      <NowNotices />
      <BacRow />
      <PermissionNotice />
      {!hasRoomForChart && (
        <Card>
          <PaceChart record={record} now={now} />
        </Card>
      )}
      <Timeline
        entries={entries}
        isNewestFirst
        emptyMessage="Tap a button above and it appears here."
      />
      <ListGroup title="This event">
        <ListRow
          icon="create-outline"
          tone="neutral"
          title="Edit title and times"
          onPress={() => navigation.navigate('ActiveEventEditor', { record })}
        />
        <ListRow
          icon="airplane-outline"
          tone="neutral"
          title="Start another event"
          onPress={onStartEvent}
        />
      </ListGroup>
    </Screen>
  );
}
