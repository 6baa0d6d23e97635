import { getAdmissionOutcome } from '@larkway/domain/enrollment';
import { isLearner } from '@larkway/domain/roles';
import { ApiError, requireFound } from '../../platform/errors.js';
import { findUser, lockUser } from '../accounts/users.js';
import { getAdmissionStatuses, loadAdmission } from './admission.js';

const requireLearner = (user) => requireFound(user && isLearner(user) && user);

/** Returns the applicant or student, or throws a 404 if the user does not exist or is staff. */
export const getLearner = async (context, userId) =>
  requireLearner(await findUser(context, userId));

export const lockLearner = async (transaction, userId) =>
  requireLearner(await lockUser(transaction, userId));

/** Locks the user and returns their admission, which must name a program and not have ended. */
export async function lockOpenAdmission(transaction, userId) {
  await lockLearner(transaction, userId);
  const admission = await loadAdmission(transaction, userId);
  if (!admission.program || getAdmissionOutcome(getAdmissionStatuses(admission))) {
    const message = 'The application names no program, or was declined or withdrawn.';
    throw new ApiError(409, 'no_open_application', message);
  }
  return admission;
}
