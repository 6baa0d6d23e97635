import { getAdmissionOutcome } from '@larkway/domain/enrollment';
import { isLearner } from '@larkway/domain/roles';
import { ApiError, createNotFoundError, requireFound } from '../../platform/errors.js';
import { findUser, lockUser } from '../accounts/users.js';
import { getAdmissionStatuses, loadAdmission } from '../admissions/admission.js';

export async function assertLearnerExists(context, userId) {
  if (!isLearner(requireFound(await findUser(context, userId)))) throw createNotFoundError();
}

/** Locks the user and returns their admission, which must name a program and not have ended. */
export async function lockOpenAdmission(transaction, userId) {
  if (!isLearner(await lockUser(transaction, userId))) throw createNotFoundError();
  const admission = await loadAdmission(transaction, userId);
  if (!admission.program || getAdmissionOutcome(getAdmissionStatuses(admission))) {
    const message = 'The application names no program, or was declined or withdrawn.';
    throw new ApiError(409, 'no_open_application', message);
  }
  return admission;
}
