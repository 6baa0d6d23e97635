import { DEADLINE_TAGS } from '@larkway/domain/deadlines';
import { DEFAULT_LANGUAGE } from '@larkway/domain/languages';
import { runTransaction } from '../../platform/database/transaction.js';
import { createNotFoundError } from '../../platform/errors.js';
import { emitInvalidation, getRoleRoom, getUserRoom } from '../../platform/realtime/emit.js';
import { runIdempotently } from '../idempotency/service.js';
import { assertCourseTaught } from '../teaching/courses.js';
import { insertDeadline, moveDeadline, removeDeadline } from './changes.js';
import { getResolvedDeadline } from './states.js';

function refreshStaffScreens(transaction, instructor) {
  emitInvalidation(transaction, [getUserRoom(instructor.id)], DEADLINE_TAGS);
  emitInvalidation(transaction, [getRoleRoom('advisor')], ['Applicant']);
}

export function createCourseDeadline(context, { instructor, courseId, idempotencyKey }, input) {
  return runIdempotently(context, instructor.id, idempotencyKey, async (transaction) => {
    await assertCourseTaught(transaction, instructor, courseId);
    const title = { [DEFAULT_LANGUAGE]: input.title };
    const fields = { title, dueAt: input.dueAt, linkType: 'course', linkId: courseId };
    const deadlineId = await insertDeadline(transaction, { courseId }, fields);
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
