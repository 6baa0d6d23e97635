import { getJoinState } from '@larkway/domain/events';
import { IconButton } from '../../components/Controls/IconButton.jsx';
import { EmptyState } from '../../components/Feedback/EmptyState.jsx';
import { NextPageButton } from '../../components/Feedback/NextPageButton.jsx';
import { QueryView } from '../../components/Feedback/QueryView.jsx';
import { Screen } from '../../components/Layout/Screen.jsx';
import { ScrollContent } from '../../components/Layout/ScrollContent.jsx';
import { SessionMonthList } from '../../components/Teaching/SessionMonthList.jsx';
import { useNow } from '../../hooks/useNow.js';
import { useTranslation } from '../../hooks/useTranslation.js';
import { listPageItems } from '../../store/paging.js';
import { useGetHostedSessionsInfiniteQuery } from '../../store/teaching.js';

export function SessionsScreen({ navigation }) {
  const { t } = useTranslation();
  const query = useGetHostedSessionsInfiniteQuery();
  const now = useNow();
  const addSession = () => navigation.navigate('add-session');

  function renderSessions(data) {
    const sessions = listPageItems(data).filter(
      (session) => getJoinState(session, now) !== 'ended'
    );
    return (
      <ScrollContent onRefresh={query.refetch}>
        {sessions.length > 0 ? (
          <SessionMonthList sessions={sessions} />
        ) : (
          <EmptyState
            title={t('screens.sessions.emptyTitle')}
            message={t('screens.sessions.emptyMessage')}
            actionLabel={t('screens.sessions.add')}
            actionIcon="plus"
            onAction={addSession}
          />
        )}
        <NextPageButton query={query} />
      </ScrollContent>
    );
  }

  return (
    <Screen
      title={t('screens.sessions.title')}
      tipName="sessions"
      actions={<IconButton icon="plus" label={t('screens.sessions.add')} onPress={addSession} />}
    >
      <QueryView query={query}>{renderSessions}</QueryView>
    </Screen>
  );
}
