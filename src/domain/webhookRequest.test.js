import { buildWebhook } from '../../dev/testing/builders';
import { STAND_IN_ORIGIN } from '../../dev/webhookServer/route';
import { WEBHOOK_TEMPLATES } from '../lib/webhookTemplates';
import { buildWebhookRequest } from './webhookRequest';

const TITLE = '"Jo\'s"\n🎉 & {{units}} $& @everyone <!channel>';
const values = {
  message: 'Near',
  event: TITLE,
  units: '4.0 units',
  limit: '5 units',
  status: 'red',
  time: '21:00',
};

function buildFor(service, overrides) {
  return buildWebhookRequest({
    webhook: buildWebhook({
      service,
      bodyTemplate: WEBHOOK_TEMPLATES[service].bodyTemplate,
      ...overrides,
    }),
    values,
    idempotencyKey: 'key',
  });
}

test.each([
  ['discord', 'content'],
  ['telegram', 'text'],
  ['homeAssistant', 'event'],
  ['custom', 'text'],
])('the %s template carries the title unchanged in %s', (service, fieldName) => {
  expect(JSON.parse(buildFor(service).body)[fieldName]).toContain(TITLE);
});

test('the ntfy template carries the title as plain text', () => {
  expect(buildFor('ntfy')).toMatchObject({
    body: expect.stringContaining(TITLE),
    headers: { 'Content-Type': 'text/plain; charset=utf-8' },
  });
});

test('the Slack template escapes control characters', () => {
  expect(JSON.parse(buildFor('slack').body).text).toContain(
    '🎉 &amp; {{units}} $&amp; @everyone &lt;!channel&gt;',
  );
});

test('a Discord body disables mentions', () => {
  expect(JSON.parse(buildFor('discord').body).allowed_mentions).toEqual({ parse: [] });
});

test('a URL placeholder stays one query parameter', () => {
  const { url } = buildFor('custom', { method: 'GET', url: `${STAND_IN_ORIGIN}/?title={{event}}` });
  expect(Object.fromEntries(new URL(url).searchParams)).toEqual({ title: TITLE });
});

test('placeholders ignore case and inner spaces', () => {
  expect(buildFor('ntfy', { bodyTemplate: '[Purrpace] {{ Units }}' }).body).toBe(
    '[Purrpace] 4.0 units',
  );
});
