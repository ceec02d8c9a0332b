import { isLimitAlert } from '../../domain/alerts';
import { findById, removeById } from '../../domain/collections';
import { MS_PER_MINUTE } from '../../domain/dates';
import { createAlertNotifications } from '../../lib/notificationContent';
import { canSystemDeliver } from '../../store/appStore';
import { getNow } from '../contextHelpers';
import { getContentState } from './notificationState';

// An item overdue by more than this fell due in the background.
const FOREGROUND_TOLERANCE_MS = 5000;
// A banner covers the header, and the light that it states goes out of date.
const BANNER_TIMEOUT_MS = 3 * MS_PER_MINUTE;

/** Puts `notification` on top, in place of an earlier banner from the same reminder or alert. */
export function showBanner(context, notification) {
  context.notifications.shownBannerIds.add(notification.id);
  const expiresAt = getNow(context).getTime() + BANNER_TIMEOUT_MS;
  context.store.setState(({ banners }) => ({
    banners: [
      { ...notification, expiresAt },
      ...banners.filter(({ sourceId }) => sourceId !== notification.sourceId),
    ],
  }));
}

export function dismissBanner(context, bannerId) {
  context.store.setState(({ banners }) => ({ banners: removeById(banners, bannerId) }));
}

/** Shows alerts that a change has just fired: as banners, or else as notifications at the next sync. */
export function announceAlerts(context, firedAlerts) {
  if (!context.services.appState.isActive()) {
    context.notifications.unpostedAlerts.push(...firedAlerts);
    return;
  }
  createAlertNotifications(firedAlerts, getContentState(context)).forEach((notification) =>
    showBanner(context, notification),
  );
}

/** A change outdates every banner except a limit alert that it has not reverted. */
export function removeOutdatedBanners({ store }) {
  const { banners, activeRecord } = store.getState();
  const limitAlerts =
    activeRecord?.event.firedAlerts.filter(({ alert }) => isLimitAlert(alert)) ?? [];
  store.setState({ banners: banners.filter(({ id }) => findById(limitAlerts, id)) });
}

export function removeExpiredBanners(context) {
  context.store.setState(({ banners }) => ({
    banners: banners.filter(({ expiresAt }) => expiresAt > getNow(context)),
  }));
}

/** Shows the scheduled notifications that have fallen due and that the system did not show. */
export function showDueBanners(context) {
  const { notifications, services, store } = context;
  if (!services.appState.isActive()) return;
  const now = getNow(context);

  notifications.schedule
    .filter(({ deliverAt }) => deliverAt <= now)
    .filter(
      ({ deliverAt }) =>
        !canSystemDeliver(store.getState()) || now - deliverAt <= FOREGROUND_TOLERANCE_MS,
    )
    .forEach((notification) => showBanner(context, notification));
  notifications.schedule = notifications.schedule.filter(({ deliverAt }) => deliverAt > now);
}
