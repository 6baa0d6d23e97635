import { sql } from 'drizzle-orm';
import { runTransaction } from '../../platform/database/transaction.js';
import { applicantCounts, GROUP_FIELDS } from './tables.js';

/** Inserts one row for each group of `rows` with a non-zero sum. Returns false if there is none. */
async function insertNetCounts({ db }, rows) {
  const netRows = new Map();
  for (const row of rows) {
    const group = Object.fromEntries(GROUP_FIELDS.map((name) => [name, row[name]]));
    const key = JSON.stringify(group);
    netRows.set(key, { ...group, count: (netRows.get(key)?.count ?? 0) + row.count });
  }
  const nonZeroRows = [...netRows.values()].filter(({ count }) => count !== 0);
  if (nonZeroRows.length === 0) return false;
  await db.insert(applicantCounts).values(nonZeroRows);
  return true;
}

/** Moves applicants between the groups of their progress rows. Returns whether a count changed. */
export const updateCounts = (transaction, previousRows, nextRows) =>
  insertNetCounts(transaction, [
    ...previousRows.map((row) => ({ ...row, count: -1 })),
    ...nextRows.map((row) => ({ ...row, count: 1 })),
  ]);

/** Replaces the rows of each group with their sum. */
export function compactCounts(context) {
  return runTransaction(context, async (transaction) => {
    const { db } = transaction;
    await db.execute(sql`select pg_advisory_xact_lock(hashtext('larkway_applicant_counts'))`);
    await insertNetCounts(transaction, await db.delete(applicantCounts).returning());
  });
}
