import { getJoinState } from '@larkway/domain/events';
import { HomeLayout } from '../../components/Home/HomeLayout.jsx';
import { Card } from '../../components/Layout/Card.jsx';
import { CourseRow } from '../../components/Teaching/CourseRow.jsx';
import { NextClassCard } from '../../components/Teaching/NextClassCard.jsx';
import { NoCoursesState } from '../../components/Teaching/NoCoursesState.jsx';
import { SessionRow } from '../../components/Teaching/SessionRow.jsx';
import { useNow, useToday } from '../../hooks/useNow.js';
import { useTranslation } from '../../hooks/useTranslation.js';
import { useGetTeachingOverviewQuery } from '../../store/teaching.js';

export function InstructorHomeScreen({ navigation }) {
  const { t } = useTranslation();
  const query = useGetTeachingOverviewQuery();
  const now = useNow();
  const today = useToday();

  function renderOverview({ sessions, courses }) {
    const [nextSession, ...laterSessions] = sessions.filter(
      (session) => getJoinState(session, now) !== 'ended'
    );
    if (!nextSession && courses.length === 0) return <NoCoursesState />;
    const currentCourses = courses.filter((course) => course.termEnd >= today);
    return (
      <>
        <NextClassCard session={nextSession} />
        {laterSessions.length > 0 && (
          <Card
            icon="video-outline"
            title={t('screens.instructorHome.later')}
            onPress={() => navigation.navigate('live')}
          >
            {laterSessions.map((session) => (
              <SessionRow key={session.id} hasDivider session={session} />
            ))}
          </Card>
        )}
        {currentCourses.length > 0 && (
          <Card
            icon="book-open-variant-outline"
            title={t('screens.instructorHome.courses')}
            onPress={() => navigation.navigate('courses')}
          >
            {currentCourses.map((course) => (
              <CourseRow key={course.id} course={course} detail={course.term} />
            ))}
          </Card>
        )}
      </>
    );
  }

  return <HomeLayout query={query}>{renderOverview}</HomeLayout>;
}
