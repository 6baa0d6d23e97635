import { localizeText } from '@larkway/domain/languages';
import { and, desc, eq, inArray, max, sql } from 'drizzle-orm';
import { ApiError } from '../../platform/errors.js';
import { users } from '../accounts/tables.js';
import { matchUserName } from '../accounts/users.js';
import { activity } from '../activity/tables.js';
import { courses } from '../college/tables.js';
import { actingUserId, canAddUser, canFindUser, isStaffUser, selectCourseIds } from './access.js';
import { getPersonFields, serializePerson } from './records.js';

const MAX_RESULT_COUNT = 30;

const isOwnCourse = (db) => inArray(courses.id, selectCourseIds(db, actingUserId));

function selectPeople(db, condition, ordering) {
  const sharedCourse = db
    .select({ title: courses.title })
    .from(courses)
    .where(and(isOwnCourse(db), inArray(courses.id, selectCourseIds(db, users.id))))
    .orderBy(courses.code)
    .limit(1);
  return db
    .select({ ...getPersonFields(users), sharedCourse: sql`${sharedCourse}` })
    .from(users)
    .where(and(condition, canFindUser(db)))
    .orderBy(...ordering, users.searchName, users.id)
    .limit(MAX_RESULT_COUNT);
}

/** The user's own instructors come first, then advisors, then other instructors. */
function selectSuggestions(db) {
  const instructorIds = db
    .select({ id: courses.instructorId })
    .from(courses)
    .where(isOwnCourse(db));
  const isOwnInstructor = sql`(${inArray(users.id, instructorIds)}) is true`;
  return selectPeople(db, isStaffUser, [desc(isOwnInstructor), users.role]);
}

/** Searches by name, or suggests staff if `searchText` is empty. */
export async function searchPeople({ db }, user, searchText) {
  const query = searchText
    ? selectPeople(db, matchUserName(searchText), [])
    : selectSuggestions(db);
  const rows = await query.execute({ userId: user.id });
  const items = rows.map((row) => ({
    ...serializePerson(row),
    sharedCourse: localizeText(row.sharedCourse, user.language),
  }));
  return { items, next: null };
}

/** Returns the id of the advisor who last changed the user's records, or else of any advisor. */
export async function getOwnAdvisorId({ db }, userId) {
  const lastActivityId = db
    .select({ id: max(activity.id) })
    .from(activity)
    .where(
      and(
        eq(activity.userId, userId),
        eq(activity.actorId, users.id),
        sql`${activity.action} not in ('applicant_viewed', 'document_viewed')`
      )
    );
  // The hash spreads applicants over the advisors, and gives each the same one every time.
  const pairHash = sql`md5(${users.id}::text || ${userId})`;
  const [advisor] = await db
    .select({ id: users.id })
    .from(users)
    .where(and(eq(users.role, 'advisor'), canAddUser(db)))
    .orderBy(sql`${lastActivityId} desc nulls last`, pairHash)
    .limit(1)
    .execute({ userId });
  if (!advisor) throw new ApiError(409, 'no_advisor', 'The college has no available advisor.');
  return advisor.id;
}
