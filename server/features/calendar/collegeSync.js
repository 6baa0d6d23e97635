import { randomUUID } from 'node:crypto';
import { isDeepStrictEqual } from 'node:util';
import { STAFF_ROLES } from '@larkway/domain/roles';
import { and, eq, isNotNull, isNull, sql } from 'drizzle-orm';
import { syncRows } from '../college/file/syncRows.js';
import { mapStaffIdsByEmail } from '../college/staff.js';
import { courses } from '../college/tables.js';
import { buildHolidayRows, buildPlannedEventRows } from './collegeEvents.js';
import { events, holidays } from './tables.js';

/** A host's move of an event stands until the file itself changes that event's times. */
function resolveTimes({ plannedStartAt, plannedEndAt }, storedRow) {
  const isPlanUnchanged = isDeepStrictEqual(
    [plannedStartAt, plannedEndAt],
    [storedRow?.plannedStartAt, storedRow?.plannedEndAt]
  );
  return isPlanUnchanged ? {} : { startAt: plannedStartAt, endAt: plannedEndAt };
}

/** Sessions that an instructor added are not in the file, so they follow their course. */
const syncAddedSessions = ({ db }) =>
  db
    .update(events)
    .set({
      hostId: sql`${courses.instructorId}`,
      hostEmail: sql`${courses.instructorEmail}`,
      isArchived: sql`${courses.isArchived}`,
    })
    .from(courses)
    .where(and(eq(courses.id, events.courseId), isNull(events.key)));

export async function syncCollegeEvents(transaction, appliedCollege) {
  const { file, changes } = appliedCollege;
  const instructorIds = await mapStaffIdsByEmail(transaction, ['instructor']);
  const staffIds = await mapStaffIdsByEmail(transaction, STAFF_ROLES);
  const storedRows = await transaction.db.select().from(events).where(isNotNull(events.key));
  const storedRowsByKey = new Map(storedRows.map((row) => [row.key, row]));

  const rows = buildPlannedEventRows(appliedCollege).map((row) => {
    const storedRow = storedRowsByKey.get(row.key);
    return {
      ...row,
      ...resolveTimes(row, storedRow),
      hostId: (row.courseId ? instructorIds : staffIds).get(row.hostEmail) ?? null,
      liveRoomId: storedRow?.liveRoomId ?? randomUUID(),
    };
  });
  await syncRows(transaction, holidays, buildHolidayRows(file), changes);
  await syncRows(transaction, events, rows, changes);
  await syncAddedSessions(transaction);
}

export async function bindHost({ db }, { user }) {
  const canHost = user.role === 'instructor' ? undefined : isNull(events.courseId);
  await db
    .update(events)
    .set({ hostId: user.id })
    .where(and(eq(events.hostEmail, user.email), canHost));
}

export async function eraseHostEmail({ db }, { user }) {
  await db.update(events).set({ hostEmail: null }).where(eq(events.hostId, user.id));
}
