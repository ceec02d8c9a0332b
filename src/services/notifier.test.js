import * as Notifications from 'expo-notifications';
import { defineTask } from 'expo-task-manager';
import { AppState, Platform } from 'react-native';
import { BEER } from '../../dev/testing/builders';
import { createTestApp } from '../../dev/testing/createTestApp';
import { createNotifier } from './notifier';

jest.mock('expo-task-manager', () => ({ defineTask: jest.fn() }));
jest.mock('expo-notifications', () => ({
  AndroidImportance: { DEFAULT: 5, HIGH: 6 },
  AndroidNotificationVisibility: { PUBLIC: 1 },
  SchedulableTriggerInputTypes: { DATE: 'date' },
  ...Object.fromEntries(
    [
      'addNotificationResponseReceivedListener',
      'clearLastNotificationResponse',
      'getAllScheduledNotificationsAsync',
      'getLastNotificationResponse',
      'getPermissionsAsync',
      'registerTaskAsync',
      'scheduleNotificationAsync',
      'setNotificationCategoryAsync',
      'setNotificationChannelAsync',
      'setNotificationHandler',
    ].map((name) => [name, jest.fn()]),
  ),
}));

const isAndroid = Platform.OS === 'android';
const REMINDER = {
  id: 'reminder_1',
  kind: 'reminder',
  deliverAt: 1_800_000_000_400,
  title: 'Green, on pace',
  body: 'Pace check',
  isSilent: false,
  photoUri: 'cat.jpg',
  buttons: [{ type: 'log', label: 'G-and-T: 🍸', entryValues: BEER }],
};
const photoStoreStub = {
  hasPhoto: () => true,
  createTemporaryCopy: async () => 'file:///copy.jpg',
};

let notifier;

async function scheduleAndGetRequest(notification = REMINDER) {
  await notifier.schedule(notification);
  return Notifications.scheduleNotificationAsync.mock.lastCall[0];
}

beforeEach(() => {
  jest.clearAllMocks();
  Notifications.getPermissionsAsync.mockResolvedValue({ granted: true });
  Notifications.registerTaskAsync.mockResolvedValue(null);
  notifier = createNotifier(photoStoreStub);
});

test('schedule uses a date trigger that carries the channel', async () => {
  expect((await scheduleAndGetRequest()).trigger).toEqual({
    type: 'date',
    date: 1_800_000_001_000,
    channelId: 'reminders',
  });
});

test('schedule posts a silent notification at once on the status channel', async () => {
  expect(
    await scheduleAndGetRequest({ ...REMINDER, deliverAt: null, isSilent: true }),
  ).toMatchObject({ trigger: { channelId: 'status' }, content: { sound: false } });
});

test('schedule registers background buttons under an id without ":" or "-"', async () => {
  const { categoryIdentifier } = (await scheduleAndGetRequest()).content;
  expect(categoryIdentifier).toMatch(/^[\w.]+$/);
  expect(Notifications.setNotificationCategoryAsync).toHaveBeenCalledWith(categoryIdentifier, [
    {
      identifier: 'button_0',
      buttonTitle: 'G-and-T: 🍸',
      options: { opensAppToForeground: false },
    },
  ]);
});

test('schedule attaches a copy of the picture on iOS only', async () => {
  expect((await scheduleAndGetRequest()).content.attachments?.[0].url).toBe(
    isAndroid ? undefined : 'file:///copy.jpg',
  );
});

test('schedule returns ok false without permission', async () => {
  Notifications.getPermissionsAsync.mockResolvedValue({ granted: false });
  expect(await notifier.schedule(REMINDER)).toEqual({ ok: false });
});

test('listPending returns what was scheduled', async () => {
  Notifications.getAllScheduledNotificationsAsync.mockResolvedValue([
    await scheduleAndGetRequest(),
  ]);
  expect(await notifier.listPending()).toEqual([REMINDER]);
});

test.each([
  ['active', false],
  ['inactive', true],
])('while the app is %s, the system shows a reminder: %s', async (state, isShown) => {
  AppState.currentState = state;
  const [{ handleNotification }] = Notifications.setNotificationHandler.mock.lastCall;
  expect(await handleNotification({ request: await scheduleAndGetRequest() })).toMatchObject({
    shouldShowBanner: isShown,
    shouldShowList: isShown,
  });
});

test('one tap that arrives by every route stores one entry', async () => {
  const app = await createTestApp();
  const { data } = (await scheduleAndGetRequest()).content;
  // notification.date is in milliseconds on Android and in seconds on iOS.
  const buildResponse = (content) => ({
    actionIdentifier: 'button_0',
    notification: {
      date: isAndroid ? 1_800_000_001_250 : 1_800_000_001.25,
      request: { identifier: REMINDER.id, content },
    },
  });
  const handler = jest.fn(app.actions.handleNotificationAction);
  Notifications.getLastNotificationResponse.mockReturnValue(buildResponse({ data }));

  notifier.onAction(handler);
  await Promise.all([
    Notifications.addNotificationResponseReceivedListener.mock.lastCall[0](buildResponse({ data })),
    ...defineTask.mock.calls.map(([, runTask]) =>
      runTask({ data: buildResponse({ dataString: JSON.stringify(data) }) }),
    ),
  ]);
  expect(handler).toHaveBeenCalledTimes(isAndroid ? 3 : 2);
  expect(await app.storage.days.readEntries('2027-01-15')).toHaveLength(1);
});
