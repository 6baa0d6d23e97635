import { listDayKeys } from '@larkway/domain/calendarDays';
import { getWeekdayIndex, MINUTE_MS, resolveWallClock } from '@larkway/domain/time';
import { getCourseKey } from '../college/file/apply.js';

export const buildHolidayRows = (file) =>
  file.holidays.map(({ name, date, until = date }) => ({
    key: `${date}/${name.en}`,
    name,
    startDate: date,
    endDate: until,
  }));

function listTeachingDays(term, holidayRows) {
  return listDayKeys(term.start, term.end).filter(
    (dayKey) =>
      !holidayRows.some(({ startDate, endDate }) => startDate <= dayKey && dayKey <= endDate)
  );
}

function resolvePlannedTimes(dayKey, { start, end }, timeZone) {
  const plannedStartAt = resolveWallClock(dayKey, start, timeZone);
  return {
    plannedStartAt,
    plannedEndAt: new Date(plannedStartAt.getTime() + (end - start) * MINUTE_MS),
  };
}

function buildMeetingRows(file, course, courseKey, courseId) {
  const term = file.terms.find(({ key }) => key === course.term);
  return listTeachingDays(term, buildHolidayRows(file)).flatMap((dayKey) =>
    course.meetings
      .filter(({ days }) => days.includes(getWeekdayIndex(dayKey)))
      .map((meeting, meetingIndex) => ({
        key: `${courseKey}/${dayKey}/${meetingIndex + 1}`,
        kind: 'class',
        courseId,
        hostEmail: course.instructor,
        title: course.title,
        ...resolvePlannedTimes(dayKey, meeting, file.timeZone),
      }))
  );
}

const buildSessionRows = (file, termIds) =>
  file.sessions.map((session) => ({
    key: session.key,
    kind: session.kind,
    termId: termIds.get(session.term),
    hostEmail: session.host,
    title: session.title,
    note: session.note ?? null,
    ...resolvePlannedTimes(session.date, session, file.timeZone),
  }));

/** Returns a row for each session of the college file and each class meeting outside its holidays. */
export function buildPlannedEventRows({ file, termIds, courseIds }) {
  const meetingRows = file.programs.flatMap((program) =>
    program.courses.flatMap((course) => {
      const courseKey = getCourseKey(program.key, course.term, course.code);
      return buildMeetingRows(file, course, courseKey, courseIds.get(courseKey));
    })
  );
  return [...meetingRows, ...buildSessionRows(file, termIds)];
}
