import { z } from 'zod';
import {
  MAX_TEMPLATE_LENGTH,
  MAX_URL_LENGTH,
  PLACEHOLDER_NAMES,
  webhookSchema,
} from '../../domain/schemas/webhook';
import {
  findUnknownPlaceholder,
  getUrlHost,
  isJsonTemplate,
  isValidJson,
} from '../../domain/webhookRequest';
import { createNameField, createTextField } from '../fieldSchemas';
import { WEBHOOK_TEMPLATES } from '../webhookTemplates';

const CHAT_ID_PATTERN = /("chat_id":\s*)"([^"]*)"/;

function findPlaceholderError(text) {
  const placeholder = findUnknownPlaceholder(text);
  return placeholder
    ? `${placeholder} isn’t a placeholder. Use ${PLACEHOLDER_NAMES.join(', ')}`
    : null;
}

function findUrlError(url) {
  if (!url.startsWith('https://')) return 'The URL must start with https://';
  if (getUrlHost(url) === null) return 'That doesn’t look like a web address. Copy it again';
  return findPlaceholderError(url);
}

/** A phone keyboard may have typed curly quotes where JSON needs straight ones. */
function repairQuotes(template) {
  return isJsonTemplate(template) && !isValidJson(template)
    ? template.replace(/[“”„]/g, '"')
    : template;
}

function findTemplateError(template) {
  if (template === '') return 'Write the message to send';
  if (isJsonTemplate(template) && !isValidJson(template)) {
    return 'That isn’t valid JSON. Check the commas and brackets, and keep placeholders inside quotes';
  }
  return findPlaceholderError(template);
}

function findChatIdError(chatId) {
  return /^(-?\d+|@\w+)$/.test(chatId) ? null : 'Enter the chat’s number, or a channel’s @name';
}

export const webhookFormSchema = webhookSchema
  .pick({ service: true, method: true })
  .extend({
    name: createNameField(),
    url: createTextField({ maxLength: MAX_URL_LENGTH }).overwrite((url) =>
      url.replace(/^https:/i, 'https:').replaceAll('\n', ''),
    ),
    bodyTemplate: createTextField({ maxLength: MAX_TEMPLATE_LENGTH }).overwrite(repairQuotes),
    chatId: z.string().trim(),
  })
  .superRefine(({ service, method, url, bodyTemplate, chatId }, refinement) => {
    const errors = {
      url: findUrlError(url),
      bodyTemplate: method === 'POST' && findTemplateError(bodyTemplate),
      chatId: service === 'telegram' && findChatIdError(chatId),
    };
    for (const [fieldName, message] of Object.entries(errors)) {
      if (message) refinement.addIssue({ code: 'custom', path: [fieldName], message });
    }
  })
  .transform(({ chatId, name, bodyTemplate, ...values }) => ({
    ...values,
    name: name || WEBHOOK_TEMPLATES[values.service].label,
    bodyTemplate:
      values.service === 'telegram'
        ? bodyTemplate.replace(CHAT_ID_PATTERN, `$1"${chatId}"`)
        : bodyTemplate,
  }));

export function getWebhookFormValues({
  service = 'ntfy',
  name = '',
  url,
  method = 'POST',
  bodyTemplate = WEBHOOK_TEMPLATES[service].bodyTemplate,
}) {
  return {
    service,
    name,
    url: url ?? '',
    method,
    bodyTemplate,
    chatId: CHAT_ID_PATTERN.exec(bodyTemplate)?.[2] ?? '',
  };
}
