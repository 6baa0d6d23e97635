import { findDueAtError } from '@larkway/domain/deadlines';
import { toEpochMs } from '@larkway/domain/time';
import { and, eq, not } from 'drizzle-orm';
import { ApiError, createValidationError } from '../../platform/errors.js';
import { expireSchedules } from './schedules.js';
import { deadlines } from './tables.js';

const MAX_DEADLINES_PER_AUDIENCE = 100;

export function assertValidDueAt({ clock }, dueAt) {
  const errorCode = findDueAtError(dueAt, clock.now());
  if (errorCode) throw createValidationError({ dueAt: errorCode });
}

async function assertBelowLimit({ db }, audience) {
  const conditions = Object.entries(audience).map(([column, id]) => eq(deadlines[column], id));
  const deadlineCount = await db.$count(deadlines, and(...conditions, not(deadlines.isArchived)));
  if (deadlineCount >= MAX_DEADLINES_PER_AUDIENCE) {
    const message = `A user, course or program has at most ${MAX_DEADLINES_PER_AUDIENCE} deadlines.`;
    throw new ApiError(409, 'too_many_deadlines', message);
  }
}

/** Returns the new deadline's id. `audience` is `{ userId }`, `{ courseId }` or `{ termId, programId }`. */
export async function insertDeadline(transaction, audience, fields) {
  assertValidDueAt(transaction, fields.dueAt);
  await assertBelowLimit(transaction, audience);
  const scheduledAt = transaction.clock.now();
  const [{ id }] = await transaction.db
    .insert(deadlines)
    .values({ ...audience, ...fields, scheduledAt })
    .returning({ id: deadlines.id });
  await expireSchedules(transaction, audience, scheduledAt);
  return id;
}

async function updateDeadline(transaction, deadlineId, changes) {
  const scheduledAt = transaction.clock.now();
  const [row] = await transaction.db
    .update(deadlines)
    .set({ ...changes, scheduledAt })
    .where(eq(deadlines.id, deadlineId))
    .returning();
  await expireSchedules(transaction, row, scheduledAt);
}

/** Moves a resolved `deadline` for its whole audience. Returns false if it already had that date. */
export async function moveDeadline(transaction, deadline, dueAt) {
  assertValidDueAt(transaction, dueAt);
  if (toEpochMs(dueAt) === toEpochMs(deadline.sharedDueAt)) return false;
  await updateDeadline(transaction, deadline.id, { movedDueAt: dueAt });
  return true;
}

export async function removeDeadline(transaction, deadline) {
  if (!deadline.isRemovable) {
    const message = 'The deadline is defined in the college file and can only be removed there.';
    throw new ApiError(409, 'deadline_in_college_file', message);
  }
  await updateDeadline(transaction, deadline.id, { isArchived: true });
}
