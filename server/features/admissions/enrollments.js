import { listBlockingItems } from '@larkway/domain/documents';
import {
  canTransitionEnrollment,
  isEnrolled,
  resolveEnrollmentStatus,
} from '@larkway/domain/enrollment';
import { localizeText } from '@larkway/domain/languages';
import { and, eq, inArray, lte } from 'drizzle-orm';
import { ApiError, requireFound } from '../../platform/errors.js';
import { emitInvalidation, getRoleRoom } from '../../platform/realtime/emit.js';
import { updateAccount } from '../accounts/users.js';
import { recordApplicantChange } from '../activity/service.js';
import { findCollege, getCollegeToday, serializeProgram } from '../college/service.js';
import { terms } from '../college/tables.js';
import { listChecklistItems } from '../documents/checklist.js';
import { createTransitionError, loadAdmission, modifyAdmission } from './admission.js';
import { joinTermCourses, leaveAllCourses, listEnrollmentCourses } from './courses.js';
import { enrollments } from './tables.js';

/** Returns the Enrollment record, or null before the application is submitted. */
export async function getEnrollment(context, userId, language) {
  const { enrollment, application, program, term } = await loadAdmission(context, userId);
  if (!enrollment) return null;
  const [today, courses, checklistItems] = await Promise.all([
    getCollegeToday(context),
    listEnrollmentCourses(context, enrollment, language),
    listChecklistItems(context, userId, language),
  ]);
  return {
    id: enrollment.id,
    userId,
    programId: program.id,
    term: localizeText(term.name, language),
    status: resolveEnrollmentStatus(enrollment.status, term.startDate, today),
    confirmedAt: enrollment.confirmedAt,
    applicationStatus: application.status,
    program: serializeProgram(program, term, language),
    courses,
    blockingDocuments: listBlockingItems(checklistItems),
  };
}

async function transitionEnrollment(transaction, { id, userId }, { role, action, changes }) {
  await transaction.db.update(enrollments).set(changes).where(eq(enrollments.id, id));
  await updateAccount(transaction, userId, { role });
  await recordApplicantChange(transaction, { userId, actorId: userId, action });
  emitInvalidation(transaction, [getRoleRoom('instructor')], ['Courses']);
}

async function assertDocumentsAccepted(transaction, user) {
  const blockingItems = listBlockingItems(
    await listChecklistItems(transaction, user.id, user.language)
  );
  if (blockingItems.length === 0) return;
  const labels = blockingItems.map((item) => item.requirement.label).join(', ');
  throw new ApiError(409, 'documents_not_accepted', `Required documents not accepted: ${labels}.`);
}

export function confirmEnrollment(context, user) {
  return modifyAdmission(context, user.id, async (transaction, { enrollment, term }) => {
    if (isEnrolled(requireFound(enrollment).status)) return;
    if (!canTransitionEnrollment(enrollment.status, 'confirmed')) {
      throw createTransitionError('enrollment', enrollment.status, 'confirmed');
    }
    await assertDocumentsAccepted(transaction, user);
    await joinTermCourses(transaction, enrollment);
    const today = await getCollegeToday(transaction);
    await transitionEnrollment(transaction, enrollment, {
      role: 'student',
      action: 'enrollment_confirmed',
      changes: {
        status: resolveEnrollmentStatus('confirmed', term.startDate, today),
        confirmedAt: transaction.clock.now(),
      },
    });
  });
}

/** Before confirmation there is nothing to withdraw but the application. */
export function withdrawEnrollment(context, userId) {
  return modifyAdmission(context, userId, async (transaction, { enrollment }) => {
    if (requireFound(enrollment).status === 'withdrawn') return;
    if (!isEnrolled(enrollment.status)) {
      throw createTransitionError('enrollment', enrollment.status, 'withdrawn');
    }
    await leaveAllCourses(transaction, userId);
    await transitionEnrollment(transaction, enrollment, {
      role: 'applicant',
      action: 'enrollment_withdrawn',
      changes: { status: 'withdrawn' },
    });
  });
}

/** Stores 'active' on the confirmed enrollments of terms that have started, for lists and exports. */
export async function activateEnrollments(context) {
  if (!(await findCollege(context))) return;
  const startedTermIds = context.db
    .select({ id: terms.id })
    .from(terms)
    .where(lte(terms.startDate, await getCollegeToday(context)));
  const { rowCount } = await context.db
    .update(enrollments)
    .set({ status: 'active' })
    .where(and(eq(enrollments.status, 'confirmed'), inArray(enrollments.termId, startedTermIds)));
  if (rowCount > 0) {
    const rooms = ['applicant', 'student', 'advisor'].map(getRoleRoom);
    emitInvalidation(context, rooms, ['Enrollment', 'Applicants']);
  }
}
