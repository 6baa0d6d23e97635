import { createLocalPushGateway } from '../../../pushGateway.js';
import { createNotificationTray } from './tray.js';

const TRIGGER_POLL_INTERVAL_MS = 1000;

/** Scheduled notifications are kept in localStorage, so that they outlive a reload as on a phone. */
function createNotifications(phoneId) {
  const storageKey = `phone-${phoneId}/notifications`;
  const tray = createNotificationTray();
  const readScheduled = () => JSON.parse(localStorage.getItem(storageKey) ?? '[]');

  function replaceScheduled(removedIds, added = []) {
    const kept = readScheduled().filter(({ id }) => !removedIds.includes(id));
    localStorage.setItem(storageKey, JSON.stringify([...kept, ...added]));
  }

  setInterval(() => {
    for (const notification of readScheduled().filter(({ showAt }) => showAt <= Date.now())) {
      replaceScheduled([notification.id]);
      tray.show(notification);
    }
  }, TRIGGER_POLL_INTERVAL_MS);

  return {
    display: async (notification) => tray.show(notification),
    dismiss: async (id) => tray.dismiss(id),
    schedule: async (notification) => replaceScheduled([notification.id], [notification]),
    listScheduledIds: async () => readScheduled().map(({ id }) => id),
    cancelScheduled: async (ids) => replaceScheduled(ids),
    async cancelAll() {
      localStorage.removeItem(storageKey);
      tray.clear();
    },
    subscribe: tray.subscribe,
  };
}

export function createNotificationAdapters({ phoneId }) {
  const pushGateway = createLocalPushGateway();
  // For the console: larkwayPush.scheduleMessage({ kind: 'aid_awarded', link: 'aid' }, 3000)
  globalThis.larkwayPush = pushGateway;
  return { notifications: createNotifications(phoneId), pushGateway };
}
