import { VIEW_ACTIONS } from '@larkway/domain/advising';
import { localizeText } from '@larkway/domain/languages';
import { getDisplayName } from '@larkway/domain/names';
import { and, desc, eq, lt, notInArray, sql } from 'drizzle-orm';
import { z } from 'zod';
import { buildPage, createCursorSchema } from '../../platform/paging.js';
import { users } from '../accounts/tables.js';
import { findUser } from '../accounts/users.js';
import { activity } from '../activity/tables.js';
import { documentRequirements } from '../college/tables.js';
import { requireLearner } from './applicant.js';

const PAGE_SIZE = 10;

export const historyQuerySchema = z.strictObject({
  includeViews: z.stringbool().optional(),
  cursor: createCursorSchema(z.int()),
});

/** Lists an applicant's activity, newest first. */
export async function listHistory(context, userId, { includeViews, cursor }, language) {
  requireLearner(await findUser(context, userId));
  const rows = await context.db
    .select({
      entry: activity,
      legalName: users.legalName,
      preferredName: users.preferredName,
      documentLabel: documentRequirements.label,
    })
    .from(activity)
    .leftJoin(users, eq(users.id, activity.actorId))
    .leftJoin(
      documentRequirements,
      eq(documentRequirements.id, sql`(${activity.detail} ->> 'requirementId')::uuid`)
    )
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
    serializeRow: ({ entry, documentLabel, ...actor }) => ({
      id: entry.id,
      action: entry.action,
      createdAt: entry.createdAt,
      actorName: getDisplayName(actor),
      documentLabel: localizeText(documentLabel, language),
    }),
  });
}
