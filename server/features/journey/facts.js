import { and, eq, isNull, not, sql } from 'drizzle-orm';
import { admissionFacts, isCurrentApplication } from '../admissions/facts.js';
import { applications } from '../admissions/tables.js';
import { aidRecords } from '../aid/tables.js';
import { events } from '../calendar/tables.js';
import { courseMembers } from '../college/tables.js';
import { documentFacts } from '../documents/facts.js';

/** Selects when the first uncancelled event of `kind` ends: on schedule, or when its host ended it. */
const selectFirstEventEnd = (db, kind, audienceCondition) =>
  db
    .select({ value: sql`least(${events.endAt}, ${events.endedAt})` })
    .from(events)
    .where(
      and(
        audienceCondition,
        eq(events.kind, kind),
        isNull(events.cancelledAt),
        not(events.isArchived)
      )
    )
    .orderBy(events.endAt)
    .limit(1);

export const journeyFacts = {
  ...admissionFacts,
  ...documentFacts,
  aidStatus: (db) =>
    db
      .select({ value: aidRecords.status })
      .from(applications)
      .innerJoin(aidRecords, eq(aidRecords.applicationId, applications.id))
      .where(isCurrentApplication),
  orientationEndAt: (db) =>
    db
      .select({
        value: sql`to_json(${selectFirstEventEnd(db, 'orientation', eq(events.termId, applications.termId))})`,
      })
      .from(applications)
      .where(isCurrentApplication),
  firstClassEndAt: (db) =>
    db
      .select({
        value: sql`to_json(min(${selectFirstEventEnd(db, 'class', eq(events.courseId, courseMembers.courseId))}))`,
      })
      .from(courseMembers)
      .where(eq(courseMembers.userId, sql.placeholder('userId'))),
};

/** Converts the values of `journeyFacts` to the argument of the domain's journey rules. */
export const toJourneyInput = ({
  admission,
  requirements,
  aidStatus,
  orientationEndAt,
  firstClassEndAt,
}) => ({
  applicationStatus: admission?.applicationStatus ?? null,
  enrollmentStatus: admission?.enrollmentStatus ?? null,
  requiredDocuments: admission?.programId
    ? requirements.filter(({ required }) => required).sort((a, b) => a.sortIndex - b.sortIndex)
    : null,
  aidStatus,
  orientationEndAt,
  firstClassEndAt,
});
