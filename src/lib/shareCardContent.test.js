import { BEER, buildFormatter, buildRecord, getTimestampAt } from '../../dev/testing/builders';
import { getShareCardContent, SHARE_FIELD_OPTIONS } from './shareCardContent';

const record = buildRecord({
  entries: [BEER, BEER],
  endedAt: getTimestampAt(130),
  notes: 'Secret',
  coverUri: 'cover.jpg',
  ratings: { fun: 5 },
});
const ALL_FIELDS = SHARE_FIELD_OPTIONS.map(({ value }) => value);
const serializeContent = (fields) =>
  JSON.stringify(getShareCardContent(record, fields, buildFormatter()));

test.each([
  ['title', /Friday pub/],
  ['date', /January/],
  ['duration', /2 h 10|an hour/],
  ['units', /4\.9|39 g|an hour/],
  ['drinkCount', /"drinks"/],
  ['ratings', /fun/],
  ['photo', /cover/],
  ['notes', /Secret/],
])('turning off %s removes it and its derived figures', (field, pattern) => {
  expect(serializeContent(ALL_FIELDS)).toMatch(pattern);
  expect(serializeContent(ALL_FIELDS.filter((name) => name !== field))).not.toMatch(pattern);
});
