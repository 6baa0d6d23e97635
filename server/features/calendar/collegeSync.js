import { randomUUID } from 'node:crypto';
import { isDeepStrictEqual } from 'node:util';
import { STAFF_ROLES } from '@larkway/domain/roles';
import { and, eq, inArray, isNotNull, isNull, sql } from 'drizzle-orm';
import { syncRows } from '../college/file/syncRows.js';
import { mapStaffIdsByEmail } from '../college/staff.js';
import { courses } from '../college/tables.js';
import { buildHolidayRows, buildPlannedEventRows } from './collegeEvents.js';
import { events, holidays } from './tables.js';

async function mapStoredRowsByKey({ db }) {
  const rows = await db.select().from(events).where(isNotNull(events.key));
  return new Map(rows.map((row) => [row.key, row]));
}

const hasSamePlan = (row, storedRow) =>
  isDeepStrictEqual(
    [row.plannedStartAt, row.plannedEndAt],
    [storedRow?.plannedStartAt, storedRow?.plannedEndAt]
  );

/** An ended event that the file moves into the future is held again, as a new event with a new room. */
async function retireRepeatedEvents({ db, clock }, rows) {
  const storedRowsByKey = await mapStoredRowsByKey({ db });
  const keys = rows
    .filter((row) => {
      const storedRow = storedRowsByKey.get(row.key);
      return storedRow?.endedAt && !hasSamePlan(row, storedRow) && row.plannedStartAt > clock.now();
    })
    .map(({ key }) => key);
  await db.update(events).set({ key: null, isArchived: true }).where(inArray(events.key, keys));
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
    .where(and(eq(courses.id, events.courseId), isNull(events.plannedStartAt)));

export async function syncCollegeEvents(transaction, appliedCollege) {
  const { file, changes } = appliedCollege;
  const instructorIds = await mapStaffIdsByEmail(transaction, ['instructor']);
  const staffIds = await mapStaffIdsByEmail(transaction, STAFF_ROLES);
  const plannedRows = buildPlannedEventRows(appliedCollege);
  await retireRepeatedEvents(transaction, plannedRows);
  const storedRowsByKey = await mapStoredRowsByKey(transaction);

  const rows = plannedRows.map((row) => {
    const storedRow = storedRowsByKey.get(row.key);
    return {
      ...row,
      // A host's move stands until the file itself changes the event's times.
      ...(!hasSamePlan(row, storedRow) && { startAt: row.plannedStartAt, endAt: row.plannedEndAt }),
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
