import { PASSIVE_ACTIONS } from '@larkway/domain/advising';
import { LEARNER_ROLES } from '@larkway/domain/roles';
import { toEpochMs } from '@larkway/domain/time';
import { and, desc, eq, inArray, isNotNull, notInArray, sql } from 'drizzle-orm';
import { defineFactsQuery, selectJsonRecord } from '../../platform/database/facts.js';
import { users } from '../accounts/tables.js';
import { activity } from '../activity/tables.js';
import { isCurrentApplication } from '../admissions/facts.js';
import { applications } from '../admissions/tables.js';
import { colleges } from '../college/tables.js';
import { deadlineSchedules } from '../deadlines/tables.js';
import { journeyFacts, toJourneyInput } from '../journey/facts.js';

const userIdParameter = sql.placeholder('userId');

const selectFacts = defineFactsQuery('applicant_progress_facts', {
  ...journeyFacts,
  timeZone: (db) => db.select({ value: colleges.timeZone }).from(colleges),
  profile: (db) =>
    db
      .select(
        selectJsonRecord({
          searchName: users.searchName,
          updatedAt: sql`greatest(${users.createdAt}, ${applications.updatedAt})`,
        })
      )
      .from(users)
      .leftJoin(applications, isCurrentApplication)
      .where(
        and(
          eq(users.id, userIdParameter),
          inArray(users.role, LEARNER_ROLES),
          isNotNull(users.legalName)
        )
      ),
  lastMove: (db) =>
    db
      .select(selectJsonRecord({ createdAt: activity.createdAt }))
      .from(activity)
      .where(
        and(eq(activity.userId, userIdParameter), notInArray(activity.action, PASSIVE_ACTIONS))
      )
      .orderBy(desc(activity.id))
      .limit(1),
  earliestDeadline: (db) =>
    db
      .select(
        selectJsonRecord({
          id: deadlineSchedules.earliestDeadlineId,
          dueAt: deadlineSchedules.earliestDueAt,
        })
      )
      .from(deadlineSchedules)
      .where(eq(deadlineSchedules.userId, userIdParameter)),
});

/** Returns the argument of `evaluateProgress`, or null unless the user is a learner with a profile. */
export async function loadProgressFacts(context, userId) {
  const facts = await selectFacts(context, { userId });
  const { profile, admission, lastMove, earliestDeadline, timeZone } = facts;
  if (!profile) return null;
  return {
    ...toJourneyInput(facts),
    searchName: profile.searchName,
    programId: admission?.programId ?? null,
    termId: admission?.enrollmentStatus ? admission.termId : null,
    termStart: admission?.termStart ?? null,
    timeZone,
    lastMovedAt: new Date(
      Math.max(toEpochMs(profile.updatedAt), toEpochMs(lastMove?.createdAt ?? 0))
    ),
    earliestDeadlineId: earliestDeadline?.id ?? null,
    earliestDueAt: earliestDeadline?.dueAt ?? null,
  };
}
