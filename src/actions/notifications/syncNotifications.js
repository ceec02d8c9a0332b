import { findById } from '../../domain/collections';
import { buildNotificationSchedule } from '../../domain/notificationSchedule';
import {
  createAlertNotifications,
  createScheduledNotification,
  createStatusNotification,
  getScheduledId,
} from '../../lib/notificationContent';
import { canSystemDeliver } from '../../store/appStore';
import { getNow } from '../contextHelpers';
import { cancelTimer, setTimer } from '../timers';
import { announceAlerts, showDueBanners } from './banners';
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

/** Cancels the pending notifications that `schedule` lacks, and returns the new and changed ones. */
async function cancelOutdatedNotifications(
  { notifications, services: { notifier } },
  schedule,
  pending,
) {
  const { shouldRescheduleAll } = notifications;
  notifications.shouldRescheduleAll = false;

  const isCurrent = (item) =>
    !shouldRescheduleAll && JSON.stringify(item) === JSON.stringify(findById(schedule, item.id));
  const currentIds = pending.filter(isCurrent).map(({ id }) => id);
  // Scheduling replaces an item with the same id, so a suspension in between leaves no gap.
  const outdatedIds = pending.map(({ id }) => id).filter((id) => !findById(schedule, id));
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

/** An alert fires only once, so one that the system could not show, or is late with, is shown now. */
function announceMissedAlerts(context, pending) {
  const { notifications, store } = context;
  const firedAlerts = store.getState().activeRecord?.event.firedAlerts ?? [];
  const missedAlerts = notifications.dueAlerts.splice(0).filter(({ id, alert, firedAt }) => {
    const scheduledId = getScheduledId(alert.id, Date.parse(firedAt));
    const wasDelivered = canSystemDeliver(store.getState()) && !findById(pending, scheduledId);
    return (
      findById(firedAlerts, id) && !wasDelivered && !notifications.shownBannerIds.has(scheduledId)
    );
  });
  announceAlerts(context, missedAlerts);
}

async function runSync(context) {
  const { notifications, services, store } = context;
  const permission = await refreshPermission(context);
  const pending = await services.notifier.listPending();
  announceMissedAlerts(context, pending);
  const state = getContentState(context);
  const schedule = buildNotificationSchedule(state).map((item) =>
    createScheduledNotification(item, state),
  );
  const { statusRequest } = notifications;
  Object.assign(notifications, { schedule, statusRequest: null });
  scheduleNextBanner(context);

  const immediateItems = listImmediateNotifications(context, statusRequest, state);
  if (statusRequest) await services.notifier.dismissAll();
  const missingItems = await cancelOutdatedNotifications(context, schedule, pending);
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
