import * as Notifications from 'expo-notifications';
import { defineTask } from 'expo-task-manager';
import { Platform } from 'react-native';
import { appState } from './appState';
import { logger } from './logger';
import {
  buildCategory,
  buildRequest,
  CHANNELS,
  parseNotification,
  parseResponse,
} from './notificationPayloads';

const ACTION_TASK_NAME = 'notification-action';

function parsePermission({ granted, status, canAskAgain }) {
  if (granted) return 'granted';
  // Android 13 and later report 'denied' before the first request, with canAskAgain set.
  return status === 'undetermined' || canAskAgain ? 'unknown' : 'denied';
}

/**
 * Local notifications. A notification is
 * `{ id, kind, deliverAt, title, body, isSilent, photoUri, buttons }`, where `deliverAt` is epoch
 * milliseconds or null for immediate delivery.
 */
export function createNotifier(photoStore) {
  const registeredCategoryIds = new Set();
  let hasChannels = Platform.OS !== 'android';

  // In the foreground the in-app banner shows reminders; only the status goes to the system list.
  Notifications.setNotificationHandler({
    async handleNotification({ request }) {
      // iOS also calls this while the app is inactive, when it shows no banner of its own.
      const isSystemAlert = !appState.isActive();
      return {
        shouldShowBanner: isSystemAlert,
        shouldShowList: isSystemAlert || parseNotification(request).kind === 'status',
        shouldPlaySound: isSystemAlert,
        shouldSetBadge: false,
      };
    },
  });

  async function registerChannels() {
    if (hasChannels) return;
    for (const [channelId, channel] of Object.entries(CHANNELS)) {
      await Notifications.setNotificationChannelAsync(channelId, channel);
    }
    hasChannels = true;
  }

  async function registerCategory(buttons) {
    if (buttons.length === 0) return null;
    const { categoryId, actions } = buildCategory(buttons);
    if (!registeredCategoryIds.has(categoryId)) {
      await Notifications.setNotificationCategoryAsync(categoryId, actions);
      registeredCategoryIds.add(categoryId);
    }
    return categoryId;
  }

  // iOS moves an attached file, so each request gets a copy. Android cannot show the picture.
  async function createAttachmentUrl({ photoUri }) {
    const canAttach = Platform.OS === 'ios' && photoUri && photoStore.hasPhoto(photoUri);
    return canAttach ? photoStore.createTemporaryCopy(photoUri) : null;
  }

  async function schedule(notification) {
    try {
      if (!(await Notifications.getPermissionsAsync()).granted) return { ok: false };
      await registerChannels();
      const categoryId = await registerCategory(notification.buttons);
      const attachmentUrl = await createAttachmentUrl(notification);
      await Notifications.scheduleNotificationAsync(
        buildRequest(notification, { categoryId, attachmentUrl }),
      );
      return { ok: true };
    } catch (error) {
      logger.logError(error);
      return { ok: false };
    }
  }

  /** One tap can reach `handler({ key, notification, buttonIndex })` by all three routes. */
  function onAction(handler) {
    const handleResponse = (response) => handler(parseResponse(response));

    if (Platform.OS === 'android') {
      defineTask(ACTION_TASK_NAME, async ({ data, error }) => {
        if (error) logger.logError(error);
        else if (data.actionIdentifier) await handleResponse(data);
      });
      Notifications.registerTaskAsync(ACTION_TASK_NAME).catch(logger.logError);
    }
    Notifications.addNotificationResponseReceivedListener(handleResponse);

    const launchResponse = Notifications.getLastNotificationResponse();
    if (launchResponse) {
      Notifications.clearLastNotificationResponse();
      handleResponse(launchResponse);
    }
  }

  return {
    schedule,
    onAction,
    cancel: (ids) =>
      Promise.all(ids.map((id) => Notifications.cancelScheduledNotificationAsync(id))),
    listPending: async () =>
      (await Notifications.getAllScheduledNotificationsAsync()).map(parseNotification),
    dismissAll: () => Notifications.dismissAllNotificationsAsync(),
    getPermission: async () => parsePermission(await Notifications.getPermissionsAsync()),

    async requestPermission() {
      // Android 13 shows the permission prompt only once a channel exists.
      await registerChannels();
      const options = { ios: { allowAlert: true, allowSound: true, allowBadge: false } };
      return (await Notifications.requestPermissionsAsync(options)).granted ? 'granted' : 'denied';
    },
  };
}
