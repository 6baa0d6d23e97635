import { and, eq, sql } from 'drizzle-orm';
import { selectJsonRecord } from '../../platform/database/facts.js';
import { terms } from '../college/tables.js';
import { applications, enrollments } from './tables.js';

/** Matches the current application of the `userId` parameter. */
export const isCurrentApplication = and(
  eq(applications.userId, sql.placeholder('userId')),
  applications.isCurrent
);

/** Selects one `column` of the current application of the `userId` parameter, as a scalar. */
export const selectApplicationColumn = (db, column) =>
  sql`${db.select({ value: column }).from(applications).where(isCurrentApplication)}`;

export const admissionFacts = {
  admission: (db) =>
    db
      .select(
        selectJsonRecord({
          applicationStatus: applications.status,
          enrollmentStatus: enrollments.status,
          offeredAt: enrollments.offeredAt,
          programId: applications.programId,
          termId: applications.termId,
          termStart: terms.startDate,
        })
      )
      .from(applications)
      .leftJoin(enrollments, eq(enrollments.applicationId, applications.id))
      .leftJoin(terms, eq(terms.id, applications.termId))
      .where(isCurrentApplication),
};
