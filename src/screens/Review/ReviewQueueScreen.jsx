import { useState } from 'react';
import { EmptyState } from '../../components/Feedback/EmptyState.jsx';
import { QueryView } from '../../components/Feedback/QueryView.jsx';
import { Screen } from '../../components/Layout/Screen.jsx';
import { ScrollContent } from '../../components/Layout/ScrollContent.jsx';
import { QueueFilters } from '../../components/Review/QueueFilters.jsx';
import { QueueList } from '../../components/Review/QueueList.jsx';
import { WaitingCount } from '../../components/Review/WaitingCount.jsx';
import { useDebouncedValue } from '../../hooks/useDebouncedValue.js';
import { useTranslation } from '../../hooks/useTranslation.js';
import { useGetReviewQueueInfiniteQuery } from '../../store/documents/reviews.js';

const SEARCH_DELAY_MS = 250;
const EMPTY_SELECTION = { q: '' };

export function ReviewQueueScreen({ navigation }) {
  const { t } = useTranslation();
  const [selection, setSelection] = useState(EMPTY_SELECTION);
  const searchText = useDebouncedValue(selection.q.trim(), SEARCH_DELAY_MS);
  const filters = { ...selection, q: searchText || undefined };
  const query = useGetReviewQueueInfiniteQuery(filters);
  const openDocument = (documentId) =>
    navigation.navigate('review-document', { documentId, filters });

  const emptyStateProps = Object.values(filters).some(Boolean)
    ? {
        mood: 'thinking',
        title: t('screens.review.noMatchTitle'),
        message: t('screens.review.noMatchMessage'),
        actionLabel: t('screens.applicants.showEveryone'),
        onAction: () => setSelection(EMPTY_SELECTION),
      }
    : {
        mood: 'glad',
        title: t('screens.review.emptyTitle'),
        message: t('screens.review.emptyMessage'),
      };

  return (
    <Screen
      title={t('tabs.review')}
      tipName="review"
      actions={<WaitingCount />}
      subheader={<QueueFilters filters={selection} onChange={setSelection} />}
    >
      <QueryView query={{ ...query, data: query.currentData }}>
        {({ pages }) =>
          pages[0].items.length > 0 ? (
            <QueueList query={query} onOpen={openDocument} />
          ) : (
            <ScrollContent onRefresh={query.refetch}>
              <EmptyState {...emptyStateProps} />
            </ScrollContent>
          )
        }
      </QueryView>
    </Screen>
  );
}
