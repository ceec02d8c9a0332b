import { PLACEHOLDER_NAMES } from './schemas/webhook';

const PLACEHOLDER_PATTERN = /\{\{([^{}]*)\}\}/g;
const SURROGATE_PATTERN = /[\uD800-\uDBFF][\uDC00-\uDFFF]|[\uD800-\uDFFF]/g;
const SLACK_ENTITIES = { '&': '&amp;', '<': '&lt;', '>': '&gt;' };
const SERVICES_BY_HOST = {
  'hooks.slack.com': 'slack',
  'discord.com': 'discord',
  'discordapp.com': 'discord',
};

const MARKUP_ESCAPERS = {
  slack: (text) => text.replace(/[&<>]/g, (character) => SLACK_ENTITIES[character]),
  discord: (text) => text.replace(/[\\*_~`|[\]]|^[#>-]/gm, '\\$&'),
};

const normalizeName = (name) => name.trim().toLowerCase();

/** A text field can cut an emoji in half, and `encodeURIComponent` throws on the remainder. */
const removeLoneSurrogates = (text) =>
  text.replace(SURROGATE_PATTERN, (match) => (match.length === 2 ? match : ''));

/** Substitutes in one pass, so a placeholder inside a value stays text. */
function substitutePlaceholders(template, values, escapeValue) {
  return template.replace(PLACEHOLDER_PATTERN, (_, name) =>
    escapeValue(removeLoneSurrogates(values[normalizeName(name)] ?? '')),
  );
}

export function findUnknownPlaceholder(template) {
  const matches = [...template.matchAll(PLACEHOLDER_PATTERN)];
  return matches.find(([, name]) => !PLACEHOLDER_NAMES.includes(normalizeName(name)))?.[0];
}

/** "{{message}}" and "[Purrpace] ..." are plain text. */
export function isJsonTemplate(template) {
  return /^\s*(\{(?!\{)|\[\s*(["[]|\{(?!\{)))/.test(template);
}

export function isValidJson(text) {
  try {
    JSON.parse(text);
    return true;
  } catch {
    return false;
  }
}

/** Returns the host of `url`, or null if `url` is invalid or has a placeholder in its host. */
export function getUrlHost(url) {
  const host = URL.canParse(url) ? new URL(url).host : '';
  return host === '' || host.includes('{') ? null : host;
}

function buildBody({ url, service: chosenService, bodyTemplate }, values) {
  const service = SERVICES_BY_HOST[getUrlHost(url)] ?? chosenService;
  const escapeMarkup = MARKUP_ESCAPERS[service] ?? ((text) => text);
  if (!isJsonTemplate(bodyTemplate)) {
    return {
      contentType: 'text/plain; charset=utf-8',
      body: substitutePlaceholders(bodyTemplate, values, escapeMarkup),
    };
  }

  const json = substitutePlaceholders(bodyTemplate, values, (text) =>
    JSON.stringify(escapeMarkup(text)).slice(1, -1),
  );
  // Without allowed_mentions, "@everyone" in a title would notify a whole Discord server.
  const body =
    service === 'discord'
      ? JSON.stringify({ allowed_mentions: { parse: [] }, ...JSON.parse(json) })
      : json;
  return { contentType: 'application/json', body };
}

export function buildWebhookRequest({ webhook, values, idempotencyKey }) {
  const url = substitutePlaceholders(webhook.url, values, encodeURIComponent);
  const headers = { 'Idempotency-Key': idempotencyKey };
  if (webhook.method === 'GET') return { url, method: 'GET', headers };

  const { contentType, body } = buildBody(webhook, values);
  return { url, method: 'POST', headers: { ...headers, 'Content-Type': contentType }, body };
}
