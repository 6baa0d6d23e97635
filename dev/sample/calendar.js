import { movePeriodToDay } from '@larkway/domain/calendarDays';
import { addDaysToKey, getDayKey, resolveWallClock } from '@larkway/domain/time';
import { getCollege } from '../../server/features/college/service.js';

/** `dayOffsets` count from today. `hours` is the start and the end; past 24 is the next day. */
const PERSONAL_EVENTS = {
  theo: [
    {
      title: 'Evening shift',
      note: 'Front register. Bring the new badge.',
      hours: [17, 20],
      dayOffsets: [0, -6, -2, 3, 7, 10, 14],
    },
    {
      title: 'Study group',
      note: 'Chapter 4, with Imani and Jun.',
      hours: [16, 17.5],
      dayOffsets: [0, 7],
    },
    { title: 'Dentist', hours: [13, 14], dayOffsets: [5] },
  ],
  imani: [{ title: 'Night shift', hours: [22, 30], dayOffsets: [1, 8, 15] }],
  marisol: [
    { title: 'Clinic shift', hours: [8, 14], dayOffsets: [0, -3, -1, 3, 4, 6, 10, 11, 13] },
    { title: 'Pick up Sofía', hours: [15, 15.5], dayOffsets: [0, 4, 11] },
    {
      title: 'Ask for my transcript',
      note: 'The school office closes at four.',
      hours: [14.5, 15.5],
      dayOffsets: [3],
    },
  ],
  dana: [{ title: 'Admissions team meeting', hours: [9, 10], dayOffsets: [0, 7, 14] }],
  astrid: [{ title: 'Grade quizzes', hours: [10, 12], dayOffsets: [5] }],
};

export async function seedCalendar({ context }, users) {
  const { timeZone } = await getCollege(context);
  const today = getDayKey(context.clock.now(), timeZone);

  for (const [name, templates] of Object.entries(PERSONAL_EVENTS)) {
    const { api } = users[name];
    for (const { hours, dayOffsets, ...fields } of templates) {
      const [firstDayKey, ...otherDayKeys] = dayOffsets.map((offset) =>
        addDaysToKey(today, offset)
      );
      const [startAt, endAt] = hours.map((hour) =>
        resolveWallClock(firstDayKey, hour * 60, timeZone)
      );
      const event = await api.post('/events', { ...fields, startAt, endAt });
      const periods = otherDayKeys.map((dayKey) => movePeriodToDay(event, dayKey, timeZone));
      if (periods.length > 0) await api.post(`/events/${event.id}/copies`, { periods });
    }
  }
}
