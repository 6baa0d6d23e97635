import { isEnrolled } from '@larkway/domain/enrollment';
import { ApplyFirstState } from '../../components/Application/ApplyFirstState.jsx';
import { CourseCard } from '../../components/Enrollment/CourseCard.jsx';
import { Banner } from '../../components/Feedback/Banner.jsx';
import { EmptyState } from '../../components/Feedback/EmptyState.jsx';
import { QueryView } from '../../components/Feedback/QueryView.jsx';
import { Screen } from '../../components/Layout/Screen.jsx';
import { ScrollContent } from '../../components/Layout/ScrollContent.jsx';
import { useOpenLink } from '../../hooks/useOpenLink.js';
import { useTranslation } from '../../hooks/useTranslation.js';
import { useGetEnrollmentQuery } from '../../store/application.js';

export function MyCoursesScreen() {
  const { t } = useTranslation();
  const openLink = useOpenLink();
  const query = useGetEnrollmentQuery();

  const renderCourses = ({ status, courses }) => (
    <>
      {!isEnrolled(status) && (
        <Banner
          tone="info"
          icon="information-outline"
          message={t('screens.myCourses.notConfirmed')}
        />
      )}
      {courses.map((course) => (
        <CourseCard key={course.id} course={course} />
      ))}
    </>
  );

  const renderEmptyState = (enrollment) =>
    enrollment && enrollment.status !== 'withdrawn' ? (
      <EmptyState
        title={t('screens.myCourses.emptyTitle')}
        message={t('screens.myCourses.notScheduled')}
        actionLabel={t('screens.application.askAdvisor')}
        onAction={() => openLink('messages/advisor')}
      />
    ) : (
      <ApplyFirstState
        title={t('screens.myCourses.emptyTitle')}
        message={t(
          enrollment ? 'screens.myCourses.applicationEnded' : 'screens.enrollment.emptyMessage'
        )}
      />
    );

  return (
    <Screen title={t('screens.enrollment.courses')}>
      <QueryView query={query}>
        {(enrollment) => (
          <ScrollContent onRefresh={query.refetch}>
            {enrollment?.courses.length > 0
              ? renderCourses(enrollment)
              : renderEmptyState(enrollment)}
          </ScrollContent>
        )}
      </QueryView>
    </Screen>
  );
}
