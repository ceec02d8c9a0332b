// Conversions between the app's notifications and the payloads of expo-notifications.
import {
  AndroidImportance,
  AndroidNotificationVisibility,
  SchedulableTriggerInputTypes,
} from 'expo-notifications';

const BUTTON_ID_PREFIX = 'button_';

export const CHANNELS = {
  reminders: {
    name: 'Reminders and alerts',
    importance: AndroidImportance.HIGH,
    enableVibrate: true,
    lockscreenVisibility: AndroidNotificationVisibility.PUBLIC,
  },
  // Importance LOW would hide the buttons from the lock screen on many phones.
  status: {
    name: 'Quick logging',
    importance: AndroidImportance.DEFAULT,
    sound: null,
    enableVibrate: false,
    lockscreenVisibility: AndroidNotificationVisibility.PUBLIC,
  },
};

/** The id encodes the labels, so that equal buttons share a category, and has no ':' or '-'. */
export function buildCategory(buttons) {
  const encodeLabel = ({ label }) =>
    label.replace(/[^a-z0-9]/gi, (character) => `.${character.charCodeAt(0)}.`);
  return {
    categoryId: buttons.map(encodeLabel).join('_'),
    actions: buttons.map(({ label }, index) => ({
      identifier: BUTTON_ID_PREFIX + index,
      buttonTitle: label,
      options: { opensAppToForeground: false },
    })),
  };
}

function buildTrigger({ deliverAt, isSilent }) {
  const channelId = isSilent ? 'status' : 'reminders';
  if (deliverAt === null) return { channelId };
  // iOS truncates to whole seconds; rounding up keeps the delivery from being early.
  return {
    type: SchedulableTriggerInputTypes.DATE,
    date: Math.ceil(deliverAt / 1000) * 1000,
    channelId,
  };
}

export function buildRequest(notification, { categoryId, attachmentUrl }) {
  return {
    identifier: notification.id,
    trigger: buildTrigger(notification),
    content: {
      title: notification.title,
      body: notification.body,
      sound: !notification.isSilent,
      interruptionLevel: notification.isSilent ? 'active' : 'timeSensitive',
      // A string keeps its nulls and key order through both native bridges.
      data: { notificationJson: JSON.stringify(notification) },
      ...(categoryId && { categoryIdentifier: categoryId }),
      ...(attachmentUrl && { attachments: [{ identifier: 'picture', url: attachmentUrl }] }),
    },
  };
}

export function parseNotification({ content }) {
  // The Android task payload carries dataString in place of data.
  const data = content.data ?? JSON.parse(content.dataString);
  return JSON.parse(data.notificationJson);
}

/** `buttonIndex` is null when the notification itself was tapped. */
export function parseResponse({ actionIdentifier, notification: { request, date } }) {
  const isButton = actionIdentifier.startsWith(BUTTON_ID_PREFIX);
  return {
    key: [request.identifier, date, actionIdentifier].join('_'),
    notification: parseNotification(request),
    buttonIndex: isButton ? Number(actionIdentifier.slice(BUTTON_ID_PREFIX.length)) : null,
  };
}
