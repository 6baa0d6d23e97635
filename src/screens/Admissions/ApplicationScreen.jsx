import { ApplicationForm } from '../../components/Application/ApplicationForm.jsx';
import { SubmittedApplication } from '../../components/Application/SubmittedApplication.jsx';
import { QueryView } from '../../components/Feedback/QueryView.jsx';
import { Screen } from '../../components/Layout/Screen.jsx';
import { ScrollContent } from '../../components/Layout/ScrollContent.jsx';
import { useTranslation } from '../../hooks/useTranslation.js';
import { useGetApplicationQuery } from '../../store/application.js';

export function ApplicationScreen() {
  const { t } = useTranslation();
  const query = useGetApplicationQuery();
  if (query.data === null || query.data?.status === 'draft')
    return <ApplicationForm application={query.data} />;

  return (
    <Screen title={t('screens.application.title')}>
      <QueryView query={query}>
        {(application) => (
          // The key scrolls a new status into view.
          <ScrollContent key={application.status} onRefresh={query.refetch}>
            <SubmittedApplication application={application} />
          </ScrollContent>
        )}
      </QueryView>
    </Screen>
  );
}
