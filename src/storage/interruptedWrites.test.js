import { BEER, buildAlert, buildCoPilot, buildWebhook } from '../../dev/testing/builders';
import { createTestApp, failStorageCalls } from '../../dev/testing/createTestApp';
import { expectConsistentStorage } from '../../dev/testing/expectConsistentStorage';
import { SEEDED_PRESET_IDS } from '../domain/seedData';

const LAST_MONTH = '2026-12-20T20:00:00.000Z';

async function createPopulatedApp() {
  const app = await createTestApp();
  const [singleEntry] = await app.logEntries({ ...BEER, name: 'Single' });
  const landedEvent = await app.startEventWith();
  await app.logEntries({ ...BEER, name: 'Landed' });
  await app.actions.endEvent(landedEvent.id);
  const webhook = await app.actions.saveWebhook(buildWebhook());
  const event = await app.startEventWith({
    alerts: [buildAlert('near_limit', 80, { webhookIds: [webhook.id] })],
  });
  const [entry] = await app.logEntries({ ...BEER, name: 'Active' });
  await app.storage.summaries.readLifetimeTotals();
  await app.storage.summaries.readMonthSummary('2027-01');
  return { app, actions: app.actions, singleEntry, landedEvent, webhook, event, entry };
}

const WRITING_ACTIONS = {
  'logEntry in an event': ({ actions }) => actions.logEntry(BEER),
  'logEntry in a new month': ({ actions }) =>
    actions.logEntry({ ...BEER, eventId: null, at: LAST_MONTH }),
  'undoEntry in an event': ({ actions, entry }) => actions.undoEntry(entry),
  'undoEntry outside events': ({ actions, singleEntry }) => actions.undoEntry(singleEntry),
  'updateEntry to another month': ({ actions, singleEntry }) =>
    actions.updateEntry(singleEntry, { changes: { at: LAST_MONTH } }),
  'updateEvent to another month': ({ actions, landedEvent }) =>
    actions.updateEvent(landedEvent.id, { startedAt: LAST_MONTH }),
  'endEvent and startEvent': ({ actions, event }) =>
    actions
      .endEvent(event.id)
      .then(() => actions.startEvent({ title: 'Next', coPilotId: event.coPilotId })),
  'endEvent and resumeEvent': ({ actions, event, landedEvent }) =>
    actions.endEvent(event.id).then(() => actions.resumeEvent(landedEvent.id)),
  deleteEvent: ({ actions, landedEvent }) => actions.deleteEvent(landedEvent.id),
  applyCoPilotToActiveEvent: ({ actions, event }) =>
    actions.applyCoPilotToActiveEvent(buildCoPilot({ id: event.coPilotId })),
  saveCoPilot: ({ actions }) => actions.saveCoPilot(buildCoPilot()),
  deleteCoPilot: ({ actions, event }) => actions.deleteCoPilot(event.coPilotId),
  savePreset: ({ actions }) => actions.savePreset({ id: SEEDED_PRESET_IDS.beer, name: 'Ale' }),
  movePreset: ({ actions }) => actions.movePreset(SEEDED_PRESET_IDS.beer, 2),
  deletePreset: ({ actions }) => actions.deletePreset(SEEDED_PRESET_IDS.beer),
  saveWebhook: ({ actions }) => actions.saveWebhook(buildWebhook()),
  deleteWebhook: ({ actions, webhook }) => actions.deleteWebhook(webhook.id),
  'startChallenge and cancelChallenge': ({ actions }) =>
    actions.startChallenge({ targetDays: 7 }).then(actions.cancelChallenge),
  setHydrationTarget: ({ actions }) => actions.setHydrationTarget(2500),
  completeOnboarding: ({ actions }) => actions.completeOnboarding({ unitStandard: 'std_us' }),
  updateSettings: ({ actions }) => actions.updateSettings({ tone: 'neutral' }),
  deleteAllData: ({ actions }) => actions.deleteAllData(),
  async handleNotificationAction({ app }) {
    await app.tapNotification('Active');
    if (app.services.notifier.presented.some(({ kind }) => kind === 'failure')) {
      throw new Error('The tap was not acknowledged');
    }
  },
};

/** Fails every storage call from number `callLimit` on, as if the process had ended there. */
async function runUntilCall(runAction, callLimit) {
  const fixture = await createPopulatedApp();
  const { app } = fixture;
  let callCount = 0;
  failStorageCalls(app.services, () => (callCount += 1) > callLimit);
  const [{ status }] = await Promise.allSettled([runAction(fixture)]);
  await app.actions.waitUntilIdle();

  app.services.keyValueStore.onCall = null;
  await app.restartApp();
  const entries = await expectConsistentStorage(app);
  return {
    callCount,
    isAcknowledged: status === 'fulfilled',
    entries: entries.map(({ name, at }) => `${name} ${at}`).sort(),
  };
}

test.each(Object.entries(WRITING_ACTIONS))(
  '%s is all or nothing when interrupted at any storage call',
  async (_, runAction) => {
    const before = await runUntilCall(runAction, 0);
    const after = await runUntilCall(runAction, Infinity);
    expect([before.entries.length, after.isAcknowledged]).toEqual([3, true]);

    for (let callLimit = 1; callLimit < after.callCount; callLimit += 1) {
      const { isAcknowledged, entries } = await runUntilCall(runAction, callLimit);
      expect(isAcknowledged ? [after.entries] : [before.entries, after.entries]).toContainEqual(
        entries,
      );
    }
  },
);
