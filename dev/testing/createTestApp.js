import { createRuntime } from '../../src/actions/createRuntime';
import { MS_PER_MINUTE } from '../../src/domain/dates';
import { createFakeServices } from '../createFakeServices';
import { loadScenario } from '../scenarios/loadScenario';
import { buildCoPilot } from './builders';

/** Gives one runtime its own timers and subscriptions, so that `kill` can drop them. */
function launchProcess(services) {
  const cleanups = new Set();
  const trackCleanup =
    (register) =>
    (...args) => {
      const cleanup = register(...args);
      cleanups.add(cleanup);
      return cleanup;
    };
  const { clock, appState, network } = services;
  const runtime = createRuntime({
    ...services,
    clock: { ...clock, setTimer: trackCleanup(clock.setTimer) },
    appState: { ...appState, subscribe: trackCleanup(appState.subscribe) },
    network: { ...network, subscribe: trackCleanup(network.subscribe) },
  });
  services.notifier.onAction(runtime.actions.handleNotificationAction);
  return { ...runtime, kill: () => cleanups.forEach((cleanup) => cleanup()) };
}

/** The real runtime on fake services, without React. A null `scenario` keeps the given storage. */
export async function createTestApp({ scenario = 'empty-history', ...serviceOverrides } = {}) {
  const services = createFakeServices(serviceOverrides);
  if (scenario) await loadScenario(scenario, services);

  const app = {
    services,
    ...launchProcess(services),
    getState: () => app.store.getState(),
    getEntryNames: () => app.getState().activeRecord.entries.map(({ name }) => name),
    readQuery: (getQuery, parameter) =>
      getQuery(app.storage, parameter).queryFn({ pageParam: null }),

    /** Discards everything in memory, as when the system ends the process. */
    discardMemory() {
      app.kill();
      Object.assign(app, launchProcess(services));
    },
    async restartApp() {
      app.discardMemory();
      await app.actions.refreshState();
      await app.actions.waitUntilIdle();
    },
    async advanceMinutes(minutes) {
      await app.actions.waitUntilIdle();
      await services.clock.advanceBy(minutes * MS_PER_MINUTE, app.actions.waitUntilIdle);
    },
    async startEventWith(coPilotOverrides, eventValues) {
      const coPilot = await app.actions.saveCoPilot(buildCoPilot(coPilotOverrides));
      const event = await app.actions.startEvent({
        title: 'Friday pub',
        coPilotId: coPilot.id,
        ...eventValues,
      });
      await app.actions.waitUntilIdle();
      return event;
    },
    async logEntries(...valuesList) {
      const entries = [];
      for (const values of valuesList) entries.push(await app.actions.logEntry(values));
      await app.actions.waitUntilIdle();
      return entries;
    },
    /** Taps `label` on the newest delivered notification that has such a button. */
    tapNotification(label) {
      const { notifier } = services;
      return notifier.tapButton(
        notifier.presented.findLast(({ buttons }) =>
          buttons.some((button) => button.label === label),
        ),
        label,
      );
    },
  };
  await app.actions.loadState();
  return app;
}

/** Makes every storage call that matches `predicate` fail. */
export function failStorageCalls({ keyValueStore }, predicate) {
  keyValueStore.onCall = (call) => {
    if (predicate(call)) throw new Error('Injected storage failure');
  };
}
