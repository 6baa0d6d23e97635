import { runHooks } from '../../platform/hooks.js';
import { emitInvalidation, getRoleRoom, getUserRoom } from '../../platform/realtime/emit.js';
import { activity } from './tables.js';

const APPLICANT_TAGS = [
  'Dashboard',
  'Application',
  'Enrollment',
  'Documents',
  'Aid',
  'Deadlines',
  'Calendar',
];

/** Appends `{ userId, actorId, action, detail }` to the audit log. Use it alone for a staff view. */
export async function recordActivity({ db, clock }, entry) {
  await db.insert(activity).values({ ...entry, createdAt: clock.now() });
}

/**
 * Reports a change to an applicant's records, inside its transaction: appends it to the audit log,
 * runs the `onApplicantChanged` hooks, and refreshes the applicant's and the advisors' screens.
 */
export async function recordApplicantChange(transaction, { userId, actorId, action, detail = {} }) {
  const entry = { userId, actorId, action, detail };
  await recordActivity(transaction, entry);
  await runHooks(transaction, 'onApplicantChanged', entry);
  emitInvalidation(transaction, [getUserRoom(userId)], APPLICANT_TAGS);
  emitInvalidation(
    transaction,
    [getRoleRoom('advisor')],
    ['ReviewQueue', { type: 'Applicant', id: userId }]
  );
}
