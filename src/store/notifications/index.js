import { combineCleanups } from '../../utils/cleanup.js';
import { openLink } from '../shell.js';
import { showNotice } from './display.js';
import { permissionSlice, watchPermission } from './permission.js';
import { connectPushGateway } from './pushGateway.js';
import { startReminderScheduler } from './reminders.js';
import { reminderSourcesSlice, watchReminderSources } from './reminderSources.js';

export { showNotification } from './display.js';

const startNotifications = (store, services) =>
  combineCleanups([
    services.device.notifications.subscribe((link) => store.dispatch(openLink(link))),
    services.socket.subscribe('notice:new', (notice) => store.dispatch(showNotice(notice))),
    watchPermission(store, services),
    watchReminderSources(store),
    startReminderScheduler(store, services),
    connectPushGateway(store, services),
  ]);

const clearNotifications = ({ device }) =>
  Promise.all([device.notifications.cancelAll(), device.pushGateway?.unregister()]);

export const notificationsModule = {
  slices: { device: [permissionSlice], cache: [reminderSourcesSlice] },
  start: startNotifications,
  clear: { cache: clearNotifications },
};
