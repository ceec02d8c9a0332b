import { BEER, WATER } from '../../../dev/testing/builders';
import { createTestApp } from '../../../dev/testing/createTestApp';
import { listDates } from '../../domain/dates';
import { describeChallenge } from '../../domain/soberChallenge';
import { getChallengesQuery, getHydrationQuery } from '../../store/activityQueries';

let app;

async function listChallengeStates() {
  const records = await app.readQuery(getChallengesQuery);
  return records.map(
    (record) => describeChallenge({ ...record, now: app.services.clock.getNow() }).state,
  );
}

beforeEach(async () => {
  app = await createTestApp();
});

test('a drink inside an active event breaks a challenge', async () => {
  await app.actions.startChallenge({ targetDays: 7 });
  await app.startEventWith();
  await app.logEntries(BEER);
  expect(await listChallengeStates()).toEqual(['broken']);
});

test('deleting the drink restores the challenge', async () => {
  await app.actions.startChallenge({ targetDays: 7 });
  const [entry] = await app.logEntries(BEER);
  await app.actions.undoEntry(entry);
  expect(await listChallengeStates()).toEqual(['running']);
});

test('only one challenge runs at a time', async () => {
  await app.actions.startChallenge({ targetDays: 7 });
  await app.actions.startChallenge({ targetDays: 30 });
  expect(await listChallengeStates()).toEqual(['running', 'cancelled']);
});

test('a new hydration target leaves earlier days unchanged', async () => {
  await app.actions.setHydrationTarget(3000);
  const { weekDays } = await app.readQuery(getHydrationQuery, '2027-01-15');
  expect(weekDays.slice(-2).map(({ targetMl }) => targetMl)).toEqual([2000, 3000]);
});

test('an unfinished today does not break a hydration streak across months', async () => {
  await app.logEntries(
    ...listDates('2026-12-26', '2027-01-14').map((date) => ({
      ...WATER,
      volumeMl: 2000,
      at: `${date}T02:00:00.000Z`,
    })),
  );
  expect((await app.readQuery(getHydrationQuery, '2027-01-15')).streakDays).toBe(20);
});

test('water in an active event counts for hydration', async () => {
  await app.startEventWith();
  await app.logEntries(WATER);
  expect((await app.readQuery(getHydrationQuery, '2027-01-15')).today.consumedMl).toBe(250);
});
