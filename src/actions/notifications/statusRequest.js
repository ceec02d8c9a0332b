/** Makes the next sync replace all delivered notifications with a current status notification. */
export function requestStatusNotification({ notifications }, { headline, entry, canUndo } = {}) {
  notifications.statusRequest = { headline, entry, canUndo };
}
