import { and, eq, not } from 'drizzle-orm';
import { definePreparedQuery } from '../../platform/database/queries.js';
import { requireFound } from '../../platform/errors.js';
import { isCurrentApplication } from '../admissions/facts.js';
import { applications } from '../admissions/tables.js';
import { documentRequirements } from '../college/tables.js';
import { documentColumns, serializeRequirement } from './records.js';
import { documents } from './tables.js';

/** Selects `columns` from each requirement of the placeholder `userId`, joined to its current version. */
export const buildChecklistQuery = (db, columns) =>
  db
    .select(columns)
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
    .where(and(isCurrentApplication, not(documentRequirements.isArchived)));

const selectChecklist = definePreparedQuery('document_checklist', (db) =>
  buildChecklistQuery(db, { requirement: documentRequirements, document: documentColumns }).orderBy(
    documentRequirements.sortIndex
  )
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
