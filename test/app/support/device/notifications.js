export const createNotificationAdapters = () => ({});
