import { resolveWallClock } from '@larkway/domain/time';
import { inArray } from 'drizzle-orm';
import { aidItems } from '../aid/tables.js';
import { getCourseKey, getRequirementKey } from '../college/file/apply.js';
import { syncRows } from '../college/file/syncRows.js';
import { expireSchedules } from './schedules.js';
import { deadlines, deadlineSchedules } from './tables.js';

// A change to one of these tables can change who has a deadline, or whether it is done.
const SOURCE_TABLES = ['deadlines', 'aid_items', 'document_requirements', 'courses'];

/** Returns null for a task that names no item, and undefined if the program lacks the item. */
function findLinkId({ task, item, term }, programKey, ids) {
  if (task === 'document') return ids.requirementIds.get(getRequirementKey(programKey, item));
  if (task === 'course') return ids.courseIds.get(getCourseKey(programKey, term, item));
  return task === 'aid' ? ids.aidItemIds.get(item) : null;
}

/** An entry without `program` becomes one row per program, so that each can be moved alone. */
function buildDeadlineRows(entry, file, ids) {
  const termId = ids.termIds.get(entry.term);
  const fields = {
    title: entry.title,
    linkType: entry.task,
    dueAt: resolveWallClock(entry.date, entry.time, file.timeZone),
  };
  const programKeys = entry.program ? [entry.program] : [...ids.programIds.keys()];
  const rows = programKeys.flatMap((programKey) => {
    const linkId = findLinkId(entry, programKey, ids);
    if (linkId === undefined) return [];
    const audience =
      entry.task === 'course'
        ? { courseId: linkId, termId: null, programId: null }
        : { courseId: null, termId, programId: ids.programIds.get(programKey) };
    return { ...fields, ...audience, linkId, key: `${entry.key}/${programKey}` };
  });
  const appliesBeforeProgramChoice = entry.task === 'application' && !entry.program;
  return appliesBeforeProgramChoice ? [...rows, { ...fields, termId, key: entry.key }] : rows;
}

export async function syncDeadlines(transaction, { file, changes, ...ids }) {
  const { db, clock } = transaction;
  const aidItemIds = new Map((await db.select().from(aidItems)).map(({ key, id }) => [key, id]));
  const rows = file.deadlines.flatMap((entry) =>
    buildDeadlineRows(entry, file, { ...ids, aidItemIds })
  );
  await syncRows(transaction, deadlines, rows, changes);
  if (!changes.some(({ table }) => SOURCE_TABLES.includes(table))) return;
  if ((await db.$count(deadlineSchedules)) === 0) return;

  // A new date in the file replaces an earlier move by staff.
  const scheduledAt = clock.now();
  const rescheduledKeys = changes
    .filter(({ table }) => table === 'deadlines')
    .filter(({ action, fields }) => action === 'add' || fields.includes('dueAt'))
    .map(({ key }) => key);
  await db
    .update(deadlines)
    .set({ movedDueAt: null, scheduledAt })
    .where(inArray(deadlines.key, rescheduledKeys));
  await expireSchedules(transaction, null, scheduledAt);
}
