import { ENROLLED_STATUSES } from '@larkway/domain/enrollment';
import { and, eq, inArray, isNull, ne, not, notInArray, or, sql } from 'drizzle-orm';
import { applications, enrollments } from '../admissions/tables.js';
import { courseMembers } from '../college/tables.js';
import { events } from './tables.js';

// An event is seen by its owner, its host and the members of its course. Without a course, it is
// seen by the people of its term whose admission matches the condition for its kind.
const TERM_AUDIENCES = {
  orientation: inArray(enrollments.status, ENROLLED_STATUSES),
  live: and(
    notInArray(applications.status, ['declined', 'withdrawn']),
    or(isNull(enrollments.status), ne(enrollments.status, 'withdrawn'))
  ),
};

const selectTermAudience = (db, kind, column, condition) =>
  db
    .select({ id: column })
    .from(applications)
    .leftJoin(enrollments, eq(enrollments.applicationId, applications.id))
    .where(and(condition, applications.isCurrent, TERM_AUDIENCES[kind]));

const selectCourseAudience = (db, column, condition) =>
  db.select({ id: column }).from(courseMembers).where(condition);

/** Returns the condition on `events` for those that `userId`, a value or a placeholder, may see. */
export function matchVisibleEvents(db, userId) {
  const courseIds = selectCourseAudience(
    db,
    courseMembers.courseId,
    eq(courseMembers.userId, userId)
  );
  const termConditions = Object.keys(TERM_AUDIENCES).map((kind) => {
    const termId = selectTermAudience(
      db,
      kind,
      applications.termId,
      eq(applications.userId, userId)
    );
    return and(eq(events.termId, sql`${termId}`), eq(events.kind, kind), isNull(events.courseId));
  });
  return and(
    not(events.isArchived),
    or(
      eq(events.ownerId, userId),
      eq(events.hostId, userId),
      // Unlike `in (subquery)`, an array lets PostgreSQL use an index for each branch of the OR.
      sql`${events.courseId} = any(array${courseIds})`,
      ...termConditions
    )
  );
}

function listMembers(db, { kind, courseId, termId }) {
  if (courseId) {
    return selectCourseAudience(db, courseMembers.userId, eq(courseMembers.courseId, courseId));
  }
  if (!termId) return [];
  return selectTermAudience(db, kind, applications.userId, eq(applications.termId, termId));
}

/** Lists the ids of everyone who sees `event`, a row or a fact, its host included. */
export async function listAudienceIds({ db }, event) {
  if (event.isArchived) return [];
  const members = await listMembers(db, event);
  const userIds = [event.ownerId, event.hostId, ...members.map(({ id }) => id)];
  return [...new Set(userIds.filter(Boolean))];
}
