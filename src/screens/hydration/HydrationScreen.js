import { useNavigation } from '@react-navigation/native';
import { BarChart } from '../../components/charts/BarChart';
import { Timeline } from '../../components/entries/Timeline';
import { Glass } from '../../components/hydration/Glass';
import { HydrationSettings } from '../../components/hydration/HydrationSettings';
import { WaterButton } from '../../components/hydration/WaterButton';
import {
  Card,
  Column,
  Grid,
  LeadCard,
  Pill,
  QueryView,
  Row,
  Screen,
  StackHeader,
  Text,
} from '../../components/ui';
import { isTargetMet } from '../../domain/hydration';
import { convertFromMl } from '../../domain/volume';
import { useCalendarDate } from '../../hooks/useClock';
import { useFormatter } from '../../hooks/useFormatter';
import { useIsNarrow } from '../../hooks/useIsNarrow';
import { useRunningEventId } from '../../hooks/useRunningEventId';
import { useSettings } from '../../hooks/useRuntime';
import { useStoredQuery } from '../../hooks/useStoredQuery';
import { getWaterSizesMl } from '../../lib/servings';
import { formatDate } from '../../lib/text';
import { getHydrationQuery } from '../../store/activityQueries';

function HydrationOverview({ today, weekDays, streakDays, entries }) {
  const navigation = useNavigation();
  const formatter = useFormatter();
  const isNarrow = useIsNarrow();
  const { volumeUnit } = useSettings();
  const eventId = useRunningEventId();
  const bars = weekDays.map(({ date, consumedMl, targetMl }) => ({
    label: formatDate(date, 'EEEEE'),
    value: convertFromMl(consumedMl, volumeUnit),
    description: `${formatDate(date, 'EEEE')}: ${formatter.formatVolume(consumedMl)} of ${formatter.formatVolume(targetMl)}`,
  }));

  return (
    <>
      <LeadCard tone="water">
        <Row gap="lg">
          <Glass ratio={today.consumedMl / today.targetMl} />
          <Column gap="xs" isFlexible>
            <Text variant="eyebrow" color="water">
              {isTargetMet(today) ? 'Target reached' : 'So far today'}
            </Text>
            <Text variant={isNarrow ? 'title' : 'display'}>
              {formatter.formatVolume(today.consumedMl)}
            </Text>
            <Text color="foregroundSecondary">of {formatter.formatVolume(today.targetMl)}</Text>
            <Row>
              <Pill
                tone="water"
                icon="water"
                label={streakDays > 0 ? `${streakDays}-day streak` : 'No streak yet'}
              />
            </Row>
          </Column>
        </Row>
      </LeadCard>
      <Grid
        items={getWaterSizesMl(volumeUnit)}
        columnCount={2}
        renderItem={(volumeMl) => <WaterButton volumeMl={volumeMl} />}
      />
      <Card gap="sm">
        <Text role="heading" variant="eyebrow" color="foregroundTertiary">
          Last seven days
        </Text>
        <BarChart title="Water per day" bars={bars} color="water" height={120} />
      </Card>
      <Timeline
        title="Today"
        entries={entries}
        isNewestFirst
        emptyMessage="Water from your events counts too."
        onAdd={() => navigation.navigate('EntryEditor', { eventId, type: 'water' })}
      />
      <HydrationSettings targetMl={today.targetMl} />
    </>
  );
}

export function HydrationScreen() {
  const query = useStoredQuery(getHydrationQuery, useCalendarDate());
  return (
    <Screen header={<StackHeader title="Hydration" />}>
      <QueryView query={query} skeletonHeights={[174, 124, 200]}>
        {(hydration) => <HydrationOverview {...hydration} />}
      </QueryView>
    </Screen>
  );
}
