import { BEER, buildRecord, getTimeAt } from '../../dev/testing/builders';
import { TONES } from '../domain/schemas/common';
import { HINT_LINES } from './hintLines';
import { getHint } from './hints';

test.each(TONES)('the %s tone has lines for every situation', (tone) => {
  expect(Object.keys(HINT_LINES[tone])).toEqual(Object.keys(HINT_LINES.supportive));
});

test('no line invites a drink or mentions sobering or driving', () => {
  expect(JSON.stringify(HINT_LINES)).not.toMatch(/sober|driv|safe|have another|drink up/i);
});

test('a total over the limit replaces the green hint', () => {
  const record = buildRecord({ coPilot: { limitUnits: 2 }, entries: [BEER] });
  expect(HINT_LINES.neutral.overLimit).toContain(
    getHint({ ...record, now: getTimeAt(200), tone: 'neutral' }).text,
  );
});
