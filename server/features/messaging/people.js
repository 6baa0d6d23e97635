import { localizeText } from '@larkway/domain/languages';
import { and, desc, eq, inArray, max, ne, sql } from 'drizzle-orm';
import { unionAll } from 'drizzle-orm/pg-core';
import { definePreparedQuery } from '../../platform/database/queries.js';
import { ApiError } from '../../platform/errors.js';
import { users } from '../accounts/tables.js';
import { buildNameQuery, matchNameQuery } from '../accounts/users.js';
import { activity } from '../activity/tables.js';
import { courses } from '../college/tables.js';
import {
  canAddUser,
  isAvailable,
  isOwnCourse,
  isStaffUser,
  listSearchConditions,
  selectCourseIds,
  sharesCourse,
} from './access.js';
import { getPersonFields, serializePerson } from './records.js';

const RESULT_LIMIT = sql`20`;
// A short prefix matches thousands of people for an advisor, and sorting them all would be slow.
const CANDIDATE_LIMIT = sql`200`;

function selectPeople(db, condition, ordering = []) {
  const sharedCourseTitle = db
    .select({ title: courses.title })
    .from(courses)
    .where(and(isOwnCourse(db, courses.id), inArray(courses.id, selectCourseIds(db, users.id))))
    .orderBy(courses.code)
    .limit(sql`1`);
  return db
    .select({
      ...getPersonFields(users),
      sharedCourse: sql`case when ${sharesCourse(db)} then ${sharedCourseTitle} end`,
    })
    .from(users)
    .where(and(condition, isAvailable(db)))
    .orderBy(...ordering, users.publicSearchName, users.id)
    .limit(RESULT_LIMIT);
}

const selectMatches = definePreparedQuery('people_matches', (db) => {
  // The subquery hides the value from the planner, which would otherwise plan every call again.
  const matchName = (column) =>
    matchNameQuery(column, sql`(select ${sql.placeholder('nameQuery')})`);
  const idQueries = listSearchConditions(db, matchName).map((condition) =>
    db.select({ id: users.id }).from(users).where(condition).limit(CANDIDATE_LIMIT)
  );
  return selectPeople(db, inArray(users.id, unionAll(...idQueries)));
});

// The user's own instructors come first, then advisors, then other instructors.
const selectSuggestions = definePreparedQuery('people_suggestions', (db) =>
  selectPeople(db, and(isStaffUser, ne(users.searchName, '')), [
    desc(sql`(${sharesCourse(db)}) is true`),
    users.role,
  ])
);

/** Searches by name, or suggests staff if `searchText` has no words. */
export async function searchPeople(context, user, searchText) {
  const nameQuery = buildNameQuery(searchText);
  const selectRows = nameQuery ? selectMatches : selectSuggestions;
  const rows = await selectRows(context, { userId: user.id, nameQuery });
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
