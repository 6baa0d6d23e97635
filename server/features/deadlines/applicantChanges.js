import { needsGracePeriod } from '@larkway/domain/deadlines';
import { eq } from 'drizzle-orm';
import { loadResolvedDeadlines } from './facts.js';
import { renewUserSchedule } from './schedules.js';
import { saveDeadlineState } from './states.js';
import { deadlines } from './tables.js';

const isShared = ({ userId }) => !userId;
const isForCourse = ({ linkType }) => linkType === 'course';
const isForDocument = ({ link }, { requirementId }) => link === `documents/${requirementId}`;

/** Maps an action to `(deadline, detail) => boolean`, true if the action opens that deadline's task. */
const OPENED_TASK_FILTERS = {
  application_started: isShared,
  program_chosen: isShared,
  enrollment_confirmed: isForCourse,
  document_rejected: isForDocument,
  document_reopened: isForDocument,
};

async function startGracePeriods(transaction, { userId, action, detail }) {
  const isOpened = OPENED_TASK_FILTERS[action];
  if (!isOpened) return;
  const now = transaction.clock.now();
  for (const deadline of await loadResolvedDeadlines(transaction, userId)) {
    if (isOpened(deadline, detail) && needsGracePeriod(deadline, now)) {
      await saveDeadlineState(transaction, userId, deadline.id, { reopenedAt: now });
    }
  }
}

/** Personal deadlines belong to one application, so a new application starts without them. */
const deletePersonalDeadlines = ({ db }, userId) =>
  db.delete(deadlines).where(eq(deadlines.userId, userId));

export async function handleApplicantChange(transaction, change) {
  const { userId, action } = change;
  if (action === 'application_started') await deletePersonalDeadlines(transaction, userId);
  await startGracePeriods(transaction, change);
  await renewUserSchedule(transaction, userId);
}
