import { isLearner } from '@larkway/domain/roles';
import { useSelector } from 'react-redux';
import { DeadlineDetail } from '../../components/Deadlines/DeadlineDetail.jsx';
import { DeadlineDoneButton } from '../../components/Deadlines/DeadlineDoneButton.jsx';
import { EmptyState } from '../../components/Feedback/EmptyState.jsx';
import { QueryView } from '../../components/Feedback/QueryView.jsx';
import { Spinner } from '../../components/Feedback/Spinner.jsx';
import { Screen } from '../../components/Layout/Screen.jsx';
import { ScrollContent } from '../../components/Layout/ScrollContent.jsx';
import { useTranslation } from '../../hooks/useTranslation.js';
import { selectUser } from '../../store/account.js';
import { useGetDeadlinesQuery } from '../../store/deadlines.js';

export function DeadlineScreen({ route }) {
  const { t } = useTranslation();
  const user = useSelector(selectUser);
  const query = useGetDeadlinesQuery();
  const deadline = query.data?.items.find(({ id }) => id === route.params.id);

  function renderContent() {
    if (deadline) return <DeadlineDetail deadline={deadline} />;
    // A stored list can be older than the deadline that a notification links to.
    if (query.isFetching) return <Spinner />;
    return (
      <EmptyState
        title={t('screens.deadline.missingTitle')}
        message={t('screens.deadline.missingMessage')}
      />
    );
  }

  return (
    <Screen
      title={t('screens.deadline.title')}
      footer={deadline?.isManual && isLearner(user) && <DeadlineDoneButton deadline={deadline} />}
    >
      <QueryView query={query}>
        {() => <ScrollContent onRefresh={query.refetch}>{renderContent()}</ScrollContent>}
      </QueryView>
    </Screen>
  );
}
