import { and, eq, sql } from 'drizzle-orm';
import { definePreparedQuery } from '../../platform/database/queries.js';
import { runTransaction } from '../../platform/database/transaction.js';
import { ApiError } from '../../platform/errors.js';
import { lockUser } from '../accounts/users.js';
import { programs, terms } from '../college/tables.js';
import { applications, enrollments } from './tables.js';

const selectAdmission = definePreparedQuery('admission', (db) =>
  db
    .select({ application: applications, enrollment: enrollments, program: programs, term: terms })
    .from(applications)
    .leftJoin(enrollments, eq(enrollments.applicationId, applications.id))
    .leftJoin(programs, eq(programs.id, applications.programId))
    .leftJoin(terms, eq(terms.id, applications.termId))
    .where(and(eq(applications.userId, sql.placeholder('userId')), applications.isCurrent))
);

/** Returns the user's current `{ application, enrollment, program, term }` rows, each possibly null. */
export async function loadAdmission(context, userId) {
  const [admission] = await selectAdmission(context, { userId });
  return admission ?? { application: null, enrollment: null, program: null, term: null };
}

export const getAdmissionStatuses = ({ application, enrollment }) => ({
  applicationStatus: application?.status ?? null,
  enrollmentStatus: enrollment?.status ?? null,
});

/** Runs `callback(transaction, admission)` under the user's lock and returns the updated admission. */
export function modifyAdmission(context, userId, callback) {
  return runTransaction(context, async (transaction) => {
    await lockUser(transaction, userId);
    await callback(transaction, await loadAdmission(transaction, userId));
    return loadAdmission(transaction, userId);
  });
}

export const createTransitionError = (recordName, fromStatus, toStatus) =>
  new ApiError(
    409,
    'invalid_transition',
    `The ${recordName} status cannot change from ${fromStatus} to ${toStatus}.`
  );
