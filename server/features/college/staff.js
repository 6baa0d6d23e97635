import { and, eq, inArray, isNull, not } from 'drizzle-orm';
import { ApiError } from '../../platform/errors.js';
import { users } from '../accounts/tables.js';
import { courses } from './tables.js';

/** Returns a Map from email to user id for the active users who have one of `roles`. */
export async function mapStaffIdsByEmail({ db }, roles) {
  const staff = await db
    .select({ id: users.id, email: users.email })
    .from(users)
    .where(and(inArray(users.role, roles), users.emailConfirmed, isNull(users.deactivatedAt)));
  return new Map(staff.map(({ id, email }) => [email, id]));
}

export async function bindInstructor({ db }, { user }) {
  if (user.role !== 'instructor') return;
  await db
    .update(courses)
    .set({ instructorId: user.id })
    .where(eq(courses.instructorEmail, user.email));
}

/** Refuses to delete an instructor who has current courses, and erases their email from old ones. */
export async function unbindInstructor({ db }, { user }) {
  const isOwnCourse = eq(courses.instructorId, user.id);
  if ((await db.$count(courses, and(isOwnCourse, not(courses.isArchived)))) > 0) {
    const message = 'The college must reassign the courses of this instructor first.';
    throw new ApiError(409, 'instructor_has_courses', message);
  }
  await db.update(courses).set({ instructorEmail: null }).where(isOwnCourse);
}
