import { BEER, buildEntryAt } from '../../dev/testing/builders';
import { countChallengeDays, getChallengeState } from './soberChallenge';

function getState({ startDate = '2027-01-15T23:59:00Z', entries = [], now }) {
  return getChallengeState({
    challenge: { startDate, targetDays: 1 },
    entries,
    now: new Date(now),
  });
}

test.each([
  ['2027-01-16T00:01:00Z', 'running'],
  ['2027-01-16T23:59:00Z', 'won'],
])('a 1-day challenge from 23:59 at %s is %s', (now, expectedState) => {
  expect(getState({ now })).toBe(expectedState);
});

test.each([
  [4, '2027-01-16T12:00:00Z', 'broken'],
  [0.5, '2027-01-16T12:00:00Z', 'won'],
  [4, '2027-01-15T23:58:00Z', 'won'],
  [4, '2027-01-17T00:00:00Z', 'won'],
])('a %d%% drink at %s gives %s', (abv, at, expectedState) => {
  expect(
    getState({ entries: [buildEntryAt(at, { ...BEER, abv })], now: '2027-01-18T00:00:00Z' }),
  ).toBe(expectedState);
});

test.each([
  ['2027-03-27T12:00:00Z', '2027-03-28T12:00:00+01:00', 'won'],
  ['2027-10-30T12:00:00+01:00', '2027-10-31T11:30:00Z', 'running'],
])('across a daylight-saving change, from %s until %s is %s', (startDate, now, expectedState) => {
  expect(getState({ startDate, now })).toBe(expectedState);
});

test('countChallengeDays counts overlapping days once', () => {
  const startDate = '2027-01-05T12:00:00Z';
  expect(
    countChallengeDays([
      { startDate, completedDays: 7 },
      { startDate, completedDays: 10 },
    ]),
  ).toBe(10);
});
