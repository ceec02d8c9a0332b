import { requestStatusNotification } from './statusRequest';
import { syncNotifications } from './syncNotifications';

/** Resolves with 'granted' or 'denied'. */
export async function requestNotificationPermission(context) {
  const notifPermission = await context.services.notifier.requestPermission();
  context.store.setState({ notifPermission });
  requestStatusNotification(context);
  await syncNotifications(context);
  return notifPermission;
}

export const openAppSettings = ({ services }) => services.systemSettings.openAppSettings();

export const openExactAlarmSettings = ({ services }) =>
  services.systemSettings.openExactAlarmSettings();
