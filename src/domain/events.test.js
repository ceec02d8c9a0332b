import { BEER, buildRecord, getTimeAt, getTimestampAt, WATER } from '../../dev/testing/builders';
import {
  findEventSpanError,
  findStartTimeError,
  getInactiveTime,
  getNextOccurrence,
  isMorningRatingDue,
} from './events';

test('a planned end of 01:00 is the next 01:00', () => {
  expect(getNextOccurrence(new Date(2020, 5, 1, 1, 0), getTimeAt(0))).toEqual(
    new Date('2027-01-16T01:00:00Z'),
  );
});

test.each([
  ['start', {}, 240],
  ['last entry', { entries: [{ ...WATER, minutes: 30 }] }, 270],
  ['planned end', { plannedEndAt: getTimestampAt(300) }, 540],
])('an event is inactive 4 h after its %s', (_, options, expectedMinutes) => {
  expect(getInactiveTime(buildRecord(options))).toEqual(getTimeAt(expectedMinutes));
});

test.each([
  [-720, null],
  [-721, 'start_too_early'],
  [1, 'time_in_future'],
])('findStartTimeError at %i min returns %s', (minutes, errorCode) => {
  expect(findStartTimeError({ startedAt: getTimestampAt(minutes), now: getTimeAt(0) })).toBe(
    errorCode,
  );
});

test.each([
  [30, 30, null],
  [31, 60, 'start_after_entry'],
  [0, 29, 'end_before_entry'],
  [0, 61, 'end_in_future'],
])(
  'a span of %i-%i min around an entry at 30 min gives %s',
  (startMinutes, endMinutes, errorCode) => {
    const { entries } = buildRecord({ entries: [{ ...BEER, minutes: 30 }] });
    expect(
      findEventSpanError({
        startedAt: getTimestampAt(startMinutes),
        endedAt: getTimestampAt(endMinutes),
        entries,
        now: getTimeAt(60),
      }),
    ).toBe(errorCode);
  },
);

test.each([
  ['2027-01-15', false],
  ['2027-01-16', true],
  ['2027-01-17', false],
])('isMorningRatingDue on %s returns %s', (today, expected) => {
  expect(isMorningRatingDue(buildRecord({ endedAt: getTimestampAt(400) }).event, today)).toBe(
    expected,
  );
});
