import { and, eq, not, sql } from 'drizzle-orm';
import { selectJsonList } from '../../platform/database/facts.js';
import { isCurrentApplication } from '../admissions/facts.js';
import { applications } from '../admissions/tables.js';
import { journeyFacts } from '../journey/facts.js';
import { aidItemCompletions, aidItems } from './tables.js';

/** Selects one `column` of the current application of the `userId` parameter, as a scalar. */
export const selectApplicationColumn = (db, column) =>
  sql`${db.select({ value: column }).from(applications).where(isCurrentApplication)}`;

export const aidFacts = {
  aidStatus: journeyFacts.aidStatus,
  aidItems: (db) =>
    db
      .select(
        selectJsonList({
          id: aidItems.id,
          title: aidItems.title,
          documentType: aidItems.documentType,
          sortIndex: aidItems.sortIndex,
          doneAt: aidItemCompletions.doneAt,
        })
      )
      .from(aidItems)
      .leftJoin(
        aidItemCompletions,
        and(
          eq(aidItemCompletions.applicationId, selectApplicationColumn(db, applications.id)),
          eq(aidItemCompletions.itemId, aidItems.id)
        )
      )
      .where(not(aidItems.isArchived)),
};
