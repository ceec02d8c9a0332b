import { removeById } from '../../domain/collections';
import { createLimitAlertNotifications } from '../../lib/notificationContent';
import { getNow } from '../contextHelpers';
import { getContentState } from './notificationState';

// An item overdue by more than this fell due in the background, where the system showed it.
const FOREGROUND_TOLERANCE_MS = 5000;

/** Puts `notification` on top, in place of an earlier banner from the same reminder or alert. */
export function showBanner(context, notification) {
  context.store.setState(({ banners }) => ({
    banners: [
      notification,
      ...banners.filter(({ sourceId }) => sourceId !== notification.sourceId),
    ],
  }));
}

export function dismissBanner(context, bannerId) {
  context.store.setState(({ banners }) => ({ banners: removeById(banners, bannerId) }));
}

export function showAlertBanners(context, firedAlerts) {
  createLimitAlertNotifications(firedAlerts, getContentState(context)).forEach((notification) =>
    showBanner(context, notification),
  );
}

/** Shows the scheduled notifications that have fallen due and that the system did not show. */
export function showDueBanners(context) {
  const { notifications, services, store } = context;
  if (!services.appState.isActive()) return;
  const { notifPermission, isSchedulingFailed } = store.getState();
  const canSystemDeliver = notifPermission === 'granted' && !isSchedulingFailed;
  const now = getNow(context);

  notifications.schedule
    .filter(({ deliverAt }) => deliverAt <= now)
    .filter(({ deliverAt }) => !canSystemDeliver || now - deliverAt <= FOREGROUND_TOLERANCE_MS)
    .forEach((notification) => showBanner(context, notification));
  notifications.schedule = notifications.schedule.filter(({ deliverAt }) => deliverAt > now);
}
