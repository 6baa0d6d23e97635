import { DEADLINE_TAGS } from '@larkway/domain/deadlines';
import { listDeadlineReminders } from '@larkway/domain/reminders';
import { HOUR_MS, toEpochMs } from '@larkway/domain/time';
import { and, eq, inArray, lt, sql } from 'drizzle-orm';
import { runTransaction } from '../../platform/database/transaction.js';
import { runHooks } from '../../platform/hooks.js';
import { runBatches } from '../../platform/jobs/batches.js';
import { emitInvalidation, getUserRoom } from '../../platform/realtime/emit.js';
import { users } from '../accounts/tables.js';
import { applications } from '../admissions/tables.js';
import { courseMembers } from '../college/tables.js';
import { createDueNotices, listDueNotices } from './dueNotices.js';
import { loadResolvedDeadlines } from './facts.js';
import { deadlineSchedules } from './tables.js';

const BATCH_SIZE = 100;
// Bounds the effect of a change that no hook reports.
const MAX_VALIDITY_MS = 6 * HOUR_MS;

const getPrecedingInstant = (instant) => new Date(toEpochMs(instant) - 1);

const capValidUntil = (instant) => sql`least(${deadlineSchedules.validUntil}, ${instant})`;

async function evaluateSchedule(transaction, { userId, validUntil }) {
  const deadlines = await loadResolvedDeadlines(transaction, userId);
  const undoneDeadlines = deadlines.filter((deadline) => !deadline.done);
  const now = transaction.clock.now();
  const [earliestDeadline] = undoneDeadlines;
  const [nextReminder] = listDeadlineReminders(undoneDeadlines, now);
  const nextCheckAt = Math.min(
    nextReminder?.remindAt ?? Infinity,
    toEpochMs(now) + MAX_VALIDITY_MS
  );
  return {
    schedule: {
      userId,
      earliestDeadlineId: earliestDeadline?.id ?? null,
      earliestDueAt: earliestDeadline ? new Date(earliestDeadline.dueAt) : null,
      validUntil: getPrecedingInstant(nextCheckAt),
      hasChanges: false,
    },
    notices: listDueNotices(userId, undoneDeadlines, validUntil, now),
  };
}

/** Creates the notices that are due for the locked `storedSchedules`, and renews those rows. */
async function renewSchedules(transaction, storedSchedules) {
  const results = [];
  for (const stored of storedSchedules) results.push(await evaluateSchedule(transaction, stored));
  const schedules = results.map(({ schedule }) => schedule);
  const dueNotices = results.flatMap(({ notices }) => notices);
  await createDueNotices(transaction, dueNotices);
  await transaction.db
    .insert(deadlineSchedules)
    .values(schedules)
    .onConflictDoUpdate({
      target: deadlineSchedules.userId,
      set: {
        earliestDeadlineId: sql`excluded.earliest_deadline_id`,
        earliestDueAt: sql`excluded.earliest_due_at`,
        validUntil: sql`excluded.valid_until`,
        hasChanges: false,
      },
    });

  const changedRooms = storedSchedules
    .filter(({ hasChanges }) => hasChanges)
    .map(({ userId }) => getUserRoom(userId));
  emitInvalidation(transaction, changedRooms, DEADLINE_TAGS);

  const movedSchedules = schedules.filter(
    ({ earliestDeadlineId, earliestDueAt }, index) =>
      earliestDeadlineId !== storedSchedules[index].earliestDeadlineId ||
      earliestDueAt?.getTime() !== storedSchedules[index].earliestDueAt?.getTime()
  );
  if (movedSchedules.length === 0) return;
  await runHooks(transaction, 'onEarliestDeadlinesChanged', { schedules: movedSchedules });
}

/** Renews one user's schedule. The caller holds the user's lock. */
export async function renewUserSchedule(transaction, userId) {
  const now = transaction.clock.now();
  const storedSchedules = await transaction.db
    .insert(deadlineSchedules)
    .values({ userId, validUntil: now })
    .onConflictDoUpdate({
      target: deadlineSchedules.userId,
      set: { validUntil: capValidUntil(now) },
    })
    .returning();
  await renewSchedules(transaction, storedSchedules);
}

/** Renews one batch of expired schedules that no other transaction holds. */
async function renewExpiredBatch(transaction) {
  const rows = await transaction.db
    .select({ schedule: deadlineSchedules })
    .from(deadlineSchedules)
    .innerJoin(users, eq(users.id, deadlineSchedules.userId))
    .where(lt(deadlineSchedules.validUntil, transaction.clock.now()))
    .orderBy(deadlineSchedules.validUntil)
    .limit(BATCH_SIZE)
    .for('no key update', { skipLocked: true });
  const storedSchedules = rows.map(({ schedule }) => schedule);
  if (storedSchedules.length > 0) await renewSchedules(transaction, storedSchedules);
  return rows.length === BATCH_SIZE;
}

function matchAudienceSchedules({ db }, { userId, courseId, termId, programId }) {
  if (userId) return eq(deadlineSchedules.userId, userId);
  const audienceIds = courseId
    ? db
        .select({ id: courseMembers.userId })
        .from(courseMembers)
        .where(eq(courseMembers.courseId, courseId))
    : db
        .select({ id: applications.userId })
        .from(applications)
        .where(
          and(
            applications.isCurrent,
            eq(applications.termId, termId),
            sql`${applications.programId} is not distinct from ${programId}`
          )
        );
  return inArray(deadlineSchedules.userId, audienceIds);
}

/** One batch is renewed at once, and the rest by the sweep. */
async function expireMatchingSchedules(transaction, condition, changedAt) {
  const { db } = transaction;
  // Two updates of overlapping audiences could otherwise lock rows in opposite orders.
  await db.execute(sql`select pg_advisory_xact_lock(hashtext('larkway_deadline_schedules'))`);
  await db
    .update(deadlineSchedules)
    .set({ validUntil: capValidUntil(getPrecedingInstant(changedAt)), hasChanges: true })
    .where(condition);
  await renewExpiredBatch(transaction);
}

/**
 * Reports that a deadline changed at `changedAt` for `audience`: `{ userId }`, `{ courseId }`,
 * `{ termId, programId }`, or null for everyone.
 */
export function expireSchedules(transaction, audience, changedAt) {
  const condition = audience ? matchAudienceSchedules(transaction, audience) : undefined;
  return expireMatchingSchedules(transaction, condition, changedAt);
}

/** A draft that has moved to the next term has that term's deadlines. */
export function expireDraftSchedules(context) {
  const draftUserIds = context.db
    .select({ id: applications.userId })
    .from(applications)
    .where(eq(applications.status, 'draft'));
  const condition = inArray(deadlineSchedules.userId, draftUserIds);
  return runTransaction(context, (transaction) =>
    expireMatchingSchedules(transaction, condition, context.clock.now())
  );
}

export const sweepDeadlineSchedules = (context) => runBatches(context, renewExpiredBatch);
