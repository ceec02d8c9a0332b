const MESSAGE = '{{event}}, {{time}}: {{message}} So far {{units}}, with a limit of {{limit}}.';

const formatJson = (value) => JSON.stringify(value, null, 2);

/** Starting values for the editor. `exampleUrl` is only placeholder text and is never contacted. */
export const WEBHOOK_TEMPLATES = {
  ntfy: {
    label: 'ntfy',
    help: 'Ask your friend to install the ntfy app and follow a topic with a hard-to-guess name. The URL ends with that name.',
    exampleUrl: 'https://ntfy.sh/your-topic',
    bodyTemplate: MESSAGE,
  },
  discord: {
    label: 'Discord',
    help: 'In Discord, open the channel’s settings, then Integrations, Webhooks, Copy Webhook URL.',
    exampleUrl: 'https://discord.com/api/webhooks/…',
    bodyTemplate: formatJson({ content: MESSAGE }),
  },
  slack: {
    label: 'Slack',
    help: 'In your Slack app’s settings, open Incoming Webhooks, add one for a channel and copy its URL.',
    exampleUrl: 'https://hooks.slack.com/services/…',
    bodyTemplate: formatJson({ text: MESSAGE, mrkdwn: false }),
  },
  telegram: {
    label: 'Telegram',
    help: 'Make a bot with @BotFather. The URL is https://api.telegram.org/bot, then its token, then /sendMessage.',
    exampleUrl: 'https://api.telegram.org/bot…/sendMessage',
    bodyTemplate: formatJson({ chat_id: '', text: MESSAGE }),
  },
  homeAssistant: {
    label: 'Home Assistant',
    help: 'Give an automation a Webhook trigger that is open to the internet, and copy its URL. Home Assistant accepts even a wrong ID, so check that the test ran it.',
    exampleUrl: 'https://your-home/api/webhook/…',
    bodyTemplate: formatJson({
      message: '{{message}}',
      event: '{{event}}',
      units: '{{units}}',
      limit: '{{limit}}',
      status: '{{status}}',
      time: '{{time}}',
    }),
  },
  custom: {
    label: 'Custom',
    help: 'Any https address. Placeholders work in the URL too.',
    exampleUrl: 'https://example.com/hook',
    bodyTemplate: formatJson({ text: MESSAGE }),
  },
};
