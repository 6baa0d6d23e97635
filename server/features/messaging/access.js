import { ENROLLED_STATUSES } from '@larkway/domain/enrollment';
import { STAFF_ROLES } from '@larkway/domain/roles';
import { and, eq, exists, inArray, isNull, ne, not, or, sql } from 'drizzle-orm';
import { alias, unionAll } from 'drizzle-orm/pg-core';
import { users } from '../accounts/tables.js';
import { enrollments } from '../admissions/tables.js';
import { courseMembers, courses } from '../college/tables.js';
import { blocks, conversationMembers, conversations, messages } from './tables.js';

// Who may find, add and write to whom. Each condition is evaluated for the acting user, given as
// the `userId` parameter of a prepared query, against the `users` or `conversations` row in scope.

export const actingUserId = sql.placeholder('userId');

const actor = alias(users, 'actor');
const actorEnrollments = alias(enrollments, 'actor_enrollments');
const ROW_MARKER = { marker: sql`1` };

/** Matches the `conversationMembers` rows of the acting user's current conversations. */
export const isOwnMembership = and(
  eq(conversationMembers.userId, actingUserId),
  isNull(conversationMembers.leftAt)
);

export const isConversationMembership = eq(conversationMembers.conversationId, conversations.id);

export const isOwnConversation = (db) =>
  exists(
    db
      .select(ROW_MARKER)
      .from(conversationMembers)
      .where(and(isConversationMembership, isOwnMembership))
  );

export const isStaffUser = inArray(users.role, STAFF_ROLES).inlineParams();

/** Selects the ids of the courses that `userId` takes or teaches. */
export const selectCourseIds = (db, userId) =>
  unionAll(
    db
      .select({ id: courseMembers.courseId })
      .from(courseMembers)
      .where(eq(courseMembers.userId, userId)),
    db.select({ id: courses.id }).from(courses).where(eq(courses.instructorId, userId))
  );

// Unlike IN, this makes PostgreSQL start from the subquery's few ids and look each one up.
const isAmongIds = (column, idQuery) => sql`${column} = any(array${idQuery})`;

export const isOwnCourse = (db, courseId) =>
  isAmongIds(courseId, selectCourseIds(db, actingUserId));

export const sharesCourse = (db) =>
  isAmongIds(
    users.id,
    unionAll(
      db
        .select({ id: courseMembers.userId })
        .from(courseMembers)
        .where(isOwnCourse(db, courseMembers.courseId)),
      db.select({ id: courses.instructorId }).from(courses).where(isOwnCourse(db, courses.id))
    )
  );

const sharesProgram = (db) =>
  exists(
    db
      .select(ROW_MARKER)
      .from(enrollments)
      .innerJoin(actorEnrollments, eq(actorEnrollments.programId, enrollments.programId))
      .where(
        and(
          eq(enrollments.userId, users.id),
          eq(actorEnrollments.userId, actingUserId),
          inArray(enrollments.status, ENROLLED_STATUSES).inlineParams(),
          inArray(actorEnrollments.status, ENROLLED_STATUSES).inlineParams()
        )
      )
  );

const isActorAdvisor = (db) =>
  exists(
    db
      .select(ROW_MARKER)
      .from(actor)
      .where(and(eq(actor.id, actingUserId), eq(actor.role, 'advisor')))
  );

const hasBlocked = (db, blockerId, blockedId) =>
  exists(
    db
      .select(ROW_MARKER)
      .from(blocks)
      .where(and(eq(blocks.blockerId, blockerId), eq(blocks.blockedId, blockedId)))
  );

/** Another active user, with no block in either direction. */
export const isAvailable = (db) =>
  and(
    ne(users.id, actingUserId),
    isNull(users.deactivatedAt),
    not(hasBlocked(db, actingUserId, users.id)),
    not(hasBlocked(db, users.id, actingUserId))
  );

/**
 * Search lists staff and course-mates, and advisors find everyone. The alternatives are separate
 * conditions, because a search needs a different index for each.
 */
export const listSearchConditions = (db, matchName) => [
  and(isStaffUser, matchName(users.publicSearchName)),
  and(isActorAdvisor(db), matchName(users.searchName)),
  // IS TRUE rules out the name index, which would read the whole college's matches to filter a class.
  and(sharesCourse(db), sql`(${matchName(users.publicSearchName)}) is true`),
];

const isReachable = (db) =>
  or(isStaffUser, isActorAdvisor(db), sharesProgram(db), sharesCourse(db));

/** A conversation can be started with staff, and with people who share a course or a program. */
export const canAddUser = (db) => and(isAvailable(db), isReachable(db));

/** A member can write to a group. A direct chat needs a partner who is reachable or wrote first. */
export function canWriteToConversation(db) {
  const hasWritten = exists(
    db
      .select(ROW_MARKER)
      .from(messages)
      .where(and(eq(messages.senderId, users.id), eq(messages.conversationId, conversations.id)))
  );
  const canWriteToPartner = db
    .select({ isAllowed: and(isAvailable(db), or(isReachable(db), hasWritten)) })
    .from(conversationMembers)
    .innerJoin(users, eq(users.id, conversationMembers.userId))
    .where(and(isConversationMembership, ne(conversationMembers.userId, actingUserId)))
    .limit(sql`1`);
  return and(isOwnConversation(db), or(eq(conversations.type, 'group'), canWriteToPartner));
}
