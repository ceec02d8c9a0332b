import { removeById } from '../src/domain/collections';

const IOS_PENDING_LIMIT = 64;

/** Delivers by `clock`, and refuses what a phone refuses: a past trigger or a 65th pending item. */
export function createFakeNotifier(clock) {
  const pendingById = new Map();
  let actionHandler = null;

  function cancelItem(id) {
    pendingById.get(id)?.cancelTimer();
    pendingById.delete(id);
  }

  function presentItem(item) {
    notifier.presented = [
      ...removeById(notifier.presented, item.id),
      { ...item, deliveredAt: clock.getNow().getTime() },
    ];
  }

  const notifier = {
    permission: 'granted',
    promptAnswer: 'granted',
    presented: [],

    async schedule(notification) {
      const item = JSON.parse(JSON.stringify(notification));
      if (notifier.permission !== 'granted') return { ok: false };
      if (item.deliverAt === null) {
        presentItem(item);
        return { ok: true };
      }
      cancelItem(item.id);
      const delayMs = item.deliverAt - clock.getNow();
      if (delayMs <= 0 || pendingById.size >= IOS_PENDING_LIMIT) return { ok: false };
      pendingById.set(item.id, {
        item,
        cancelTimer: clock.setTimer(() => notifier.deliver(item.id), delayMs),
      });
      return { ok: true };
    },
    cancel: async (ids) => ids.forEach(cancelItem),
    listPending: async () => notifier.getPending(),
    getPermission: async () => notifier.permission,
    async dismissAll() {
      notifier.presented = [];
    },
    async requestPermission() {
      if (notifier.permission === 'unknown') notifier.permission = notifier.promptAnswer;
      return notifier.permission;
    },
    onAction(handler) {
      actionHandler = handler;
    },

    getPending: () =>
      [...pendingById.values()]
        .map(({ item }) => item)
        .sort((first, second) => first.deliverAt - second.deliverAt),
    setPermission(permission) {
      notifier.permission = permission;
    },
    deliver(id) {
      if (notifier.permission === 'granted') presentItem(pendingById.get(id).item);
      cancelItem(id);
    },
    /** Taps the button `label` of a presented item, or the item itself when `label` is null. */
    tapButton(item, label) {
      const buttonIndex =
        label === null ? null : item.buttons.findIndex((button) => button.label === label);
      if (buttonIndex === -1) {
        throw new Error(`Notification '${item.title}' has no button '${label}'`);
      }
      return actionHandler({
        key: `${item.id}_${item.deliveredAt}_${buttonIndex}`,
        notification: item,
        buttonIndex,
      });
    },
  };
  return notifier;
}
