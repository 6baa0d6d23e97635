import { CourseDeadlinesCard } from '../../components/Deadlines/CourseDeadlinesCard.jsx';
import { EmptyState } from '../../components/Feedback/EmptyState.jsx';
import { QueryView } from '../../components/Feedback/QueryView.jsx';
import { Screen } from '../../components/Layout/Screen.jsx';
import { ScrollContent } from '../../components/Layout/ScrollContent.jsx';
import { CourseSummaryCard } from '../../components/Teaching/CourseSummaryCard.jsx';
import { RosterCard } from '../../components/Teaching/RosterCard.jsx';
import { useTranslation } from '../../hooks/useTranslation.js';
import { useGetTeachingOverviewQuery } from '../../store/teaching.js';

export function CourseScreen({ route }) {
  const { t } = useTranslation();
  const { courseId } = route.params;
  const query = useGetTeachingOverviewQuery();
  const course = query.data?.courses.find(({ id }) => id === courseId);

  return (
    <Screen title={course?.code ?? t('tabs.courses')}>
      <QueryView query={query}>
        {() => (
          <ScrollContent>
            {course ? (
              <>
                <CourseSummaryCard course={course} />
                <CourseDeadlinesCard courseId={courseId} />
                <RosterCard course={course} />
              </>
            ) : (
              <EmptyState
                mood="worried"
                title={t('screens.courses.unknownTitle')}
                message={t('screens.courses.unknownMessage')}
              />
            )}
          </ScrollContent>
        )}
      </QueryView>
    </Screen>
  );
}
