import { useNavigation, useScrollToTop } from '@react-navigation/native';
import { memo, useRef, useState } from 'react';
import { FlatList, StyleSheet } from 'react-native';
import { DayRow } from '../../components/history/DayRow';
import { EventRow } from '../../components/history/EventRow';
import { MonthHeader } from '../../components/history/MonthHeader';
import { SearchBox } from '../../components/history/SearchBox';
import { WaterDays } from '../../components/history/WaterDays';
import {
  Button,
  EmptyState,
  IconButton,
  LoadErrorNotice,
  ScreenFrame,
  Skeleton,
  TabHeader,
  useTabContentStyle,
} from '../../components/ui';
import { shiftDate } from '../../domain/dates';
import { getDefaultEntryTimestamp } from '../../domain/entries';
import { useDrinkingDate } from '../../hooks/useClock';
import { spacing } from '../../theme/tokens';
import { useHistoryRows } from './useHistoryRows';

const HistoryRow = memo(function HistoryRow({ row: { monthData, event, day, waterDays } }) {
  const navigation = useNavigation();
  const openDay = ({ date }) => navigation.navigate('Day', { date });
  if (event) {
    return (
      <EventRow
        event={event}
        onPress={() => navigation.navigate('EventDetail', { eventId: event.id })}
      />
    );
  }
  if (day) return <DayRow day={day} onPress={() => openDay(day)} />;
  return waterDays ? (
    <WaterDays days={waterDays} onOpenDay={openDay} />
  ) : (
    <MonthHeader {...monthData} />
  );
});

function EmptyHistory({ searchText, onClearSearch }) {
  const navigation = useNavigation();
  if (searchText) {
    return (
      <EmptyState
        mood="surprised"
        title="No matches"
        message={`No event has “${searchText}” in its title.`}
      >
        <Button label="Show everything" variant="outlined" isCompact onPress={onClearSearch} />
      </EmptyState>
    );
  }
  return (
    <EmptyState title="No history yet" message="Your events and single drinks will be kept here.">
      <Button label="Go to Now" isCompact onPress={() => navigation.navigate('Now')} />
    </EmptyState>
  );
}

export function HistoryScreen({ navigation }) {
  const [searchText, setSearchText] = useState('');
  const { query, handleVisibleRows } = useHistoryRows(searchText);
  const yesterday = shiftDate(useDrinkingDate(), -1);
  const contentStyle = useTabContentStyle();
  const listRef = useRef(null);
  useScrollToTop(listRef);

  function renderFooter() {
    if (query.isError) return <LoadErrorNotice error={query.error} onRetry={query.refetch} />;
    return query.isPending || query.hasNextPage ? <Skeleton heights={[82, 82, 82]} /> : null;
  }

  return (
    <ScreenFrame>
      <TabHeader title="History">
        <IconButton
          icon="add"
          label="Add a forgotten drink"
          variant="outlined"
          onPress={() =>
            navigation.navigate('EntryEditor', {
              eventId: null,
              at: getDefaultEntryTimestamp(yesterday),
            })
          }
        />
      </TabHeader>
      <SearchBox label="Search by title" value={searchText} onChange={setSearchText} />
      <FlatList
        ref={listRef}
        data={query.data}
        renderItem={({ item }) => <HistoryRow row={item} />}
        onViewableItemsChanged={handleVisibleRows}
        ListEmptyComponent={
          query.isSuccess ? (
            <EmptyHistory searchText={searchText.trim()} onClearSearch={() => setSearchText('')} />
          ) : null
        }
        ListFooterComponent={renderFooter()}
        keyboardDismissMode="on-drag"
        keyboardShouldPersistTaps="handled"
        showsVerticalScrollIndicator={false}
        contentContainerStyle={[contentStyle, styles.list]}
      />
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({ list: { gap: spacing.sm } });
