import { BEER, FOOD, getTimestampAt, WATER } from '../../../dev/testing/builders';
import { createTestApp } from '../../../dev/testing/createTestApp';
import { ACHIEVEMENTS } from '../../domain/achievements';
import { MS_PER_DAY } from '../../domain/dates';

let app;

const listEarnedKeys = () => app.getState().progress.achievements.map(({ key }) => key);
const skipDays = (dayCount) =>
  app.services.clock.setNow(app.services.clock.getNow().getTime() + dayCount * MS_PER_DAY);

async function completeEvent({ entries = [], startValues, changes = {} }) {
  const event = await app.startEventWith({}, startValues);
  await app.logEntries(...entries);
  await app.advanceMinutes(60);
  await app.actions.endEvent(event.id);
  await app.actions.updateEvent(event.id, changes);
}

async function meetHydrationTarget(dayCount) {
  for (let index = 0; index < dayCount; index += 1) {
    skipDays(1);
    await app.logEntries({ ...WATER, volumeMl: 2000 });
  }
}

async function winChallenge(targetDays) {
  await app.actions.startChallenge({ targetDays });
  await app.actions.waitUntilIdle();
  skipDays(targetDays);
}

const RATINGS = { fun: 5, company: 4, venue: 3, nextMorning: 2 };

const EARNING_STEPS = {
  within_limit: () => completeEvent({ entries: [BEER] }),
  fortune_teller: () => completeEvent({ startValues: { guessDrinks: 0 } }),
  all_green: () => completeEvent({ entries: [{ ...BEER, volumeMl: 100 }] }),
  on_time: () => completeEvent({ startValues: { plannedEndAt: getTimestampAt(60) } }),
  alcohol_free: () => completeEvent({}),
  with_food: () => completeEvent({ entries: [FOOD] }),
  matched_water: () => completeEvent({ entries: [BEER, WATER] }),
  three_waters: () => completeEvent({ entries: [WATER, WATER, WATER] }),
  rated: () => completeEvent({ changes: { ratings: RATINGS } }),
  morning_rated: () => completeEvent({ changes: { ratings: RATINGS } }),
  with_notes: () => completeEvent({ changes: { notes: 'Good night' } }),
  hydration_1: () => meetHydrationTarget(1),
  hydration_3: () => meetHydrationTarget(3),
  hydration_7: () => meetHydrationTarget(7),
  hydration_30: () => meetHydrationTarget(30),
  dry_3: () => skipDays(3),
  dry_7: () => skipDays(7),
  dry_14: () => skipDays(14),
  dry_45_of_60: () => skipDays(45),
  sober_1: () => winChallenge(1),
  sober_7: () => winChallenge(7),
  sober_30: () => winChallenge(30),
  sober_90: () => winChallenge(90),
  sober_365: () => winChallenge(365),
};

beforeEach(async () => {
  app = await createTestApp();
});

test('a new user has no achievements and level 1', async () => {
  await app.restartApp();
  expect(app.getState().progress).toMatchObject({ xp: 0, level: 1, achievements: [] });
});

test.each(ACHIEVEMENTS.map(({ key }) => key))('%s can be earned', async (key) => {
  await EARNING_STEPS[key]();
  await app.actions.waitUntilIdle();
  await app.restartApp();
  expect(listEarnedKeys()).toContain(key);
});

test('an event over the limit earns no XP', async () => {
  await completeEvent({ entries: [BEER, BEER, BEER] });
  await app.restartApp();
  expect(app.getState().progress.xp).toBe(0);
});

test('a challenge won while the app was closed earns every tier up to its target', async () => {
  await winChallenge(45);
  await app.restartApp();
  expect(listEarnedKeys().filter((key) => key.startsWith('sober'))).toEqual([
    'sober_1',
    'sober_7',
    'sober_30',
  ]);
});
