import { JOURNEY_STEPS } from '@larkway/domain/journey';
import { localizeText } from '@larkway/domain/languages';
import { eq, gt, isNotNull, sum } from 'drizzle-orm';
import { selectReferencedColumn } from '../../platform/database/facts.js';
import { definePreparedQuery } from '../../platform/database/queries.js';
import { terms } from '../college/tables.js';
import { deadlines } from '../deadlines/tables.js';
import { getReviewSummary } from '../reviews/summary.js';
import { listNextHostedSessions } from '../teaching/hostedSessions.js';
import { applicantCounts } from './tables.js';

const selectGroups = definePreparedQuery('applicant_groups', (db) => {
  const { step, isUndecided, isOverdue, isIdle } = applicantCounts;
  const columns = {
    step,
    isUndecided,
    isOverdue,
    isIdle,
    termName: terms.name,
    termStart: terms.startDate,
    overdueDeadlineId: applicantCounts.overdueDeadlineId,
  };
  return db
    .select({
      ...columns,
      deadlineTitle: selectReferencedColumn(deadlines.title, applicantCounts.overdueDeadlineId),
      count: sum(applicantCounts.count).mapWith(Number),
    })
    .from(applicantCounts)
    .leftJoin(terms, eq(terms.id, applicantCounts.termId))
    .where(isNotNull(step))
    .groupBy(...Object.values(columns))
    .having(({ count }) => gt(count, 0))
    .orderBy(terms.startDate, step);
});

const sumCounts = (groups) => groups.reduce((total, { count }) => total + count, 0);

/** Returns the size of `groups`, and the value of `getValue(group)` that most of their people share. */
function summarizeGroups(groups, getValue) {
  const [largest = null] = [...new Set(groups.map(getValue))]
    .map((value) => ({
      value,
      count: sumCounts(groups.filter((group) => getValue(group) === value)),
    }))
    .sort((a, b) => b.count - a.count);
  return { count: sumCounts(groups), largestGroup: largest };
}

export async function getAdvisingOverview(context, advisor) {
  const [groups, reviews, [nextSession = null]] = await Promise.all([
    selectGroups(context),
    getReviewSummary(context),
    listNextHostedSessions(context, advisor, 1),
  ]);
  const localize = (text) => localizeText(text, advisor.language);
  return {
    reviews,
    nextSession,
    undecidedCount: sumCounts(groups.filter((group) => group.isUndecided)),
    termNames: [...new Set(groups.map((group) => localize(group.termName)))].filter(Boolean),
    funnel: JOURNEY_STEPS.map((step) => ({
      step,
      count: sumCounts(groups.filter((group) => group.step === step)),
    })),
    overdue: summarizeGroups(
      groups.filter((group) => group.isOverdue),
      (group) => localize(group.deadlineTitle)
    ),
    idle: summarizeGroups(
      groups.filter((group) => group.isIdle),
      (group) => group.step
    ),
  };
}
