import { getAdmissionOutcome } from '@larkway/domain/enrollment';
import { and, eq, not, sql } from 'drizzle-orm';
import { ApiError, createValidationError, requireFound } from '../../platform/errors.js';
import { runHooks } from '../../platform/hooks.js';
import { recordApplicantChange } from '../activity/service.js';
import { findCollege, findNextOpenTerm } from '../college/service.js';
import { programs } from '../college/tables.js';
import { createTransitionError, getAdmissionStatuses, modifyAdmission } from './admission.js';
import { applications } from './tables.js';

export async function assertProgramOpen({ db }, programId) {
  const isOpenProgram = and(eq(programs.id, programId), not(programs.isArchived));
  if ((await db.$count(programs, isOpenProgram)) === 0) {
    throw createValidationError({ programId: 'unknown_program' });
  }
}

async function insertDraft(transaction, userId, fields) {
  const term = await findNextOpenTerm(transaction);
  const [detail] = await transaction.db
    .insert(applications)
    .values({ ...fields, userId, termId: term?.id, updatedAt: transaction.clock.now() })
    .returning({ applicationId: applications.id, programId: applications.programId });
  await recordApplicantChange(transaction, {
    userId,
    actorId: userId,
    action: 'application_started',
    detail,
  });
}

/** Merges `changes` into the draft, creating it on the first call. */
export function saveDraft(context, userId, changes) {
  return modifyAdmission(context, userId, async (transaction, { application }) => {
    if (application && application.status !== 'draft') {
      const message = `The application is ${application.status} and read-only.`;
      throw new ApiError(409, 'application_locked', message);
    }
    if (changes.programId) await assertProgramOpen(transaction, changes.programId);
    if (!application) {
      await insertDraft(transaction, userId, changes);
      return;
    }
    await transaction.db
      .update(applications)
      .set({ ...changes, updatedAt: transaction.clock.now() })
      .where(eq(applications.id, application.id));
    await runHooks(transaction, 'onDraftSaved', { userId });
    if ('programId' in changes && changes.programId !== application.programId) {
      await recordApplicantChange(transaction, {
        userId,
        actorId: userId,
        action: 'program_chosen',
        detail: { applicationId: application.id, programId: changes.programId },
      });
    }
  });
}

/** Starts a new draft, prefilled from an application that was declined or withdrawn. */
export function restartApplication(context, userId) {
  return modifyAdmission(context, userId, async (transaction, admission) => {
    const { id, status, programId, highestEducation, schoolName, gradYear } = requireFound(
      admission.application
    );
    if (status === 'draft') return;
    if (!getAdmissionOutcome(getAdmissionStatuses(admission))) {
      throw createTransitionError('application', status, 'draft');
    }
    await transaction.db
      .update(applications)
      .set({ isCurrent: false })
      .where(eq(applications.id, id));
    await insertDraft(transaction, userId, { programId, highestEducation, schoolName, gradYear });
  });
}

/** Moves every draft to the next open term, once its own has closed or the college file has changed. */
export async function moveDraftsToOpenTerm(context) {
  if (!(await findCollege(context))) return;
  const termId = (await findNextOpenTerm(context))?.id ?? null;
  const { rowCount } = await context.db
    .update(applications)
    .set({ termId })
    .where(
      and(eq(applications.status, 'draft'), sql`${applications.termId} is distinct from ${termId}`)
    );
  if (rowCount > 0) await runHooks(context, 'onDraftsMoved');
}
