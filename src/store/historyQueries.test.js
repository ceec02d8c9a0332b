import { createTestApp } from '../../dev/testing/createTestApp';
import { getHistoryQuery } from './historyQueries';
import { getStatsQuery } from './statsQueries';

let app;

beforeAll(async () => {
  app = await createTestApp({ scenario: 'ten-years' });
});

test.each([
  ['History', getHistoryQuery, ''],
  [
    'Stats',
    getStatsQuery,
    { range: 'year', offset: -1, today: '2027-01-15', firstDate: '2017-01-15', firstWeekday: 1 },
  ],
])('%s opens without reading an event', async (_, getQuery, parameter) => {
  const readKeys = [];
  app.services.keyValueStore.onCall = ({ keys }) => readKeys.push(...keys);
  await app.readQuery(getQuery, parameter);
  expect(readKeys).toContain('summary:2026-12');
  expect(readKeys.filter((key) => key.startsWith('event:'))).toEqual([]);
});

test('search ignores case, accents and spacing', async () => {
  const { months } = await app.readQuery(getHistoryQuery, '  CAFE  ole ');
  expect(new Set(months.flatMap(({ events }) => events.map(({ title }) => title)))).toEqual(
    new Set(['Café Olé with Zoë']),
  );
});

test('search reaches the oldest month', async () => {
  const [oldestEvent] = (await app.storage.summaries.readMonthSummary('2017-01')).events;
  await app.actions.updateEvent(oldestEvent.id, { title: 'Graduation' });
  expect((await app.readQuery(getHistoryQuery, 'gradu')).months).toMatchObject([
    { month: '2017-01' },
  ]);
});
