import { getUserMessage } from '../../lib/errors';
import { createFailureNotification } from '../../lib/notificationContent';
import { waitUntilIdle } from '../backgroundTasks';
import { buildEntry, removeEntry, saveEventEntry, saveSingleEntry } from '../entries/entryWrites';
import { endEvent } from '../events/eventActions';
import { runMutation } from '../runMutation';
import { reportError } from '../toast';
import { showBanner } from './banners';
import { requestStatusNotification } from './statusRequest';

const MAX_HANDLED_KEY_COUNT = 20;

async function logButtonEntry(context, { entryValues }, key) {
  const { storage, services, store } = context;
  const handledKeys = await storage.handledActionKeys.readAll();
  if (handledKeys.includes(key)) return;

  const record = entryValues.eventId === null ? null : store.getState().activeRecord;
  // The key is also the entry id, so a repeat before the key is stored overwrites the same entry.
  const entry = buildEntry(context, record, { ...entryValues, id: key });
  if (record) await saveEventEntry(context, record, { entry });
  else await saveSingleEntry(context, entry);

  requestStatusNotification(context, {
    headline: `${entry.name} logged`,
    entry,
    canUndo: true,
  });
  await storage.handledActionKeys
    .writeAll([...handledKeys, key].slice(-MAX_HANDLED_KEY_COUNT))
    .catch(services.logger.logError);
}

async function undoButtonEntry(context, { entry }) {
  await removeEntry(context, entry);
  requestStatusNotification(context, { headline: `${entry.name} removed`, entry });
}

const BUTTON_HANDLERS = {
  log: (context, button, key) => runMutation(context, () => logButtonEntry(context, button, key)),
  undo: (context, button) => runMutation(context, () => undoButtonEntry(context, button)),
  endEvent: (context, { eventId, atLastActivity }) =>
    endEvent(context, eventId, { atLastActivity }),
};

/**
 * Handles a tap on a notification, with or without a mounted screen. Resolves only when the
 * notifications and webhooks are done too, because headless JavaScript ends soon afterwards.
 */
export async function handleNotificationAction(context, { key, notification, buttonIndex }) {
  if (buttonIndex === null) {
    if (notification.photoUri) showBanner(context, notification);
    return;
  }

  const button = notification.buttons[buttonIndex];
  try {
    await BUTTON_HANDLERS[button.type](context, button, key);
  } catch (error) {
    reportError(context, error);
    await context.services.notifier.schedule(
      createFailureNotification({ id: 'failure', button, userMessage: getUserMessage(error) }),
    );
  }
  await waitUntilIdle(context);
}
