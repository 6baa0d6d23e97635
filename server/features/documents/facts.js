import { and, eq, not, sql } from 'drizzle-orm';
import { selectJsonList } from '../../platform/database/facts.js';
import { isCurrentApplication } from '../admissions/facts.js';
import { applications } from '../admissions/tables.js';
import { documentRequirements } from '../college/tables.js';
import { documents } from './tables.js';

export const documentFacts = {
  requirements: (db) =>
    db
      .select(
        selectJsonList({
          id: documentRequirements.id,
          type: documentRequirements.type,
          label: documentRequirements.label,
          required: documentRequirements.required,
          sortIndex: documentRequirements.sortIndex,
          status: sql`coalesce(${documents.status}::text, 'missing')`,
        })
      )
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
      .where(and(isCurrentApplication, not(documentRequirements.isArchived))),
};
