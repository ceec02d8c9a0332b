import { createFakeClock } from '../../../dev/clock.fake';
import { expectText, pressButtons, renderApp, runAndSettle } from '../../../dev/testing/renderApp';

test('the total resets at midnight while the screen is open', async () => {
  const app = await renderApp({ clock: createFakeClock('2027-01-15T23:59:00Z') });
  await pressButtons(/Hydration today/, 'Log 500 ml of water', 'Log 750 ml of water');
  await expectText('1,250 ml');
  await runAndSettle(() => app.advanceMinutes(1));
  await expectText('0 ml');
});
