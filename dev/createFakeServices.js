import { createFakeBilling } from './billing.fake';
import { createFakeClock } from './clock.fake';
import {
  createFakeAppState,
  createFakeHttpClient,
  createFakeNetwork,
  createFakePaidStatusStore,
} from './device.fake';
import { createFakeFiles } from './files.fake';
import { createFakeKeyValueStore } from './keyValueStore.fake';
import { createFakeNotifier } from './notifier.fake';
import { createFakePhotoPicker, createFakePhotoStore } from './photos.fake';
import { createSeededRandom } from './random.fake';

export const UK_LOCALE = {
  regionCode: 'GB',
  decimalSeparator: '.',
  groupSeparator: ',',
  uses24HourClock: true,
  firstWeekday: 1,
};

/** A Friday evening. */
export const DEFAULT_FAKE_TIME = '2027-01-15T19:00:00.000Z';

/** Returns a service whose `methodNames` only append their arguments to `calls`. */
function createRecorder(methodNames) {
  const calls = [];
  return {
    calls,
    ...Object.fromEntries(
      methodNames.map((name) => [
        name,
        (...args) => {
          calls.push([name, ...args]);
        },
      ]),
    ),
  };
}

export function createFakeServices(overrides = {}) {
  const clock = overrides.clock ?? createFakeClock(DEFAULT_FAKE_TIME);
  return {
    appState: createFakeAppState(),
    billing: createFakeBilling(),
    clock,
    DateTimePicker: 'DateTimePicker',
    files: createFakeFiles(),
    haptics: createRecorder(['playEffect']),
    httpClient: createFakeHttpClient(),
    keyValueStore: createFakeKeyValueStore(),
    localization: { getLocale: () => UK_LOCALE },
    logger: createRecorder(['logError']),
    network: createFakeNetwork(),
    notifier: createFakeNotifier(clock),
    paidStatusStore: createFakePaidStatusStore(),
    photoPicker: createFakePhotoPicker(),
    photoStore: createFakePhotoStore(),
    random: createSeededRandom(1),
    systemSettings: {
      ...createRecorder(['openAppSettings', 'openExactAlarmSettings']),
      needsExactAlarmPermission: false,
    },
    systemUi: createRecorder(['hideSplashScreen', 'applyTheme']),
    viewCapture: {
      captureView: async (_, { widthPx, heightPx }) => `file:///card-${widthPx}x${heightPx}.png`,
    },
    ...overrides,
  };
}
