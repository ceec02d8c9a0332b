import { screen } from '@testing-library/react-native';
import { BEER, WATER } from '../../dev/testing/builders';
import { failStorageCalls } from '../../dev/testing/createTestApp';
import {
  expectText,
  openScreen,
  pressButtons,
  renderApp,
  runAndSettle,
} from '../../dev/testing/renderApp';
import { Text } from '../components/ui';
import * as hints from '../lib/hints';
import { HistoryScreen } from '../screens/history/HistoryScreen';
import { MoreScreen } from '../screens/more/MoreScreen';
import { StatsScreen } from '../screens/stats/StatsScreen';
import { ToolsScreen } from '../screens/tools/ToolsScreen';

afterEach(() => jest.restoreAllMocks());

test('a failed read at launch offers Retry', async () => {
  const app = await renderApp({
    prepare(testApp) {
      testApp.discardMemory();
      failStorageCalls(testApp.services, () => true);
    },
  });
  await expectText('Purrpace couldn’t open');
  app.services.keyValueStore.onCall = null;
  await pressButtons('Retry');
  await expectText('Going out?');
});

test('the error boundary leads back to Now', async () => {
  jest.spyOn(console, 'error').mockReturnValue();
  const getHint = jest.spyOn(hints, 'getHint').mockImplementation(() => {
    throw new Error('Injected render failure');
  });
  await renderApp({ scenario: 'active-green' });
  getHint.mockRestore();
  await pressButtons('Back to Now');
  await expectText('On pace');
});

test.each([
  ['a minute tick', 'empty-history', (app) => app.advanceMinutes(1)],
  ['a minute tick', 'active-green', (app) => app.advanceMinutes(1)],
  ['a logged drink', 'active-green', (app) => app.logEntries(BEER)],
])('%s in %s re-renders no text on another tab', async (_, scenario, causeChange) => {
  const app = await renderApp({
    scenario,
    prepare: (testApp) => testApp.logEntries({ ...WATER, eventId: null }),
  });
  for (const tabName of ['History', 'Stats', 'Tools', 'More', 'Now']) await openScreen(tabName);
  await runAndSettle();
  const listTextProps = () =>
    [HistoryScreen, StatsScreen, ToolsScreen, MoreScreen]
      .flatMap((tab) => screen.UNSAFE_getByType(tab).findAllByType(Text))
      .map(({ props }) => props);
  const previousProps = listTextProps();

  await runAndSettle(() => causeChange(app));
  expect(previousProps.map(({ children }) => children)).toEqual(
    expect.arrayContaining(['January', 'units per day', 'Log this drink', 'Webhooks']),
  );
  expect(
    listTextProps()
      .filter((props) => !previousProps.includes(props))
      .map(({ children }) => children),
  ).toEqual([]);
});
