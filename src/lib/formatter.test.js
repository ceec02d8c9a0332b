import { buildFormatter } from '../../dev/testing/builders';

test.each([
  ['uk', '2.5 units'],
  ['std_us', '1.4 US drinks'],
  ['std_au', '2.0 AU drinks'],
  ['grams', '19.7 grams'],
])('formatAmount shows one beer in %s as %s', (unitStandard, expectedText) => {
  expect(buildFormatter({ unitStandard }).formatAmount(19.725)).toBe(expectedText);
});

test('formatNumber follows the separators of the locale', () => {
  expect(
    buildFormatter({}, { decimalSeparator: ',', groupSeparator: '.' }).formatNumber(1250.55),
  ).toBe('1.250,6');
});

test('formatTime follows a 12-hour locale', () => {
  expect(
    buildFormatter({}, { uses24HourClock: false }).formatTime('2027-01-16T00:05:00.000Z'),
  ).toBe('12:05 am');
});

test('formatTime shows a timestamp in its own offset', () => {
  expect(buildFormatter().formatTime('2027-01-15T23:00:00.000-08:00')).toBe('23:00');
});

test.each([
  ['fl_oz', 355, '12 fl oz'],
  ['cl', 175, '17.5 cl'],
  ['pint', 568, '1 pint'],
  ['pint', 175, '175 ml'],
])('formatVolume in %s shows %i ml as %s', (volumeUnit, volumeMl, expectedText) => {
  expect(buildFormatter({ volumeUnit }).formatVolume(volumeMl)).toBe(expectedText);
});
