import { evaluateProgress } from '@larkway/domain/advising';
import { eq, getTableColumns, inArray, lte, sql } from 'drizzle-orm';
import { toSnakeCase } from 'drizzle-orm/casing';
import { runBatches } from '../../platform/jobs/batches.js';
import { emitInvalidation, getRoleRoom } from '../../platform/realtime/emit.js';
import { users } from '../accounts/tables.js';
import { updateCounts } from './counts.js';
import { loadProgressFacts } from './facts.js';
import { buildSortName, updateNameIndex } from './nameIndex.js';
import { applicantProgress } from './tables.js';

const BATCH_SIZE = 100;

const EXCLUDED_VALUES = Object.fromEntries(
  Object.keys(getTableColumns(applicantProgress)).map((name) => [
    name,
    sql`excluded.${sql.identifier(toSnakeCase(name))}`,
  ])
);

async function buildProgressRow(context, userId) {
  const facts = await loadProgressFacts(context, userId);
  if (!facts) return null;
  const progress = evaluateProgress(facts, context.clock.now());
  return {
    ...progress,
    userId,
    sortName: buildSortName(facts.searchName),
    programId: facts.programId,
    termId: facts.termId,
    lastMovedAt: facts.lastMovedAt,
    overdueDeadlineId: progress.isOverdue ? facts.earliestDeadlineId : null,
  };
}

// Every writer locks in `userId` order, so two bulk changes cannot deadlock.
const lockRows = ({ db }, condition, selection) =>
  db
    .select(selection)
    .from(applicantProgress)
    .where(condition)
    .orderBy(applicantProgress.userId)
    .for('update');

async function replaceRows(transaction, previousRows, nextRows) {
  const { db } = transaction;
  const nextIds = new Set(nextRows.map(({ userId }) => userId));
  for (const { userId } of previousRows.filter((row) => !nextIds.has(row.userId))) {
    await db.delete(applicantProgress).where(eq(applicantProgress.userId, userId));
  }
  if (nextRows.length > 0) {
    await db
      .insert(applicantProgress)
      .values(nextRows)
      .onConflictDoUpdate({ target: applicantProgress.userId, set: EXCLUDED_VALUES });
  }
  await updateNameIndex(transaction, previousRows, nextRows);
  const hasChanged = await updateCounts(transaction, previousRows, nextRows);
  if (hasChanged) emitInvalidation(transaction, [getRoleRoom('advisor')], ['Applicants']);
}

/** Recomputes the progress of `userIds`. The caller holds their user locks. */
export async function refreshProgress(transaction, userIds) {
  // Locking before reading the facts keeps a concurrent expireProgress from being overwritten.
  const previousRows = await lockRows(transaction, inArray(applicantProgress.userId, userIds));
  const nextRows = [];
  for (const userId of userIds) {
    const row = await buildProgressRow(transaction, userId);
    if (row) nextRows.push(row);
  }
  await replaceRows(transaction, previousRows, nextRows);
}

export async function deleteProgress(transaction, userId) {
  await replaceRows(
    transaction,
    await lockRows(transaction, eq(applicantProgress.userId, userId)),
    []
  );
}

/** Queues the rows of `userIds`, or else all rows, for refreshExpiredProgress. */
export async function expireProgress(transaction, userIds) {
  // One array parameter, because a term's audience can exceed the limit on parameters.
  const condition = userIds && sql`${applicantProgress.userId} = any(${sql.param(userIds)})`;
  const lockedIds = lockRows(transaction, condition, { userId: applicantProgress.userId });
  await transaction.db
    .update(applicantProgress)
    .set({ expiresAt: transaction.clock.now() })
    .where(inArray(applicantProgress.userId, lockedIds));
}

async function refreshExpiredBatch(transaction) {
  const rows = await transaction.db
    .select({ userId: users.id })
    .from(applicantProgress)
    .innerJoin(users, eq(users.id, applicantProgress.userId))
    .where(lte(applicantProgress.expiresAt, transaction.clock.now()))
    .orderBy(applicantProgress.expiresAt)
    .limit(BATCH_SIZE)
    .for('no key update', { skipLocked: true });
  const userIds = rows.map(({ userId }) => userId);
  await refreshProgress(transaction, userIds);
  return rows.length === BATCH_SIZE;
}

export const refreshExpiredProgress = (context) => runBatches(context, refreshExpiredBatch);
