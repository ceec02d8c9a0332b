import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { UnreadableNotice } from '../../components/app/UnreadableNotice';
import { Calendar } from '../../components/stats/Calendar';
import { DailyUnitsCard, EventCharts } from '../../components/stats/PeriodCharts';
import { ChallengeDaysRow, StatTiles } from '../../components/stats/StatTiles';
import { WeeklyGoalRow } from '../../components/stats/WeeklyGoalRow';
import {
  Button,
  EmptyState,
  IconButton,
  ListGroup,
  QueryView,
  Row,
  Screen,
  SegmentedControl,
  TabHeader,
  Text,
} from '../../components/ui';
import { getMonth } from '../../domain/dates';
import { listPeriodDates } from '../../domain/stats';
import { useDrinkingDate, useFirstDate } from '../../hooks/useClock';
import { useAppState } from '../../hooks/useRuntime';
import { useStoredQuery } from '../../hooks/useStoredQuery';
import { formatPeriod } from '../../lib/statsText';
import { getHasDataQuery, getStatsQuery } from '../../store/statsQueries';
import { spacing } from '../../theme/tokens';

const RANGE_OPTIONS = [
  { value: 'week', label: 'Week' },
  { value: 'month', label: 'Month' },
  { value: 'year', label: 'Year' },
];
const SKELETON_HEIGHTS = [280, 104, 300];

function PeriodStats() {
  const [{ range, offset }, setSelection] = useState({ range: 'week', offset: 0 });
  const period = {
    range,
    offset,
    today: useDrinkingDate(),
    firstDate: useFirstDate(),
    firstWeekday: useAppState((state) => state.locale.firstWeekday),
  };
  const query = useStoredQuery(getStatsQuery, period);
  const dates = listPeriodDates(period);

  const header = (
    <TabHeader title="Stats">
      <Row style={styles.periodPicker}>
        <IconButton
          icon="chevron-back"
          label={`Previous ${range}`}
          disabled={query.data?.hasEarlierPeriod === false}
          onPress={() => setSelection({ range, offset: offset - 1 })}
        />
        <Text variant="label" maxFontSizeMultiplier={1.2}>
          {formatPeriod(range, dates)}
        </Text>
        <IconButton
          icon="chevron-forward"
          label={`Next ${range}`}
          disabled={offset === 0}
          onPress={() => setSelection({ range, offset: offset + 1 })}
        />
      </Row>
    </TabHeader>
  );
  return (
    <Screen isTab header={header}>
      <SegmentedControl
        options={RANGE_OPTIONS}
        value={range}
        onChange={(nextRange) => setSelection({ range: nextRange, offset: 0 })}
      />
      <QueryView key={range + offset} query={query} skeletonHeights={SKELETON_HEIGHTS}>
        {(stats) => (
          <>
            <UnreadableNotice count={stats.unreadableCount} />
            <DailyUnitsCard stats={stats} period={period} />
            <StatTiles compliance={stats.compliance} />
            <Calendar
              initialMonth={getMonth(offset === 0 ? period.today : dates.at(-1))}
              period={period}
            />
            <EventCharts stats={stats} period={period} />
          </>
        )}
      </QueryView>
      <ListGroup>
        <ChallengeDaysRow />
        <WeeklyGoalRow />
      </ListGroup>
    </Screen>
  );
}

export function StatsScreen({ navigation }) {
  const hasDataQuery = useStoredQuery(getHasDataQuery);
  if (hasDataQuery.data) return <PeriodStats />;
  return (
    <Screen isTab header={<TabHeader title="Stats" />}>
      <QueryView query={hasDataQuery} skeletonHeights={SKELETON_HEIGHTS}>
        {() => (
          <EmptyState
            mood="attentive"
            title="Log an event to see charts"
            message="Your weeks, dry days and time on pace will take shape here."
          >
            <Button label="Go to Now" isCompact onPress={() => navigation.navigate('Now')} />
          </EmptyState>
        )}
      </QueryView>
    </Screen>
  );
}

const styles = StyleSheet.create({ periodPicker: { gap: 0, marginRight: -spacing.md } });
