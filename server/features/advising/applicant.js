import { evaluateProgress } from '@larkway/domain/advising';
import { evaluateJourney } from '@larkway/domain/journey';
import { runTransaction } from '../../platform/database/transaction.js';
import { requireFound } from '../../platform/errors.js';
import { updateUser } from '../accounts/profile.js';
import { recordActivity, recordApplicantChange } from '../activity/service.js';
import { loadAdmission } from '../admissions/admission.js';
import { serializeApplication } from '../admissions/applications.js';
import { getLearner, lockLearner } from '../admissions/openAdmission.js';
import { loadProgressFacts } from './facts.js';

/** Returns the applicant's page and records that `advisor` saw it. */
export async function viewApplicant(context, advisor, userId) {
  const [user, admission, facts] = await Promise.all([
    getLearner(context, userId),
    loadAdmission(context, userId),
    loadProgressFacts(context, userId).then(requireFound),
  ]);
  await recordActivity(context, { userId, actorId: advisor.id, action: 'applicant_viewed' });

  const now = context.clock.now();
  const { legalName, preferredName, avatarUrl, dob, phone, email, emailConfirmed } = user;
  const { status, step, isUndecided, isOverdue, isIdle } = evaluateProgress(facts, now);
  return {
    userId,
    profile: { legalName, preferredName, avatarUrl, dob, phone, email, emailConfirmed },
    progress: { status, step, isUndecided, isOverdue, isIdle, lastMovedAt: facts.lastMovedAt },
    journey: evaluateJourney(facts, now),
    application: serializeApplication(admission, advisor.language),
  };
}

/** `identity` is `{ legalName, dob }`. Saving the current values records nothing. */
export function correctIdentity(context, advisor, userId, identity) {
  return runTransaction(context, async (transaction) => {
    const user = await lockLearner(transaction, userId);
    if (user.legalName === identity.legalName && user.dob === identity.dob) return;
    await updateUser(transaction, advisor, userId, identity);
    await recordApplicantChange(transaction, {
      userId,
      actorId: advisor.id,
      action: 'identity_corrected',
    });
  });
}
