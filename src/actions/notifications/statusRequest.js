/**
 * Makes the next sync replace all delivered notifications with a current status notification.
 * `firedAlerts` accumulate until then, so that a second quick tap cannot drop an alert.
 */
export function requestStatusNotification(
  { notifications },
  { headline, undoEntry, firedAlerts = [] } = {},
) {
  const earlierAlerts = notifications.statusRequest?.firedAlerts ?? [];
  notifications.statusRequest = {
    headline,
    undoEntry,
    firedAlerts: [...earlierAlerts, ...firedAlerts],
  };
}
