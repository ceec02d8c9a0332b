import { BEER, buildEntryAt, getTimeAt, getTimestampAt } from '../../dev/testing/builders';
import { estimateBac } from './bac';
import { roundHalfUp } from './numbers';

function estimateBacAt(beerMinutes, minutes) {
  const entries = beerMinutes.map((entryMinutes) =>
    buildEntryAt(getTimestampAt(entryMinutes), BEER),
  );
  return roundHalfUp(
    estimateBac({ entries, bodyWeightKg: 80, bodyWaterR: 0.68, now: getTimeAt(minutes) }),
    3,
  );
}

test('returns 0.058 one hour after two beers', () => {
  expect(estimateBacAt([0, 0], 60)).toBe(0.058);
});

test('counts from the first drink since the estimate was last zero', () => {
  expect(estimateBacAt([0, 480, 480], 480)).toBe(0.073);
});

test('accepts drinks out of order', () => {
  expect(estimateBacAt([480, 0, 480], 480)).toBe(0.073);
});

test('never falls below zero', () => {
  expect(estimateBacAt([0], 600)).toBe(0);
});
