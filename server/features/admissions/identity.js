import { isIdentityLocked } from '@larkway/domain/enrollment';
import { ApiError } from '../../platform/errors.js';
import { getAdmissionStatuses, loadAdmission } from './admission.js';

const IDENTITY_FIELDS = ['legalName', 'dob'];

/** Refuses a user's own change of legal name or birth date once their application is submitted. */
export async function assertIdentityEditable(transaction, { actor, previousUser, user }) {
  const changedFields = IDENTITY_FIELDS.filter((field) => previousUser[field] !== user[field]);
  if (actor.id !== user.id || changedFields.length === 0) return;
  if (!isIdentityLocked(getAdmissionStatuses(await loadAdmission(transaction, user.id)))) return;

  throw new ApiError(
    409,
    'identity_locked',
    'Only an advisor can change legalName or dob after submission.',
    Object.fromEntries(changedFields.map((field) => [field, 'identity_locked']))
  );
}
