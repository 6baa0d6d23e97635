import { VIEW_ACTIONS } from '@larkway/domain/advising';
import { and, eq, isNotNull, notInArray } from 'drizzle-orm';
import { users } from '../accounts/tables.js';
import { activity } from '../activity/tables.js';
import { courseMembers, courses } from '../college/tables.js';
import { createNotices } from './service.js';

const ADVISOR_KINDS = {
  enrollment_confirmed: 'applicant_confirmed',
  application_withdrawn: 'applicant_withdrew',
  enrollment_withdrawn: 'applicant_withdrew',
};

/** Notifies every advisor who has changed the user's records. */
async function notifyAdvisors(transaction, userId, kind) {
  const advisors = await transaction.db
    .selectDistinct({ id: users.id })
    .from(activity)
    .innerJoin(users, and(eq(users.id, activity.actorId), eq(users.role, 'advisor')))
    .where(and(eq(activity.userId, userId), notInArray(activity.action, VIEW_ACTIONS)));
  const advisorIds = advisors.map(({ id }) => id);
  const notice = { kind, subjectId: userId, link: `applicants/${userId}` };
  await createNotices(transaction, advisorIds, notice);
}

async function notifyInstructors(transaction, userId) {
  const joinedCourses = await transaction.db
    .select({ id: courses.id, title: courses.title, instructorId: courses.instructorId })
    .from(courseMembers)
    .innerJoin(courses, eq(courses.id, courseMembers.courseId))
    .where(and(eq(courseMembers.userId, userId), isNotNull(courses.instructorId)));
  for (const { id, title, instructorId } of joinedCourses) {
    await createNotices(transaction, [instructorId], {
      kind: 'student_joined',
      subjectId: userId,
      link: `courses/${id}`,
      params: { title },
    });
  }
}

export async function notifyStaff(transaction, { userId, action }) {
  if (action in ADVISOR_KINDS) await notifyAdvisors(transaction, userId, ADVISOR_KINDS[action]);
  if (action === 'enrollment_confirmed') await notifyInstructors(transaction, userId);
}
