import { BEER, buildEntryAt, buildRecord, getTimestampAt } from '../../dev/testing/builders';
import { listDates } from './dates';
import { calculatePeriodStats, listComparisonDates, listPeriodDates } from './stats';
import { summarizeMonth } from './summaries';

const WEEK = listDates('2027-01-11', '2027-01-17');

function getStats({ records = [], singleEntries = [], firstDate = '2027-01-01' }) {
  return calculatePeriodStats({
    monthSummaries: [summarizeMonth({ month: '2027-01', records, singleEntries })],
    dates: WEEK,
    today: '2027-01-15',
    firstDate,
  });
}

test('today and future days are not dry', () => {
  expect(getStats({}).dryDayCount).toBe(4);
});

test('days before first use are not dry', () => {
  expect(getStats({ firstDate: '2027-01-14' }).dryDayCount).toBe(1);
});

test.each([
  [0.5, 4],
  [0.6, 3],
])('a %d%% drink leaves %i dry days', (abv, expectedCount) => {
  expect(
    getStats({ singleEntries: [buildEntryAt('2027-01-12T20:00:00Z', { ...BEER, abv })] })
      .dryDayCount,
  ).toBe(expectedCount);
});

test('compliance is weighted by duration', () => {
  const records = [
    buildRecord({ endedAt: getTimestampAt(180) }),
    buildRecord({ entries: [BEER], endedAt: getTimestampAt(60) }),
  ];
  expect(getStats({ records }).compliance).toBe(0.75);
});

test.each([
  [0, '2027-01-10'],
  [1, '2027-01-11'],
  [6, '2027-01-09'],
])('with firstWeekday %i the week starts on %s', (firstWeekday, expectedDate) => {
  expect(listPeriodDates({ range: 'week', offset: 0, today: '2027-01-15', firstWeekday })[0]).toBe(
    expectedDate,
  );
});

test('an unfinished period is compared with as many days of the previous one', () => {
  expect(
    listComparisonDates({
      dates: WEEK,
      previousDates: listDates('2027-01-04', '2027-01-10'),
      today: '2027-01-12',
    }),
  ).toEqual(['2027-01-04', '2027-01-05']);
});
