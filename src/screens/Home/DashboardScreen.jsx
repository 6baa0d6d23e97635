import { getJoinState } from '@larkway/domain/events';
import { getDayKey, toEpochMs } from '@larkway/domain/time';
import { useEffect, useRef } from 'react';
import { CoursesCard } from '../../components/Enrollment/CoursesCard.jsx';
import { HomeLayout } from '../../components/Home/HomeLayout.jsx';
import { NextDeadlinesCard } from '../../components/Home/NextDeadlinesCard.jsx';
import { NextSessionCard } from '../../components/Home/NextSessionCard.jsx';
import { ShortcutRow } from '../../components/Home/ShortcutRow.jsx';
import { TodayCard } from '../../components/Home/TodayCard.jsx';
import { JourneyCard } from '../../components/Journey/JourneyCard.jsx';
import { useFormatter } from '../../hooks/useFormatter.js';
import { useNow } from '../../hooks/useNow.js';
import { useGetEnrollmentQuery } from '../../store/application.js';
import { useGetDashboardQuery } from '../../store/dashboard.js';

/** The server sends no event when time alone changes the dashboard. */
function useRefetchOnChange(refetch, timeKey) {
  const previousKeyRef = useRef(timeKey);
  useEffect(() => {
    if (previousKeyRef.current !== timeKey) refetch();
    previousKeyRef.current = timeKey;
  }, [refetch, timeKey]);
}

export function DashboardScreen({ navigation }) {
  const { timeZone } = useFormatter();
  const now = useNow();
  const today = getDayKey(now, timeZone);
  const query = useGetDashboardQuery();
  const { journey, nextSession, unreadNoticeCount = 0 } = query.data ?? {};
  const isJourneyComplete = journey?.currentStep === null;
  const { data: enrollment } = useGetEnrollmentQuery(undefined, { skip: !isJourneyComplete });
  const hasSession = Boolean(nextSession) && getJoinState(nextSession, now) !== 'ended';
  useRefetchOnChange(query.refetch, `${today} ${Boolean(nextSession) && !hasSession}`);

  const isToday = ({ startAt, endAt }) =>
    getDayKey(startAt, timeZone) <= today && today <= getDayKey(toEpochMs(endAt) - 1, timeZone);

  return (
    <HomeLayout query={query} unreadNoticeCount={unreadNoticeCount}>
      {(dashboard) => (
        <>
          {isJourneyComplete && enrollment ? (
            <CoursesCard
              courses={enrollment.courses}
              onPress={() => navigation.navigate('my-courses')}
            />
          ) : (
            <JourneyCard dashboard={dashboard} onPress={() => navigation.navigate('journey')} />
          )}
          <ShortcutRow overdueCount={dashboard.overdueCount} />
          {hasSession && <NextSessionCard event={nextSession} now={now} />}
          <NextDeadlinesCard deadlines={dashboard.deadlines} />
          <TodayCard events={dashboard.events.filter(isToday)} today={today} />
        </>
      )}
    </HomeLayout>
  );
}
