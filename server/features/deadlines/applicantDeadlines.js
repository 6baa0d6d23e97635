import { resolveDeadline } from '@larkway/domain/deadlines';
import { getAdmissionOutcome } from '@larkway/domain/enrollment';
import { DEFAULT_LANGUAGE, localizeText } from '@larkway/domain/languages';
import { toEpochMs } from '@larkway/domain/time';
import { runTransaction } from '../../platform/database/transaction.js';
import { ApiError, createValidationError } from '../../platform/errors.js';
import { emitInvalidation, getRoleRoom } from '../../platform/realtime/emit.js';
import { recordApplicantChange } from '../activity/service.js';
import { getLearner, lockOpenAdmission } from '../admissions/openAdmission.js';
import { createNoOpenTermError } from '../college/service.js';
import { runIdempotently } from '../idempotency/service.js';
import { assertValidDueAt, moveDeadline, removeDeadline, upsertTaskDeadline } from './changes.js';
import { buildDeadlines, buildProgress, selectDeadlineFacts } from './facts.js';
import { expireSchedules } from './schedules.js';
import { getResolvedDeadline, saveDeadlineState } from './states.js';

const APPLICATION_TITLE = { en: 'Submit your application', es: 'Envía tu solicitud' };
const ENROLLMENT_TITLE = { en: 'Confirm your enrollment', es: 'Confirma tu inscripción' };

/** Lists the tasks to which an advisor can attach a deadline, undone ones first. */
function listTasks(facts) {
  const progress = buildProgress(facts);
  const { admission, requirements, aidItems } = progress;
  if (!admission?.programId || getAdmissionOutcome(admission)) return [];
  const isDone = (task) => Boolean(resolveDeadline({ ...task, dueAt: 0 }, progress)?.done);
  return [
    { linkType: 'application', linkId: null, title: APPLICATION_TITLE },
    ...requirements
      .toSorted((a, b) => a.sortIndex - b.sortIndex)
      .map(({ id, label }) => ({ linkType: 'document', linkId: id, title: label })),
    ...aidItems
      .filter(({ requirement }) => !requirement)
      .map(({ id, title }) => ({ linkType: 'aid', linkId: id, title })),
    { linkType: 'enrollment', linkId: null, title: ENROLLMENT_TITLE },
  ].sort((a, b) => isDone(a) - isDone(b));
}

export async function listApplicantDeadlines(context, { language }, userId) {
  await getLearner(context, userId);
  const facts = await selectDeadlineFacts(context, { userId });
  return {
    items: buildDeadlines(facts, { language }),
    next: null,
    tasks: listTasks(facts).map((task) => ({ ...task, title: localizeText(task.title, language) })),
  };
}

async function recordDeadlineChange(transaction, { advisor, userId, action, deadlineId, scope }) {
  const detail = { deadlineId, scope };
  await recordApplicantChange(transaction, { userId, actorId: advisor.id, action, detail });
  if (scope === 'program') emitInvalidation(transaction, [getRoleRoom('advisor')], ['Applicant']);
}

function getAudience({ userId, termId, programId }, scope) {
  if (scope === 'person') return { userId };
  if (!termId) throw createNoOpenTermError();
  return { termId, programId };
}

/** With scope 'program', the deadline is for everyone who applies to the user's program and term. */
export function createApplicantDeadline(context, { advisor, userId, idempotencyKey }, input) {
  const { scope, linkType, linkId, dueAt } = input;
  return runIdempotently(context, advisor.id, idempotencyKey, async (transaction) => {
    const { application } = await lockOpenAdmission(transaction, userId);
    const tasks = listTasks(await selectDeadlineFacts(transaction, { userId }));
    const task = tasks.find((item) => item.linkType === linkType && item.linkId === linkId);
    if (!task) throw createValidationError({ linkId: 'unknown_task' });

    // The task's own title keeps its translations.
    const isTaskTitle = input.title === localizeText(task.title, advisor.language);
    const fields = { dueAt, customTitle: isTaskTitle ? null : { [DEFAULT_LANGUAGE]: input.title } };
    const audience = getAudience(application, scope);
    const deadlineId = await upsertTaskDeadline(transaction, audience, task, fields);
    const action = 'deadline_set';
    await recordDeadlineChange(transaction, { advisor, userId, action, deadlineId, scope });
    return { deadlineId };
  });
}

/** Returns false if the user already had that date. */
async function extendDeadline(transaction, userId, deadline, dueAt) {
  assertValidDueAt(transaction, dueAt);
  if (toEpochMs(dueAt) < toEpochMs(deadline.sharedDueAt)) {
    throw createValidationError({ dueAt: 'extension_too_early' });
  }
  if (toEpochMs(dueAt) === toEpochMs(deadline.dueAt)) return false;
  const extendedAt = transaction.clock.now();
  await saveDeadlineState(transaction, userId, deadline.id, { extendedDueAt: dueAt, extendedAt });
  await expireSchedules(transaction, { userId }, extendedAt);
  return true;
}

export function moveApplicantDeadline(context, { advisor, userId, deadlineId }, { scope, dueAt }) {
  return runTransaction(context, async (transaction) => {
    await lockOpenAdmission(transaction, userId);
    const deadline = await getResolvedDeadline(transaction, userId, deadlineId);
    if (scope === 'program' && !deadline.programId) {
      throw createValidationError({ scope: 'not_program_deadline' });
    }
    const hasChanged =
      scope === 'program' || deadline.userId
        ? await moveDeadline(transaction, deadline, dueAt)
        : await extendDeadline(transaction, userId, deadline, dueAt);
    if (!hasChanged) return;
    const action = 'deadline_extended';
    await recordDeadlineChange(transaction, { advisor, userId, action, deadlineId, scope });
  });
}

export function removeApplicantDeadline(context, { advisor, userId, deadlineId }) {
  return runTransaction(context, async (transaction) => {
    await lockOpenAdmission(transaction, userId);
    const deadline = await getResolvedDeadline(transaction, userId, deadlineId);
    if (deadline.linkType === 'course') {
      throw new ApiError(403, 'forbidden', 'Only the instructor can remove a course deadline.');
    }
    await removeDeadline(transaction, deadline);
    const scope = deadline.userId ? 'person' : 'program';
    const action = 'deadline_removed';
    await recordDeadlineChange(transaction, { advisor, userId, action, deadlineId, scope });
  });
}
