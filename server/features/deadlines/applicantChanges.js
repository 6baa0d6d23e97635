import { needsGracePeriod } from '@larkway/domain/deadlines';
import { and, eq, isNotNull, min, sql } from 'drizzle-orm';
import { activity } from '../activity/tables.js';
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

/** Every choice of program counts from the application's first, so that switching gains no time. */
async function findOpenedAt({ db, clock }, { userId, action, detail }) {
  if (action !== 'program_chosen') return clock.now();
  const [{ firstChosenAt }] = await db
    .select({ firstChosenAt: min(activity.createdAt) })
    .from(activity)
    .where(
      and(
        eq(activity.userId, userId),
        eq(sql`${activity.detail} ->> 'applicationId'`, detail.applicationId),
        isNotNull(sql`${activity.detail} ->> 'programId'`)
      )
    );
  return firstChosenAt ?? clock.now();
}

async function startGracePeriods(transaction, change) {
  const { userId, action, detail } = change;
  const isOpened = OPENED_TASK_FILTERS[action];
  if (!isOpened) return;
  const openedAt = await findOpenedAt(transaction, change);
  for (const deadline of await loadResolvedDeadlines(transaction, userId)) {
    if (isOpened(deadline, detail) && needsGracePeriod(deadline, openedAt)) {
      await saveDeadlineState(transaction, userId, deadline.id, { reopenedAt: openedAt });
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
