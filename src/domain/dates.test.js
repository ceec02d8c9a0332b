import { getTimeAt } from '../../dev/testing/builders';
import {
  createTimestamp,
  createTimestampInOffset,
  getCalendarDate,
  getDrinkingDate,
  listDates,
  replaceWallClockTime,
} from './dates';

test.each([
  ['01:00 on a Saturday', '2027-01-16T01:00:00.000Z', '2027-01-15'],
  ['the 06:00 boundary', '2027-01-16T06:00:00.000Z', '2027-01-16'],
  ['the new year', '2027-01-01T02:00:00.000Z', '2026-12-31'],
  ['05:59 after the spring change', '2027-03-28T05:59:00.000+01:00', '2027-03-27'],
  ['06:00 after the spring change', '2027-03-28T06:00:00.000+01:00', '2027-03-28'],
  ['05:30 after the autumn change', '2027-10-31T05:30:00.000Z', '2027-10-30'],
  ['a half-hour zone', '2027-01-16T06:10:00.000+05:30', '2027-01-16'],
  ['an evening logged in another zone', '2027-01-15T23:00:00.000-08:00', '2027-01-15'],
])('getDrinkingDate handles %s', (_, timestamp, expectedDate) => {
  expect(getDrinkingDate(timestamp)).toBe(expectedDate);
});

test('getCalendarDate uses the offset in the timestamp', () => {
  expect(getCalendarDate('2027-01-16T00:10:00.000+05:30')).toBe('2027-01-16');
});

test('createTimestamp records the offset in force', () => {
  expect(createTimestamp(new Date('2027-07-01T12:00:00Z'))).toBe('2027-07-01T13:00:00.000+01:00');
});

test('createTimestampInOffset uses the offset of its reference', () => {
  expect(createTimestampInOffset(getTimeAt(0), '2027-01-01T00:00:00.000-03:30')).toBe(
    '2027-01-15T15:30:00.000-03:30',
  );
});

test('replaceWallClockTime keeps the offset of a timestamp from another zone', () => {
  expect(replaceWallClockTime('2027-01-15T23:00:00.000-08:00', new Date(2027, 0, 15, 22, 15))).toBe(
    '2027-01-15T22:15:00.000-08:00',
  );
});

test('replaceWallClockTime follows daylight saving for a local timestamp', () => {
  expect(replaceWallClockTime('2027-03-27T23:00:00.000Z', new Date(2027, 2, 28, 3, 0))).toBe(
    '2027-03-28T03:00:00.000+01:00',
  );
});

test('listDates includes a leap day', () => {
  expect(listDates('2028-02-28', '2028-03-01')).toEqual(['2028-02-28', '2028-02-29', '2028-03-01']);
});
