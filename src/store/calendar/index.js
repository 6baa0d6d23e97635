export const calendarModule = {};
