import { sql } from 'drizzle-orm';
import { selectJsonList } from '../../platform/database/facts.js';
import { documentRequirements } from '../college/tables.js';
import { buildChecklistQuery } from './checklist.js';
import { documents } from './tables.js';

export const documentFacts = {
  requirements: (db) =>
    buildChecklistQuery(
      db,
      selectJsonList({
        id: documentRequirements.id,
        type: documentRequirements.type,
        label: documentRequirements.label,
        required: documentRequirements.required,
        sortIndex: documentRequirements.sortIndex,
        status: sql`coalesce(${documents.status}::text, 'missing')`,
      })
    ),
};
