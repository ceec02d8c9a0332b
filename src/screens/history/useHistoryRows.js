import { useIsFocused } from '@react-navigation/native';
import { keepPreviousData, useInfiniteQuery } from '@tanstack/react-query';
import { useCallback, useDeferredValue, useEffect, useState } from 'react';
import { useRuntime } from '../../hooks/useRuntime';
import { getHistoryQuery } from '../../store/historyQueries';

const PREFETCH_ROW_COUNT = 10;

function listMonthRows(monthData) {
  const { month, events, days, waterDays } = monthData;
  const datedRows = [
    ...events.map((event) => ({ key: event.id, date: event.date, event })),
    ...days.map((day) => ({ key: day.date, date: day.date, day })),
  ].sort((first, second) => Date.parse(second.date) - Date.parse(first.date));
  return [
    { key: month, monthData },
    ...datedRows,
    ...(waterDays.length > 0 ? [{ key: `${month}-water`, waterDays }] : []),
  ];
}

const selectRows = ({ pages }) => pages.flatMap(({ months }) => months).flatMap(listMonthRows);

/** The query's data is a flat list of rows, each with `monthData`, `event`, `day` or `waterDays`. */
export function useHistoryRows(searchText) {
  const { storage } = useRuntime();
  const query = useInfiniteQuery({
    ...getHistoryQuery(storage, useDeferredValue(searchText)),
    select: selectRows,
    placeholderData: keepPreviousData,
    subscribed: useIsFocused(),
  });
  const { data: rows = [], hasNextPage, isFetching, isError, fetchNextPage } = query;

  // FlatList's onEndReached fires once per content height, so a call during a fetch would be lost.
  const [lastVisibleIndex, setLastVisibleIndex] = useState(0);
  const handleVisibleRows = useCallback(
    ({ viewableItems }) => setLastVisibleIndex((index) => viewableItems.at(-1)?.index ?? index),
    [],
  );
  const needsNextPage =
    hasNextPage && !isFetching && !isError && lastVisibleIndex + PREFETCH_ROW_COUNT >= rows.length;
  useEffect(() => {
    if (needsNextPage) fetchNextPage();
  }, [needsNextPage, rows.length, fetchNextPage]);

  return { query, handleVisibleRows };
}
