/** Tests read `displayed` and `scheduled` (by id), and tap a notification with `press(link)`. */
export function createNotificationAdapters() {
  const displayed = [];
  const scheduled = new Map();
  let subscriber = null;
  let launchLink = null;

  const notifications = {
    displayed,
    scheduled,
    display: async (notification) => displayed.push(notification),
    async dismiss(id) {
      displayed.splice(0, Infinity, ...displayed.filter((shown) => shown.id !== id));
    },
    schedule: async (notification) => scheduled.set(notification.id, notification),
    listScheduledIds: async () => [...scheduled.keys()],
    cancelScheduled: async (ids) => ids.forEach((id) => scheduled.delete(id)),
    async cancelAll() {
      displayed.length = 0;
      scheduled.clear();
    },
    subscribe(onPress) {
      subscriber = onPress;
      if (launchLink) notifications.press(launchLink);
      return () => {
        if (subscriber === onPress) subscriber = null;
      };
    },
    press(link) {
      launchLink = subscriber ? null : link;
      subscriber?.(link);
    },
  };
  return { notifications };
}
