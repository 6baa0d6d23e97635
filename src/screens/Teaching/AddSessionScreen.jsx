import { QueryView } from '../../components/Feedback/QueryView.jsx';
import { Screen } from '../../components/Layout/Screen.jsx';
import { ScrollContent } from '../../components/Layout/ScrollContent.jsx';
import { AddSessionForm } from '../../components/Teaching/AddSessionForm.jsx';
import { NoCoursesState } from '../../components/Teaching/NoCoursesState.jsx';
import { useTranslation } from '../../hooks/useTranslation.js';
import { useGetTeachingOverviewQuery } from '../../store/teaching.js';

export function AddSessionScreen({ route }) {
  const { t } = useTranslation();
  const query = useGetTeachingOverviewQuery();
  const courses = query.data?.courses ?? [];
  if (courses.length > 0) {
    return (
      <AddSessionForm courses={courses} initialCourseId={route.params?.courseId ?? courses[0].id} />
    );
  }
  return (
    <Screen title={t('screens.sessions.add')}>
      <QueryView query={query}>
        {() => (
          <ScrollContent>
            <NoCoursesState />
          </ScrollContent>
        )}
      </QueryView>
    </Screen>
  );
}
