import { and, eq, not } from 'drizzle-orm';
import { runTransaction } from '../../platform/database/transaction.js';
import { createNotFoundError } from '../../platform/errors.js';
import { emitInvalidation, getRoleRoom, getUserRoom } from '../../platform/realtime/emit.js';
import { courses } from '../college/tables.js';
import { runIdempotently } from '../idempotency/service.js';
import { insertDeadline, moveDeadline, removeDeadline } from './changes.js';
import { DEADLINE_TAGS } from './schedules.js';
import { getResolvedDeadline } from './states.js';

function refreshStaffScreens(transaction, instructor) {
  emitInvalidation(transaction, [getUserRoom(instructor.id)], DEADLINE_TAGS);
  emitInvalidation(transaction, [getRoleRoom('advisor')], ['Applicant']);
}

export function createCourseDeadline(context, { instructor, courseId, idempotencyKey }, input) {
  return runIdempotently(context, instructor.id, idempotencyKey, async (transaction) => {
    const isOwnCourse = and(
      eq(courses.id, courseId),
      eq(courses.instructorId, instructor.id),
      not(courses.isArchived)
    );
    if ((await transaction.db.$count(courses, isOwnCourse)) === 0) throw createNotFoundError();
    const deadlineId = await insertDeadline(
      transaction,
      { courseId },
      { title: { en: input.title }, dueAt: input.dueAt, linkType: 'course', linkId: courseId }
    );
    refreshStaffScreens(transaction, instructor);
    return { deadlineId };
  });
}

function modifyCourseDeadline(context, { instructor, courseId, deadlineId }, modifyDeadline) {
  return runTransaction(context, async (transaction) => {
    const deadline = await getResolvedDeadline(transaction, instructor.id, deadlineId);
    if (deadline.linkId !== courseId) throw createNotFoundError();
    await modifyDeadline(transaction, deadline);
    refreshStaffScreens(transaction, instructor);
  });
}

export const moveCourseDeadline = (context, target, dueAt) =>
  modifyCourseDeadline(context, target, (transaction, deadline) =>
    moveDeadline(transaction, deadline, dueAt)
  );

export const removeCourseDeadline = (context, target) =>
  modifyCourseDeadline(context, target, removeDeadline);
