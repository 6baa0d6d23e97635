import { resolveAidItems } from '@larkway/domain/aid';
import { isOverdue } from '@larkway/domain/deadlines';
import { evaluateJourney } from '@larkway/domain/journey';
import { localizeText } from '@larkway/domain/languages';
import { findNextAction } from '@larkway/domain/nextAction';
import { HOUR_MS } from '@larkway/domain/time';
import { defineFactsQuery } from '../../platform/database/facts.js';
import { eventFacts, serializeEvents } from '../calendar/facts.js';
import { buildDeadlines, deadlineFacts } from '../deadlines/facts.js';
import { journeyFacts, toJourneyInput } from '../journey/facts.js';
import { messageFacts } from '../messaging/facts.js';
import { noticeFacts } from '../notices/facts.js';
import { nextSessionFacts, serializeNextSession } from './nextSession.js';

const DEADLINE_COUNT = 3;
// The longest local day. Events this close to now cover today in any zone; the app filters them.
const EVENT_WINDOW_MS = 25 * HOUR_MS;

const selectDashboardFacts = defineFactsQuery('dashboard', {
  ...journeyFacts,
  ...deadlineFacts,
  ...eventFacts,
  ...nextSessionFacts,
  ...messageFacts,
  ...noticeFacts,
});

const serializeNextAction = ({ kind, requirement }, language) => ({
  kind,
  requirementId: requirement?.id,
  label: localizeText(requirement?.label, language),
});

export async function getDashboard(context, user) {
  const now = context.clock.now();
  const facts = await selectDashboardFacts(context, {
    userId: user.id,
    now,
    from: new Date(now.getTime() - EVENT_WINDOW_MS),
    to: new Date(now.getTime() + EVENT_WINDOW_MS),
  });
  const journeyInput = toJourneyInput(facts);
  const hasOpenAidItem = resolveAidItems(facts.aidItems, facts.requirements).some(
    (item) => !item.done
  );
  const nextAction = findNextAction({ ...journeyInput, hasOpenAidItem }, now);
  const openDeadlines = buildDeadlines(facts, user).filter((deadline) => !deadline.done);

  return {
    journey: evaluateJourney(journeyInput, now),
    nextAction: nextAction && serializeNextAction(nextAction, user.language),
    termStart: facts.admission?.termStart ?? null,
    deadlines: openDeadlines.slice(0, DEADLINE_COUNT),
    overdueCount: openDeadlines.filter((deadline) => isOverdue(deadline, now)).length,
    unreadCount: facts.unreadCount,
    unreadNoticeCount: facts.unreadNoticeCount,
    events: serializeEvents(facts.events, user.language),
    nextSession: facts.nextSession && serializeNextSession(facts.nextSession, user.language),
  };
}
