import { TextInput } from 'react-native';
import { captureRef } from 'react-native-view-shot';
import { appState } from '../../src/services/appState';
import { clock } from '../../src/services/clock';
import { createHttpClient } from '../../src/services/httpClient';
import { localization } from '../../src/services/localization';
import { logger } from '../../src/services/logger';
import { photoPicker } from '../../src/services/photoPicker';
import { random } from '../../src/services/random';
import { createFakeServices } from '../createFakeServices';
import { loadScenario } from '../scenarios/loadScenario';
import { routeToWebhookServer } from '../webhookServer/route';
import { BrowserDateTimePicker } from './BrowserDateTimePicker';
import { createBrowserFiles } from './files';
import { browserKeyValueStore, createBrowserPhotoStore } from './storage';

// BottomSheetTextInput calls this React Native function, which react-native-web lacks.
TextInput.State.currentlyFocusedInput = TextInput.State.currentlyFocusedField;

const viewCapture = {
  captureView: (view, { widthPx, heightPx }) =>
    captureRef(view, { result: 'data-uri', width: widthPx, height: heightPx }),
};

/** Keeps the fakes' switches across reloads, as a phone keeps its permission and purchases. */
function persistSwitches({ notifier, billing }) {
  notifier.permission = window.localStorage.getItem('permission') ?? 'unknown';
  billing.status = window.localStorage.getItem('billingStatus') ?? 'free';
  window.addEventListener('pagehide', () => {
    window.localStorage.setItem('permission', notifier.permission);
    window.localStorage.setItem('billingStatus', billing.status);
  });
}

export async function createDevEnvironment() {
  const services = createFakeServices({
    appState,
    clock,
    localization,
    logger,
    photoPicker,
    random,
    viewCapture,
    DateTimePicker: BrowserDateTimePicker,
    files: createBrowserFiles(),
    httpClient: routeToWebhookServer(createHttpClient(clock)),
    keyValueStore: browserKeyValueStore,
    photoStore: await createBrowserPhotoStore(),
  });
  persistSwitches(services);

  const scenarioName = new URLSearchParams(location.search).get('scenario');
  if (scenarioName) {
    await loadScenario(scenarioName, services);
    services.notifier.permission = scenarioName === 'fresh-install' ? 'unknown' : 'granted';
    // Without the parameter, a reload keeps the changes made since.
    history.replaceState(null, '', location.pathname);
  }
  return { services, openScenario: (name) => location.assign(`?scenario=${name}`) };
}
