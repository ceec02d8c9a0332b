import * as fc from 'fast-check';
import { createFakeClock } from '../../dev/clock.fake';
import { BEER, WATER } from '../../dev/testing/builders';
import { createTestApp } from '../../dev/testing/createTestApp';
import { expectConsistentStorage } from '../../dev/testing/expectConsistentStorage';
import { findById, removeById } from '../domain/collections';
import { DEFAULT_CO_PILOT } from '../domain/coPilots';
import { createTimestamp, MS_PER_MINUTE } from '../domain/dates';
import { readAllHistory } from './historyTransfer';

const pickItem = (items, seed) => items[seed % items.length];
const getActiveId = (app) => app.getState().activeRecord?.event.id;
const getPastTimestamp = (app, minutes) =>
  createTimestamp(app.services.clock.getNow() - minutes * MS_PER_MINUTE);

async function logIntoModel({ app, model }, values) {
  const { id, eventId } = await app.actions.logEntry(values, { canExtendEvent: true });
  model.entries.push({ id, eventId, volumeMl: values.volumeMl });
}

async function readStoredEntry(app, id) {
  return findById((await readAllHistory(app.storage)).entries, id);
}

/** Each command applies one change to the app and the same change to `model`. */
const COMMANDS = {
  logDrink: (system, seed) => logIntoModel(system, { ...BEER, volumeMl: 1 + (seed % 600) }),
  logPastWater: (system, seed) =>
    logIntoModel(system, { ...WATER, eventId: null, at: getPastTimestamp(system.app, seed) }),
  logIntoEvent: (system, seed) =>
    logIntoModel(system, {
      ...BEER,
      eventId: pickItem(system.model.eventIds, seed) ?? null,
      at: getPastTimestamp(system.app, seed),
    }),
  async editEntry({ app, model }, seed) {
    const entry = pickItem(model.entries, seed);
    if (!entry) return;
    entry.volumeMl = 1 + (seed % 900);
    await app.actions.updateEntry(await readStoredEntry(app, entry.id), {
      changes: { volumeMl: entry.volumeMl, at: getPastTimestamp(app, seed) },
      canExtendEvent: true,
    });
  },
  async deleteEntry({ app, model }, seed) {
    const entry = pickItem(model.entries, seed);
    if (!entry) return;
    await app.actions.undoEntry(await readStoredEntry(app, entry.id));
    model.entries = removeById(model.entries, entry.id);
  },
  async startOrEndEvent({ app, model }) {
    if (getActiveId(app)) await app.actions.endEvent(getActiveId(app));
    else {
      model.eventIds.push(
        (await app.actions.startEvent({ title: 'Event', coPilotId: DEFAULT_CO_PILOT.id })).id,
      );
    }
  },
  async resumeEvent({ app, model }, seed) {
    if (!getActiveId(app) && model.eventIds.length > 0) {
      await app.actions.resumeEvent(pickItem(model.eventIds, seed));
    }
  },
  async deleteEvent({ app, model }, seed) {
    const eventId = pickItem(model.eventIds, seed);
    if (!eventId) return;
    await app.actions.deleteEvent(eventId);
    model.eventIds = model.eventIds.filter((id) => id !== eventId);
    model.entries = model.entries.filter((entry) => entry.eventId !== eventId);
  },
  changeClock: ({ app }, seed) => app.services.clock.setNow(getPastTimestamp(app, seed - 2500)),
  restartApp: ({ app }) => app.actions.waitUntilIdle().then(app.restartApp),
};

test('entries and summaries match a model after every step of a random sequence', async () => {
  const steps = fc.array(
    fc.tuple(fc.constantFrom(...Object.keys(COMMANDS), 'startOrEndEvent'), fc.nat(4000)),
    { minLength: 10, maxLength: 30 },
  );
  await fc.assert(
    fc.asyncProperty(steps, async (sequence) => {
      const app = await createTestApp({ clock: createFakeClock('2027-01-01T02:00:00Z') });
      const model = { entries: [], eventIds: [] };
      for (const [commandName, seed] of sequence) {
        await COMMANDS[commandName]({ app, model }, seed);
        const entries = await expectConsistentStorage(app);
        expect(
          new Set(entries.map(({ id, eventId, volumeMl }) => ({ id, eventId, volumeMl }))),
        ).toEqual(new Set(model.entries));
      }
      expect(app.services.logger.calls).toEqual([]);
    }),
    { seed: 8, numRuns: 60 },
  );
});
