import { and, eq, not, sql } from 'drizzle-orm';
import { definePreparedQuery } from '../../platform/database/queries.js';
import { requireFound } from '../../platform/errors.js';
import { applications } from '../admissions/tables.js';
import { documentRequirements } from '../college/tables.js';
import { documentColumns, serializeRequirement } from './records.js';
import { documents } from './tables.js';

const selectChecklist = definePreparedQuery('document_checklist', (db) =>
  db
    .select({ requirement: documentRequirements, document: documentColumns })
    .from(applications)
    .innerJoin(documentRequirements, eq(documentRequirements.programId, applications.programId))
    .leftJoin(
      documents,
      and(
        eq(documents.userId, applications.userId),
        eq(documents.requirementId, documentRequirements.id),
        documents.isCurrent
      )
    )
    .where(
      and(
        eq(applications.userId, sql.placeholder('userId')),
        applications.isCurrent,
        not(documentRequirements.isArchived)
      )
    )
    .orderBy(documentRequirements.sortIndex)
);

/** Returns `{ requirement, status, document }` for each requirement of the user's chosen program. */
export async function listChecklistItems(context, userId, language) {
  const rows = await selectChecklist(context, { userId });
  return rows.map(({ requirement, document }) => ({
    requirement: serializeRequirement(requirement, language),
    status: document?.status ?? 'missing',
    document,
  }));
}

/** Returns one item of the user's checklist. A requirement of another program is a 404. */
export async function getChecklistItem(context, userId, requirementId) {
  const items = await listChecklistItems(context, userId);
  return requireFound(items.find((item) => item.requirement.id === requirementId));
}
