/** Makes the next sync replace all delivered notifications with a current status notification. */
export function requestStatusNotification({ notifications }, { headline, undoEntry } = {}) {
  notifications.statusRequest = { headline, undoEntry };
}
