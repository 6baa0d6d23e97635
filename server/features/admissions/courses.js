import { ENROLLED_STATUSES, isEnrolled } from '@larkway/domain/enrollment';
import { localizeText } from '@larkway/domain/languages';
import { getDisplayName } from '@larkway/domain/names';
import { and, desc, eq, inArray, not } from 'drizzle-orm';
import { users } from '../accounts/tables.js';
import { courseMembers, courses, terms } from '../college/tables.js';
import { enrollments } from './tables.js';

/** `enrollment` is a row or the table itself. */
const matchTermCourses = (enrollment) =>
  and(eq(courses.programId, enrollment.programId), eq(courses.termId, enrollment.termId));

/** Lists a student's courses or, before confirmation, the courses that confirming would join. */
export async function listEnrollmentCourses({ db }, enrollment, language) {
  if (enrollment.status === 'withdrawn') return [];
  const memberCourseIds = db
    .select({ id: courseMembers.courseId })
    .from(courseMembers)
    .where(eq(courseMembers.userId, enrollment.userId));
  const isListed = isEnrolled(enrollment.status)
    ? inArray(courses.id, memberCourseIds)
    : matchTermCourses(enrollment);
  const rows = await db
    .select({
      course: courses,
      termName: terms.name,
      legalName: users.legalName,
      preferredName: users.preferredName,
    })
    .from(courses)
    .innerJoin(terms, eq(terms.id, courses.termId))
    .leftJoin(users, eq(users.id, courses.instructorId))
    .where(and(isListed, not(courses.isArchived)))
    .orderBy(desc(terms.startDate), courses.code);
  return rows.map(({ course, termName, ...instructor }) => ({
    id: course.id,
    programId: course.programId,
    code: course.code,
    title: localizeText(course.title, language),
    term: localizeText(termName, language),
    instructorId: course.instructorId,
    instructorName: getDisplayName(instructor),
  }));
}

async function insertMemberships({ db }, condition) {
  const memberships = db
    .select({ courseId: courses.id, userId: enrollments.userId })
    .from(enrollments)
    .innerJoin(courses, matchTermCourses(enrollments))
    .where(and(condition, not(courses.isArchived)));
  await db.insert(courseMembers).select(memberships).onConflictDoNothing();
}

export const joinTermCourses = (transaction, enrollment) =>
  insertMemberships(transaction, eq(enrollments.id, enrollment.id));

export const leaveAllCourses = ({ db }, userId) =>
  db.delete(courseMembers).where(eq(courseMembers.userId, userId));

/** Puts students who have already confirmed into the courses that a college file has just added. */
export async function joinAddedCourses(transaction, { changes, courseIds }) {
  const addedCourseIds = changes
    .filter(({ action, table }) => action === 'add' && table === 'courses')
    .map(({ key }) => courseIds.get(key));
  await insertMemberships(
    transaction,
    and(inArray(courses.id, addedCourseIds), inArray(enrollments.status, ENROLLED_STATUSES))
  );
}
