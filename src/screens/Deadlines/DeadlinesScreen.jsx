import { DeadlineSections } from '../../components/Deadlines/DeadlineSections.jsx';
import { QueryView } from '../../components/Feedback/QueryView.jsx';
import { Screen } from '../../components/Layout/Screen.jsx';
import { ScrollContent } from '../../components/Layout/ScrollContent.jsx';
import { NotificationsBanner } from '../../components/Notices/NotificationsBanner.jsx';
import { useTranslation } from '../../hooks/useTranslation.js';
import { useGetDeadlinesQuery } from '../../store/deadlines.js';

export function DeadlinesScreen() {
  const { t } = useTranslation();
  const query = useGetDeadlinesQuery();
  return (
    <Screen title={t('screens.deadlines.title')} tipName="deadlines">
      <QueryView query={query}>
        {({ items }) => (
          <ScrollContent onRefresh={query.refetch}>
            <NotificationsBanner />
            <DeadlineSections deadlines={items} />
          </ScrollContent>
        )}
      </QueryView>
    </Screen>
  );
}
