import { localizeText } from '@larkway/domain/languages';
import { eq, min, sum } from 'drizzle-orm';
import { defineFactsQuery } from '../../platform/database/facts.js';
import { definePreparedQuery } from '../../platform/database/queries.js';
import { documentRequirements, programs } from '../college/tables.js';
import { documents, isWaiting, queueCounts } from '../documents/tables.js';

const selectSummary = defineFactsQuery('review_summary', {
  waitingCount: (db) => db.select({ value: sum(queueCounts.waitingCount) }).from(queueCounts),
  oldestUploadedAt: (db) =>
    db
      .select({ value: min(documents.uploadedAt) })
      .from(documents)
      .where(isWaiting),
});

/** Returns `{ waitingCount, oldestUploadedAt }`; the latter is null for an empty queue. */
export async function getReviewSummary(context) {
  const { waitingCount, oldestUploadedAt } = await selectSummary(context);
  return {
    waitingCount: Number(waitingCount),
    oldestUploadedAt: oldestUploadedAt && new Date(oldestUploadedAt),
  };
}

const selectCounts = definePreparedQuery('review_counts', (db) =>
  db
    .select({
      type: documentRequirements.type,
      label: documentRequirements.label,
      programId: programs.id,
      programName: programs.name,
      waitingCount: queueCounts.waitingCount,
      resentCount: queueCounts.resentCount,
    })
    .from(queueCounts)
    .innerJoin(documentRequirements, eq(documentRequirements.id, queueCounts.requirementId))
    .innerJoin(programs, eq(programs.id, documentRequirements.programId))
    .orderBy(documentRequirements.sortIndex, programs.sortIndex)
);

/** Returns the queue's size for each requirement that has ever had a document. */
export async function listQueueCounts(context, language) {
  return (await selectCounts(context)).map((row) => ({
    ...row,
    label: localizeText(row.label, language),
    programName: localizeText(row.programName, language),
  }));
}
