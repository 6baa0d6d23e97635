import { EmptyState } from '../../components/Feedback/EmptyState.jsx';
import { QueryView } from '../../components/Feedback/QueryView.jsx';
import { Screen } from '../../components/Layout/Screen.jsx';
import { ScrollContent } from '../../components/Layout/ScrollContent.jsx';
import { ReportCard } from '../../components/Messages/ReportCard.jsx';
import { Text } from '../../components/Theme/Text.jsx';
import { useTranslation } from '../../hooks/useTranslation.js';
import { useGetReportsQuery } from '../../store/messaging/endpoints.js';

export function ReportsScreen() {
  const { t } = useTranslation();
  const query = useGetReportsQuery();

  return (
    <Screen title={t('screens.reports.title')} tipName="reports">
      <QueryView query={query}>
        {({ items, next }) => (
          <ScrollContent onRefresh={query.refetch}>
            {items.length === 0 && (
              <EmptyState
                mood="glad"
                title={t('screens.reports.emptyTitle')}
                message={t('screens.reports.emptyMessage')}
              />
            )}
            {items.map((report) => (
              <ReportCard key={report.id} report={report} />
            ))}
            {next && (
              <Text color="muted" align="center">
                {t('screens.reports.moreFollow')}
              </Text>
            )}
          </ScrollContent>
        )}
      </QueryView>
    </Screen>
  );
}
