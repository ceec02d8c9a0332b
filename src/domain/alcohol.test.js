import { BEER } from '../../dev/testing/builders';
import { calculateAlcoholGrams, convertGramsToUnits } from './alcohol';
import { roundHalfUp } from './numbers';
import { convertToMl } from './volume';

test('500 ml at 5% is 19.725 g', () => {
  expect(calculateAlcoholGrams(BEER)).toBeCloseTo(19.725, 6);
});

test('12 fl oz at 5% is 14.0 g', () => {
  expect(roundHalfUp(calculateAlcoholGrams({ volumeMl: convertToMl(12, 'fl_oz'), abv: 5 }))).toBe(
    14,
  );
});

// Published by Alcohol Change UK.
test.each([
  [568, 4, 2.3],
  [500, 5.5, 2.8],
  [125, 13, 1.6],
  [175, 13, 2.3],
  [250, 13, 3.3],
  [50, 40, 2],
])('%d ml at %d%% is within 0.1 of %d UK units', (volumeMl, abv, expectedUnits) => {
  expect(
    Math.abs(convertGramsToUnits(calculateAlcoholGrams({ volumeMl, abv }), 'uk') - expectedUnits),
  ).toBeLessThanOrEqual(0.1);
});

// The NIAAA standard drinks, as cited by Missouri S&T.
test.each([
  [354.9, 5],
  [147.9, 12],
  [44.4, 40],
])('%d ml at %d%% is within 0.01 of one US drink', (volumeMl, abv) => {
  expect(
    Math.abs(convertGramsToUnits(calculateAlcoholGrams({ volumeMl, abv }), 'std_us') - 1),
  ).toBeLessThanOrEqual(0.01);
});
