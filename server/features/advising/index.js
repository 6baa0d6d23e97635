import { emitInvalidation, getRoleRoom } from '../../platform/realtime/emit.js';
import { compactCounts } from './counts.js';
import {
  deleteProgress,
  expireProgress,
  refreshExpiredProgress,
  refreshProgress,
} from './progress.js';
import { registerRoutes } from './routes.js';

const refreshApplicant = (transaction, { userId }) => refreshProgress(transaction, [userId]);

const invalidateApplicant = (transaction, user) =>
  emitInvalidation(
    transaction,
    [getRoleRoom('advisor')],
    ['Applicants', { type: 'Applicant', id: user.id }]
  );

async function refreshUser(transaction, { user }) {
  await refreshProgress(transaction, [user.id]);
  invalidateApplicant(transaction, user);
}

export const advisingFeature = {
  registerRoutes,
  periodicTasks: [refreshExpiredProgress, compactCounts],
  hooks: {
    onApplicantChanged: refreshApplicant,
    onDraftSaved: refreshApplicant,
    onUserUpdated: refreshUser,
    onStaffJoined: refreshUser,
    async onAccountDeleting(transaction, { user }) {
      await deleteProgress(transaction, user.id);
      invalidateApplicant(transaction, user);
    },
    onEarliestDeadlinesChanged: (transaction, { schedules }) =>
      refreshProgress(
        transaction,
        schedules.map(({ userId }) => userId)
      ),
    async onSessionChanged(transaction, { event, audienceIds }) {
      // Only class meetings and orientation are steps of the journey.
      if (event.kind !== 'live') await expireProgress(transaction, audienceIds);
    },
    async onCollegeApplied(transaction, { changes }) {
      if (changes.length > 0) await expireProgress(transaction);
    },
  },
};
