export const calendarFeature = {};
