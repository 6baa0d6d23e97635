import { findDueAtError } from '@larkway/domain/deadlines';
import { toEpochMs } from '@larkway/domain/time';
import { and, desc, eq, isNull, not } from 'drizzle-orm';
import { ApiError, createValidationError } from '../../platform/errors.js';
import { expireSchedules } from './schedules.js';
import { deadlines } from './tables.js';

const MAX_DEADLINES_PER_AUDIENCE = 100;

export function assertValidDueAt({ clock }, dueAt) {
  const errorCode = findDueAtError(dueAt, clock.now());
  if (errorCode) throw createValidationError({ dueAt: errorCode });
}

/** Matches the unarchived deadlines whose columns equal `values`. */
const matchDeadlines = (values) =>
  and(
    not(deadlines.isArchived),
    ...Object.entries(values).map(([column, value]) =>
      value === null ? isNull(deadlines[column]) : eq(deadlines[column], value)
    )
  );

async function assertBelowLimit({ db }, audience) {
  const deadlineCount = await db.$count(deadlines, matchDeadlines(audience));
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

/**
 * Returns the id of the audience's deadline for `task`. An existing one is moved, because a second
 * would leave people overdue for the earlier date.
 */
export async function upsertTaskDeadline(transaction, audience, task, { customTitle, dueAt }) {
  const { linkType, linkId } = task;
  const [existing] = await transaction.db
    .select()
    .from(deadlines)
    .where(matchDeadlines({ ...audience, linkType, linkId }))
    .orderBy(desc(deadlines.dueAt));
  const title = customTitle ?? existing?.title ?? task.title;
  if (!existing) return insertDeadline(transaction, audience, { title, linkType, linkId, dueAt });
  assertValidDueAt(transaction, dueAt);
  await updateDeadline(transaction, existing.id, { title, movedDueAt: dueAt });
  return existing.id;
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
