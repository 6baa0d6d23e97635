import { canTransitionApplication, createSubmissionSchema } from '@larkway/domain/application';
import { canWithdrawApplication } from '@larkway/domain/enrollment';
import { createProfileSchema } from '@larkway/domain/profile';
import { eq } from 'drizzle-orm';
import { requireFound } from '../../platform/errors.js';
import { parseInput } from '../../platform/http/input.js';
import { findUser } from '../accounts/users.js';
import { recordApplicantChange } from '../activity/service.js';
import {
  createNoOpenTermError,
  findNextOpenTerm,
  getCollegeToday,
  serializeProgram,
} from '../college/service.js';
import { createTransitionError, getAdmissionStatuses, modifyAdmission } from './admission.js';
import { assertProgramOpen } from './drafts.js';
import { applications, enrollments } from './tables.js';

// Repeating a transition changes nothing and succeeds, so a double tap or a retry is harmless.

/** Returns the Application record, or null if the user has not started one. */
export function serializeApplication({ application, enrollment, program, term }, language) {
  if (!application) return null;
  const { isCurrent, termId, ...fields } = application;
  return {
    ...fields,
    program: program && serializeProgram(program, term, language),
    enrollmentStatus: enrollment?.status ?? null,
  };
}

function assertTransition(application, status) {
  if (!canTransitionApplication(application.status, status)) {
    throw createTransitionError('application', application.status, status);
  }
}

async function transitionApplication(transaction, actorId, application, changes) {
  assertTransition(application, changes.status);
  await transaction.db
    .update(applications)
    .set({ ...changes, updatedAt: transaction.clock.now() })
    .where(eq(applications.id, application.id));
  await recordApplicantChange(transaction, {
    userId: application.userId,
    actorId,
    action: `application_${changes.status}`,
  });
}

const updateEnrollment = ({ db }, application, changes) =>
  db.update(enrollments).set(changes).where(eq(enrollments.applicationId, application.id));

async function assertSubmittable(transaction, application) {
  assertTransition(application, 'submitted');
  const today = await getCollegeToday(transaction);
  const user = await findUser(transaction, application.userId);
  const schema = createSubmissionSchema(today).extend(createProfileSchema(today).shape);
  parseInput(schema, { ...user, ...application });
  await assertProgramOpen(transaction, application.programId);
}

export function submitApplication(context, userId) {
  return modifyAdmission(context, userId, async (transaction, { application }) => {
    if (['submitted', 'under_review'].includes(requireFound(application).status)) return;
    await assertSubmittable(transaction, application);
    const term = await findNextOpenTerm(transaction);
    if (!term) throw createNoOpenTermError();

    await transaction.db.insert(enrollments).values({
      userId,
      applicationId: application.id,
      programId: application.programId,
      termId: term.id,
    });
    await transitionApplication(transaction, userId, application, {
      status: 'submitted',
      termId: term.id,
      submittedAt: transaction.clock.now(),
    });
  });
}

export function startApplicationReview(context, advisor, userId) {
  return modifyAdmission(context, userId, async (transaction, { application }) => {
    if (requireFound(application).status === 'under_review') return;
    await transitionApplication(transaction, advisor.id, application, { status: 'under_review' });
  });
}

/** `status` is 'offered' or 'declined'. */
export function decideApplication(context, advisor, userId, status) {
  return modifyAdmission(context, userId, async (transaction, { application }) => {
    if (requireFound(application).status === status) return;
    const enrollmentChanges =
      status === 'offered'
        ? { status, offeredAt: transaction.clock.now() }
        : { status: 'withdrawn' };
    await updateEnrollment(transaction, application, enrollmentChanges);
    await transitionApplication(transaction, advisor.id, application, { status });
  });
}

export function withdrawApplication(context, userId) {
  return modifyAdmission(context, userId, async (transaction, admission) => {
    const application = requireFound(admission.application);
    if (application.status === 'withdrawn') return;
    if (!canWithdrawApplication(getAdmissionStatuses(admission))) {
      throw createTransitionError('application', application.status, 'withdrawn');
    }
    await updateEnrollment(transaction, application, { status: 'withdrawn' });
    await transitionApplication(transaction, userId, application, { status: 'withdrawn' });
  });
}
