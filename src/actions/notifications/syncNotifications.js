import { findById } from '../../domain/collections';
import { buildNotificationSchedule } from '../../domain/notificationSchedule';
import {
  createAlertNotifications,
  createScheduledNotification,
  createStatusNotification,
} from '../../lib/notificationContent';
import { getNow } from '../contextHelpers';
import { cancelTimer, setTimer } from '../timers';
import { showDueBanners } from './banners';
import { getContentState } from './notificationState';

function scheduleNextBanner(context) {
  const nextItem = context.notifications.schedule.find(
    ({ deliverAt }) => deliverAt > getNow(context),
  );
  cancelTimer(context, 'banner');
  if (!nextItem) return;
  setTimer(context, { name: 'banner', dueAt: nextItem.deliverAt }, () => {
    showDueBanners(context);
    scheduleNextBanner(context);
  });
}

function listImmediateNotifications(context, statusRequest, state) {
  const firedAlerts = context.notifications.unpostedAlerts
    .splice(0)
    .filter(({ id }) => findById(state.record?.event.firedAlerts ?? [], id));
  const alertItems = createAlertNotifications(firedAlerts, state);
  const hasStatus = statusRequest && (state.record || statusRequest.headline);
  if (!hasStatus) return alertItems;
  const id = `status_${context.services.random.createId()}`;
  return [createStatusNotification({ ...statusRequest, id }, state), ...alertItems];
}

/** Cancels the pending notifications that differ from `schedule` and returns the missing ones. */
async function cancelOutdated({ notifications, services: { notifier } }, schedule) {
  const { shouldRescheduleAll } = notifications;
  notifications.shouldRescheduleAll = false;

  const pending = await notifier.listPending();
  const isCurrent = (item) =>
    !shouldRescheduleAll && JSON.stringify(item) === JSON.stringify(findById(schedule, item.id));
  const currentIds = pending.filter(isCurrent).map(({ id }) => id);
  const outdatedIds = pending.map(({ id }) => id).filter((id) => !currentIds.includes(id));
  if (outdatedIds.length > 0) await notifier.cancel(outdatedIds);
  return schedule.filter(({ id }) => !currentIds.includes(id));
}

async function refreshPermission({ services, store }) {
  const permission = await services.notifier.getPermission();
  // Android reports a refusal that may be asked again as 'unknown'.
  const isKnownRefusal = permission === 'unknown' && store.getState().notifPermission === 'denied';
  if (!isKnownRefusal) store.setState({ notifPermission: permission });
  return permission;
}

async function runSync(context) {
  const { notifications, services, store } = context;
  const permission = await refreshPermission(context);
  const state = getContentState(context);
  const schedule = buildNotificationSchedule(state).map((item) =>
    createScheduledNotification(item, state),
  );
  const { statusRequest } = notifications;
  Object.assign(notifications, { schedule, statusRequest: null });
  scheduleNextBanner(context);

  const immediateItems = listImmediateNotifications(context, statusRequest, state);
  if (statusRequest) await services.notifier.dismissAll();
  const missingItems = await cancelOutdated(context, schedule);
  if (permission !== 'granted') return;

  const results = [];
  for (const item of [...immediateItems, ...missingItems]) {
    results.push(await services.notifier.schedule(item));
  }
  store.setState({ isSchedulingFailed: results.some(({ ok }) => !ok) });
}

/** Makes the system's pending notifications equal to the schedule, changing only what differs. */
export function syncNotifications(context) {
  return context.notifications.enqueueSync(async () => {
    try {
      await runSync(context);
    } catch (error) {
      context.store.setState({ isSchedulingFailed: true });
      throw error;
    }
  });
}
