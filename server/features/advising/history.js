import { VIEW_ACTIONS } from '@larkway/domain/advising';
import { localizeText } from '@larkway/domain/languages';
import { getDisplayName } from '@larkway/domain/names';
import { and, desc, eq, lt, notInArray, sql } from 'drizzle-orm';
import { z } from 'zod';
import { buildPage, createCursorSchema } from '../../platform/paging.js';
import { users } from '../accounts/tables.js';
import { activity } from '../activity/tables.js';
import { getLearner } from '../admissions/openAdmission.js';
import { aidItems } from '../aid/tables.js';
import { documentRequirements } from '../college/tables.js';
import { deadlines } from '../deadlines/tables.js';

const PAGE_SIZE = 10;

export const historyQuerySchema = z.strictObject({
  includeViews: z.stringbool().optional(),
  cursor: createCursorSchema(z.int()),
});

const matchDetailId = (table, name) => eq(table.id, sql`(${activity.detail} ->> ${name})::uuid`);

/** Lists an applicant's activity, newest first. `subject` names its document, deadline or aid item. */
export async function listHistory(context, userId, { includeViews, cursor }, language) {
  await getLearner(context, userId);
  const rows = await context.db
    .select({
      entry: activity,
      legalName: users.legalName,
      preferredName: users.preferredName,
      subject: sql`coalesce(${documentRequirements.label}, ${deadlines.title}, ${aidItems.title})`,
    })
    .from(activity)
    .leftJoin(users, eq(users.id, activity.actorId))
    .leftJoin(documentRequirements, matchDetailId(documentRequirements, 'requirementId'))
    .leftJoin(deadlines, matchDetailId(deadlines, 'deadlineId'))
    .leftJoin(aidItems, matchDetailId(aidItems, 'itemId'))
    .where(
      and(
        eq(activity.userId, userId),
        includeViews ? undefined : notInArray(activity.action, VIEW_ACTIONS),
        cursor && lt(activity.id, cursor[0])
      )
    )
    .orderBy(desc(activity.id))
    .limit(PAGE_SIZE + 1);

  return buildPage(rows, {
    pageSize: PAGE_SIZE,
    getSortKey: ({ entry }) => [entry.id],
    serializeRow: ({ entry, subject, ...actor }) => ({
      id: entry.id,
      action: entry.action,
      createdAt: entry.createdAt,
      actorName: getDisplayName(actor),
      subject: localizeText(subject, language),
    }),
  });
}
