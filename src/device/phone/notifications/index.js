import notifee, { AlarmType, AndroidImportance, TriggerType } from '@notifee/react-native';
import { Platform } from 'react-native';
import { createPressSubscriber } from './presses.js';

// Android renders the title and body as HTML.
const escapeText = (text) =>
  Platform.OS === 'android' ? text.replace(/&/g, '&amp;').replace(/</g, '&lt;') : text;

async function buildNotification({ id, title, body, link, channel }) {
  const channelId = await notifee.createChannel({ ...channel, importance: AndroidImportance.HIGH });
  return {
    id,
    title: escapeText(title),
    body: escapeText(body),
    data: { link },
    // Without `pressAction`, a tap does not open the app.
    android: { channelId, smallIcon: 'ic_notification', pressAction: { id: 'default' } },
    ios: { sound: 'default' },
  };
}

async function scheduleNotification({ showAt, ...content }) {
  const notification = await buildNotification(content);
  // Notifee throws for a time that has passed, which can happen while the channel is created.
  if (showAt <= Date.now()) {
    await notifee.displayNotification(notification);
    return;
  }
  await notifee.createTriggerNotification(notification, {
    type: TriggerType.TIMESTAMP,
    timestamp: showAt,
    // This alarm type fires in Doze and needs no exact-alarm permission.
    alarmManager: { type: AlarmType.SET_AND_ALLOW_WHILE_IDLE },
  });
}

export const createNotificationAdapters = () => ({
  notifications: {
    display: async (content) => notifee.displayNotification(await buildNotification(content)),
    dismiss: (id) => notifee.cancelDisplayedNotification(id),
    schedule: scheduleNotification,
    listScheduledIds: () => notifee.getTriggerNotificationIds(),
    cancelScheduled: (ids) => notifee.cancelTriggerNotifications(ids),
    cancelAll: () => notifee.cancelAllNotifications(),
    subscribe: createPressSubscriber(),
  },
});
