import { listEventDayKeys } from '@larkway/domain/calendarDays';
import { isOverdue } from '@larkway/domain/deadlines';
import { getJoinState } from '@larkway/domain/events';
import { isApplicantAction } from '@larkway/domain/nextAction';
import { getDayKey } from '@larkway/domain/time';
import { useNavigation } from '@react-navigation/native';
import { memo, useEffect, useRef } from 'react';
import { useFormatter } from '../../hooks/useFormatter.js';
import { useNow } from '../../hooks/useNow.js';
import { useGetEnrollmentQuery, usePreloadApplication } from '../../store/application.js';
import { JourneyCard } from '../Journey/JourneyCard.jsx';
import { NextDeadlinesCard } from './NextDeadlinesCard.jsx';
import { NextSessionCard } from './NextSessionCard.jsx';
import { ShortcutRow } from './ShortcutRow.jsx';
import { StudentCoursesCard } from './StudentCoursesCard.jsx';
import { TodayCard } from './TodayCard.jsx';

/** The server sends no event when time alone changes the dashboard. */
function useRefetchOnChange(refetch, timeKey) {
  const previousKeyRef = useRef(timeKey);
  useEffect(() => {
    if (previousKeyRef.current !== timeKey) refetch();
    previousKeyRef.current = timeKey;
  }, [refetch, timeKey]);
}

/** The journey or, after the first class and with nothing left for the student to do, the courses. */
function LeadCard({ dashboard }) {
  const navigation = useNavigation();
  const { journey, nextAction } = dashboard;
  const showsCourses = journey.steps.at(-1).isComplete && !isApplicantAction(nextAction);
  const { data: enrollment } = useGetEnrollmentQuery(undefined, { skip: !showsCourses });
  usePreloadApplication(journey.currentStep === 'application');

  return showsCourses && enrollment ? (
    <StudentCoursesCard enrollment={enrollment} onPress={() => navigation.navigate('my-courses')} />
  ) : (
    <JourneyCard dashboard={dashboard} onPress={() => navigation.navigate('journey')} />
  );
}

// Memoized, because most refetches return the same dashboard.
export const DashboardCards = memo(function DashboardCards({ dashboard, refetch }) {
  const { timeZone } = useFormatter();
  const now = useNow();
  const today = getDayKey(now, timeZone);
  const { nextSession } = dashboard;
  const hasSessionEnded = Boolean(nextSession) && getJoinState(nextSession, now) === 'ended';
  const shownSession = hasSessionEnded ? null : nextSession;
  useRefetchOnChange(refetch, `${today} ${hasSessionEnded}`);

  // A deadline can pass after the dashboard was fetched.
  const overdueCount = Math.max(
    dashboard.overdueCount,
    dashboard.deadlines.filter((deadline) => isOverdue(deadline, now)).length
  );
  const isToday = (event) => listEventDayKeys(event, timeZone).includes(today);

  return (
    <>
      <LeadCard dashboard={dashboard} />
      <ShortcutRow overdueCount={overdueCount} />
      {shownSession && <NextSessionCard event={shownSession} now={now} />}
      <NextDeadlinesCard
        deadlines={dashboard.deadlines}
        hasApplication={dashboard.nextAction?.kind !== 'start_application'}
      />
      <TodayCard
        events={dashboard.events.filter(isToday)}
        nextSessionId={shownSession?.id}
        today={today}
      />
    </>
  );
});
