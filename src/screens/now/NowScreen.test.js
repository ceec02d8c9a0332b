import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { buildAlert, buildReminder, getTimeAt } from '../../../dev/testing/builders';
import { failStorageCalls } from '../../../dev/testing/createTestApp';
import {
  emitLayout,
  expectText,
  fillField,
  pressButtons,
  pressByRole,
  renderApp,
  runAndSettle,
} from '../../../dev/testing/renderApp';

const renderWithEvent = (coPilot, eventValues) =>
  renderApp({ prepare: (app) => app.startEventWith(coPilot, eventValues) });

test('acceptance check 1: traffic light', async () => {
  await renderApp();
  await pressButtons('Start event');
  if (Platform.OS === 'ios') await pressButtons(/^Co-pilot/);
  await runAndSettle(() =>
    screen
      .UNSAFE_getAllByProps({ selectedValue: 'pub-night' })[0]
      .props.onValueChange('slow-and-steady', 1),
  );
  await pressButtons('Start');
  await emitLayout();
  await pressButtons(/^Log Beer/, /^Log Beer/);
  expect(screen.getByLabelText('The light is red')).toBeOnTheScreen();
  await expectText('236');
});

test('acceptance check 2: undo', async () => {
  const app = await renderWithEvent();
  await pressButtons(/^Log Beer/, 'Undo');
  await expectText('0.0 / 1.0');
  expect(app.getEntryNames()).toEqual([]);
});

test('acceptance check 3: notification quick button', async () => {
  const app = await renderWithEvent({ reminders: [buildReminder({ intervalMin: 10 })] });
  const { appState: fakeAppState, notifier } = app.services;
  await runAndSettle(async () => {
    fakeAppState.setActive(false);
    await app.advanceMinutes(10);
    await notifier.tapButton(
      notifier.presented.find(({ kind }) => kind === 'reminder'),
      'Water',
    );
  });
  expect(screen.getByRole('button', { name: /^Edit Water at 19:10/ })).toBeOnTheScreen();
});

test('acceptance check 4: the near-limit alert appears once', async () => {
  await renderWithEvent({ limitUnits: 5, alerts: [buildAlert('near_limit', 80)] });
  await pressButtons(/^Log Beer/, /^Log Wine/);
  expect(screen.getAllByText(/^Nearing your limit/)).toHaveLength(1);
  await pressButtons('Dismiss', /^Log Spirit/);
  expect(screen.queryByText(/^Nearing your limit/)).toBeNull();
});

test('acceptance check 6: drink-count guess', async () => {
  const app = await renderWithEvent({}, { guessDrinks: 3 });
  await pressButtons(/^Log Beer/, /^Log Beer/, /^Log Beer/, 'Land');
  await expectText('Fortune teller');
  expect(app.getState().progress).toMatchObject({
    xp: 100,
    achievements: [{ key: 'fortune_teller' }],
  });
});

test('the light changes as minutes pass', async () => {
  const app = await renderWithEvent();
  await pressButtons(/^Log Beer/);
  await runAndSettle(() => app.advanceMinutes(28));
  expect(screen.getByLabelText('The light is yellow')).toBeOnTheScreen();
});

test('the light is current on resume', async () => {
  const { services } = await renderApp({ scenario: 'active-red' });
  await runAndSettle(() => {
    services.appState.setActive(false);
    services.clock.setNow(getTimeAt(200));
    services.appState.setActive(true);
  });
  await expectText('On pace');
});

test('over the limit replaces a green light', async () => {
  await renderApp({ scenario: 'over-limit' });
  await expectText('Over your limit');
  expect(screen.queryByText('On pace')).toBeNull();
});

test('a quick button shows its own wait', async () => {
  const app = await renderWithEvent();
  await pressButtons(/^Log Beer/);
  await runAndSettle(() => app.advanceMinutes(100));
  expect(screen.getByRole('button', { name: 'Log Beer, wait 2 h 16' })).toBeOnTheScreen();
});

test('a failed write is shown in place of the confirmation', async () => {
  const app = await renderWithEvent();
  failStorageCalls(app.services, ({ isWrite }) => isWrite);
  await pressButtons(/^Log Beer/);
  await expectText(/^That wasn’t saved/);
});

test('without permission, a reminder’s button works in the banner', async () => {
  const app = await renderWithEvent({ reminders: [buildReminder()] });
  app.services.notifier.setPermission('denied');
  await runAndSettle(() => app.advanceMinutes(45));
  await expectText('Pace check');
  await runAndSettle(() => fireEvent.press(screen.getByLabelText('Water')));
  expect(app.getEntryNames()).toEqual(['Water']);
});

test('starting a second event lands the first after confirmation', async () => {
  const app = await renderWithEvent();
  await pressButtons('Start another event', 'Land and start another');
  await waitFor(() => expect(app.getState().activeRecord).toBeNull());
});

test('Resume on the summary continues the event', async () => {
  await renderWithEvent();
  await pressButtons('Land', 'Resume');
  await expectText('On pace');
});

test('the next-morning rating is asked once', async () => {
  const app = await renderApp({ scenario: 'active-green' });
  await runAndSettle(async () => {
    await app.actions.endEvent('sample-event');
    app.services.clock.setNow('2027-01-16T09:00:00Z');
    await app.actions.refreshState();
  });
  await pressByRole('radio', 'Next morning: 4 stars');
  expect(screen.queryByText('How do you feel today?')).toBeNull();
});

test('the active event can be renamed', async () => {
  await renderWithEvent();
  await pressButtons('Edit title and times');
  await fillField('Title', 'Quiz final');
  await pressButtons('Save');
  await expectText('Quiz final');
});
