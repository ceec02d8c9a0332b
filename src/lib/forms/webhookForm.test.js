import { buildWebhook } from '../../../dev/testing/builders';
import { WEBHOOK_TEMPLATES } from '../webhookTemplates';
import { getWebhookFormValues, webhookFormSchema } from './webhookForm';

const parseForm = (overrides) =>
  webhookFormSchema.safeParse({ ...getWebhookFormValues(buildWebhook()), ...overrides });

test.each([
  ['url', 'http://stand-in.test/hook'],
  ['url', 'https://'],
  ['url', 'https://{{event}}.test/'],
  ['url', 'https://stand-in.test/{{name}}'],
  ['bodyTemplate', '{{name}}'],
  ['bodyTemplate', '{"units": {{units}}}'],
  ['bodyTemplate', ''],
])('refuses %s %j beside its field', (fieldName, text) => {
  expect(parseForm({ [fieldName]: text }).error.issues).toMatchObject([{ path: [fieldName] }]);
});

test('normalises spaces and the case of the scheme', () => {
  expect(parseForm({ url: ' Https://stand-in.test/Hook\r\n' }).data.url).toBe(
    'https://stand-in.test/Hook',
  );
});

test('repairs curly quotes in JSON', () => {
  expect(parseForm({ bodyTemplate: '{“text”: “{{message}}”}' }).data.bodyTemplate).toBe(
    '{"text": "{{message}}"}',
  );
});

test('writes the chat id into the Telegram template', () => {
  const { data } = parseForm({
    service: 'telegram',
    bodyTemplate: WEBHOOK_TEMPLATES.telegram.bodyTemplate,
    chatId: ' -42 ',
  });
  expect(JSON.parse(data.bodyTemplate).chat_id).toBe('-42');
});
