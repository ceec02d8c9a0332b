import * as fc from 'fast-check';
import { BEER, buildRecord, getTimeAt, getTimestampAt } from '../../dev/testing/builders';
import { calculateDrinkWait, calculatePace, calculatePaceCompliance } from './pace';

const getPace = (recordOptions, minutes) =>
  calculatePace({ ...buildRecord(recordOptions), now: getTimeAt(minutes) });

describe('calculatePace', () => {
  test.each([
    [0, 'red', 236],
    [60, 'red', 176],
    [176, 'yellow', 60],
    [236, 'green', 0],
  ])(
    'two beers at the start, at %i min: %s with %i min to green',
    (minutes, color, minutesToGreen) => {
      expect(getPace({ entries: [BEER, BEER] }, minutes)).toMatchObject({ color, minutesToGreen });
    },
  );

  test.each([
    [8, 0, 'green', 0],
    [16, 0, 'yellow', 60],
    [16, 5, 'yellow', 55],
    [16.01, 0, 'red', 61],
  ])('%d g at %i min: %s with %i min to green', (...[grams, minutes, color, minutesToGreen]) => {
    expect(
      calculatePace({
        event: buildRecord().event,
        entries: [{ type: 'drink', grams }],
        now: getTimeAt(minutes),
      }),
    ).toMatchObject({ color, minutesToGreen });
  });

  test('treats a clock before the start as zero elapsed time', () => {
    expect(getPace({ entries: [BEER] }, -90)).toMatchObject({
      allowedUnits: 1,
      minutesToGreen: 88,
    });
  });

  test('compares the total with the limit as displayed', () => {
    const entries = Array(5).fill({ ...BEER, volumeMl: 355 });
    expect(getPace({ coPilot: { gramsPerUnit: 14, limitUnits: 5 }, entries }, 0).isOverLimit).toBe(
      false,
    );
  });

  test('reports isOverLimit independently of the colour', () => {
    expect(
      getPace(
        { coPilot: { paceUnitsPerHour: 2, limitUnits: 5 }, entries: [BEER, BEER, BEER] },
        240,
      ),
    ).toMatchObject({ color: 'green', isOverLimit: true });
  });

  test('minutesToGreen is the first whole minute at which the light is green', () => {
    const input = fc.record({
      paceTenths: fc.integer({ min: 5, max: 50 }),
      volumeMl: fc.integer({ min: 1, max: 5000 }),
      minutes: fc.nat(600),
    });
    fc.assert(
      fc.property(input, ({ paceTenths, volumeMl, minutes }) => {
        const options = {
          coPilot: { paceUnitsPerHour: paceTenths / 10 },
          entries: [{ ...BEER, volumeMl }],
        };
        const { minutesToGreen } = getPace(options, minutes);
        expect(getPace(options, minutes + minutesToGreen).color).toBe('green');
        if (minutesToGreen > 0) {
          expect(getPace(options, minutes + minutesToGreen - 1).color).not.toBe('green');
        }
      }),
      { seed: 1, numRuns: 500 },
    );
  });
});

describe('calculateDrinkWait', () => {
  test('returns the wait until the next beer keeps the light green', () => {
    expect(
      calculateDrinkWait({
        ...buildRecord({ entries: [BEER] }),
        now: getTimeAt(100),
        grams: 19.725,
      }),
    ).toEqual({ waitMinutes: 136, isOverLimit: false });
  });

  test('reports a drink that would exceed the limit', () => {
    expect(
      calculateDrinkWait({
        ...buildRecord({ entries: [BEER, BEER] }),
        now: getTimeAt(600),
        grams: 19.725,
      }).isOverLimit,
    ).toBe(true);
  });
});

describe('calculatePaceCompliance', () => {
  test('returns 27% for one beer at the start of 120 min', () => {
    expect(
      calculatePaceCompliance(buildRecord({ entries: [BEER], endedAt: getTimestampAt(120) })),
    ).toBeCloseTo(0.27, 2);
  });

  test('counts no minute over the limit', () => {
    const record = buildRecord({
      coPilot: { limitUnits: 2 },
      entries: [{ ...BEER, minutes: 120 }],
      endedAt: getTimestampAt(480),
    });
    expect(calculatePaceCompliance(record)).toBe(0.25);
  });

  test('returns null for a zero-length event', () => {
    expect(calculatePaceCompliance(buildRecord({ endedAt: getTimestampAt(0) }))).toBeNull();
  });
});
