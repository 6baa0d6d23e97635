import { resolveAidItems } from '@larkway/domain/aid';
import { isSuperseded, resolveDeadline } from '@larkway/domain/deadlines';
import { localizeText } from '@larkway/domain/languages';
import { toEpochMs } from '@larkway/domain/time';
import { and, eq, not, or, sql } from 'drizzle-orm';
import {
  defineFactsQuery,
  selectJsonList,
  selectReferencedColumn,
} from '../../platform/database/facts.js';
import { admissionFacts, selectApplicationColumn } from '../admissions/facts.js';
import { applications } from '../admissions/tables.js';
import { aidFacts } from '../aid/facts.js';
import { courseMembers, courses } from '../college/tables.js';
import { documentFacts } from '../documents/facts.js';
import { deadlines, deadlineStates } from './tables.js';

const userIdParameter = sql.placeholder('userId');

function matchAudience(db) {
  const courseIds = db
    .select({ id: courseMembers.courseId })
    .from(courseMembers)
    .where(eq(courseMembers.userId, userIdParameter))
    .unionAll(
      db.select({ id: courses.id }).from(courses).where(eq(courses.instructorId, userIdParameter))
    );
  const programId = selectApplicationColumn(db, applications.programId);
  return or(
    eq(deadlines.userId, userIdParameter),
    // Unlike `in`, this form lets PostgreSQL use an index for each branch of the `or`.
    sql`${deadlines.courseId} = any(array${courseIds})`,
    and(
      eq(deadlines.termId, selectApplicationColumn(db, applications.termId)),
      sql`${deadlines.programId} is not distinct from ${programId}`
    )
  );
}

export const deadlineFacts = {
  ...admissionFacts,
  ...documentFacts,
  ...aidFacts,
  deadlines: (db) =>
    db
      .select(
        selectJsonList({
          id: deadlines.id,
          userId: deadlines.userId,
          programId: deadlines.programId,
          title: deadlines.title,
          linkType: deadlines.linkType,
          linkId: deadlines.linkId,
          courseCode: selectReferencedColumn(courses.code, deadlines.courseId),
          isRemovable: sql`${deadlines.key} is null`,
          dueAt: sql`coalesce(${deadlines.movedDueAt}, ${deadlines.dueAt})`,
          scheduledAt: sql`greatest(${deadlines.scheduledAt}, ${deadlineStates.extendedAt})`,
          extendedDueAt: deadlineStates.extendedDueAt,
          reopenedAt: deadlineStates.reopenedAt,
          doneAt: deadlineStates.doneAt,
        })
      )
      .from(deadlines)
      .leftJoin(
        deadlineStates,
        and(eq(deadlineStates.userId, userIdParameter), eq(deadlineStates.deadlineId, deadlines.id))
      )
      .where(
        and(
          matchAudience(db),
          not(deadlines.isArchived),
          sql`${selectReferencedColumn(courses.isArchived, deadlines.courseId)} is not true`
        )
      ),
};

export const selectDeadlineFacts = defineFactsQuery('deadlines', deadlineFacts);

/** Converts the values of `deadlineFacts` to the `progress` argument of `resolveDeadline`. */
export const buildProgress = ({ admission, requirements, aidItems }) => ({
  admission,
  requirements,
  aidItems: resolveAidItems(aidItems, requirements),
});

/** Returns the stored deadlines that apply to the user, with the user's own state, by due date. */
function resolveDeadlines(facts) {
  const progress = buildProgress(facts);
  return facts.deadlines
    .filter((deadline) => !isSuperseded(deadline, facts.deadlines))
    .flatMap((deadline) => {
      const resolved = resolveDeadline(deadline, progress);
      return resolved ? Object.assign({ sharedDueAt: deadline.dueAt }, deadline, resolved) : [];
    })
    .sort((a, b) => (a.dueAt + a.id < b.dueAt + b.id ? -1 : 1));
}

export const loadResolvedDeadlines = async (context, userId) =>
  resolveDeadlines(await selectDeadlineFacts(context, { userId }));

const serializeDeadline = (deadline, language) => ({
  id: deadline.id,
  userId: deadline.userId,
  programId: deadline.programId,
  title: localizeText(deadline.title, language),
  dueAt: deadline.dueAt,
  openedAt: deadline.openedAt,
  linkType: deadline.linkType,
  linkId: deadline.linkId,
  done: deadline.done,
  link: deadline.link,
  courseCode: deadline.courseCode,
  isManual: deadline.isManual,
  isExtended: toEpochMs(deadline.dueAt) > toEpochMs(deadline.sharedDueAt),
  isRemovable: deadline.isRemovable,
});

/** Converts the values of `deadlineFacts` to Deadline records in `user.language`, by due date. */
export const buildDeadlines = (facts, user) =>
  resolveDeadlines(facts).map((deadline) => serializeDeadline(deadline, user.language));

export const listDeadlines = async (context, user) =>
  buildDeadlines(await selectDeadlineFacts(context, { userId: user.id }), user);
