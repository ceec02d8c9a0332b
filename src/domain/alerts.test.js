import {
  BEER,
  buildAlert,
  buildRecord,
  getTimeAt,
  getTimestampAt,
  WATER,
} from '../../dev/testing/builders';
import { fireLimitAlerts, listPendingTimedAlerts } from './alerts';

const cause = { firedTime: getTimeAt(0) };

test('near_limit compares the total as displayed', () => {
  const coPilot = { gramsPerUnit: 14, limitUnits: 5, alerts: [buildAlert('near_limit', 80)] };
  const record = buildRecord({
    coPilot,
    entries: Array(4).fill({ ...BEER, volumeMl: 44, abv: 40 }),
  });
  expect(fireLimitAlerts(record, cause)).toHaveLength(1);
});

test('a disabled alert does not fire', () => {
  const coPilot = { limitUnits: 1, alerts: [buildAlert('over_limit', 100, { enabled: false })] };
  expect(fireLimitAlerts(buildRecord({ coPilot, entries: [BEER] }), cause)).toEqual([]);
});

test('a landed event fires no limit alert', () => {
  const coPilot = { limitUnits: 1, alerts: [buildAlert('over_limit', 100)] };
  expect(
    fireLimitAlerts(buildRecord({ coPilot, entries: [BEER], endedAt: getTimestampAt(5) }), cause),
  ).toEqual([]);
});

test.each([
  ['water', 80],
  ['food', 60],
  ['time', 60],
])('a 60 min %s alert is due at %i min after water at 20 min', (kind, expectedMinutes) => {
  const record = buildRecord({
    coPilot: { alerts: [buildAlert(kind, 60)] },
    entries: [{ ...WATER, minutes: 20 }],
  });
  expect(listPendingTimedAlerts(record)[0].dueTime).toEqual(getTimeAt(expectedMinutes));
});
