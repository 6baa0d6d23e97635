import { and, eq, not } from 'drizzle-orm';
import { selectJsonList } from '../../platform/database/facts.js';
import { selectApplicationColumn } from '../admissions/facts.js';
import { applications } from '../admissions/tables.js';
import { aidItemCompletions, aidItems } from './tables.js';

export const aidFacts = {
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
