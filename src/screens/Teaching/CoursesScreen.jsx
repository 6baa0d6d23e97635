import { QueryView } from '../../components/Feedback/QueryView.jsx';
import { Card } from '../../components/Layout/Card.jsx';
import { Screen } from '../../components/Layout/Screen.jsx';
import { ScrollContent } from '../../components/Layout/ScrollContent.jsx';
import { CourseRow } from '../../components/Teaching/CourseRow.jsx';
import { NoCoursesState } from '../../components/Teaching/NoCoursesState.jsx';
import { useFormatter } from '../../hooks/useFormatter.js';
import { useTranslation } from '../../hooks/useTranslation.js';
import { useGetTeachingOverviewQuery } from '../../store/teaching.js';

const groupByTerm = (courses) =>
  [...new Set(courses.map(({ term }) => term))].map((term) =>
    courses.filter((course) => course.term === term)
  );

export function CoursesScreen() {
  const { t } = useTranslation();
  const { formatDayKey } = useFormatter();
  const query = useGetTeachingOverviewQuery();

  function renderTerm(courses) {
    const [{ term, termStart, termEnd }] = courses;
    return (
      <Card
        key={term}
        icon="calendar-range-outline"
        title={term}
        subtitle={`${formatDayKey(termStart, 'short')} – ${formatDayKey(termEnd)}`}
      >
        {courses.map((course) => (
          <CourseRow key={course.id} course={course} detail={course.programName} />
        ))}
      </Card>
    );
  }

  return (
    <Screen title={t('tabs.courses')} tipName="courses">
      <QueryView query={query}>
        {({ courses }) => (
          <ScrollContent onRefresh={query.refetch}>
            {groupByTerm(courses).map(renderTerm)}
            {courses.length === 0 && <NoCoursesState />}
          </ScrollContent>
        )}
      </QueryView>
    </Screen>
  );
}
