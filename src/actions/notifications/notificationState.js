import pLimit from 'p-limit';
import { getFormatter, getNow } from '../contextHelpers';

/** The notification state that lives only in memory, at `context.notifications`. */
export function createNotificationState() {
  return {
    enqueueSync: pLimit(1),
    schedule: [],
    statusRequest: null,
    // Timed alerts just recorded, whose notification may or may not have reached the user.
    dueAlerts: [],
    // Alerts to post as notifications at the next sync.
    unpostedAlerts: [],
    shownBannerIds: new Set(),
    shouldRescheduleAll: false,
  };
}

/** Returns the `state` argument of the functions in lib/notificationContent. */
export function getContentState(context) {
  const { activeRecord, presets, settings } = context.store.getState();
  return {
    record: activeRecord,
    presets,
    settings,
    formatter: getFormatter(context),
    now: getNow(context),
  };
}
