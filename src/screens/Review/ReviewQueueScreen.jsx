import { useState } from 'react';
import { QueryView } from '../../components/Feedback/QueryView.jsx';
import { Screen } from '../../components/Layout/Screen.jsx';
import { QueueFilters } from '../../components/Review/QueueFilters.jsx';
import { QueueList } from '../../components/Review/QueueList.jsx';
import { WaitingCount } from '../../components/Review/WaitingCount.jsx';
import { useDebouncedValue } from '../../hooks/useDebouncedValue.js';
import { useTranslation } from '../../hooks/useTranslation.js';
import { useGetReviewQueueInfiniteQuery } from '../../store/documents/reviews.js';

const SEARCH_DELAY_MS = 250;

export function ReviewQueueScreen({ navigation }) {
  const { t } = useTranslation();
  const [selection, setSelection] = useState({ q: '' });
  const searchText = useDebouncedValue(selection.q.trim(), SEARCH_DELAY_MS);
  const filters = { ...selection, q: searchText || undefined };
  const query = useGetReviewQueueInfiniteQuery(filters);

  return (
    <Screen
      title={t('tabs.review')}
      tipName="review"
      actions={<WaitingCount />}
      subheader={<QueueFilters filters={selection} onChange={setSelection} />}
    >
      <QueryView query={query}>
        {() => (
          <QueueList
            query={query}
            isFiltered={Object.values(filters).some(Boolean)}
            onOpen={(documentId) => navigation.navigate('review-document', { documentId, filters })}
          />
        )}
      </QueryView>
    </Screen>
  );
}
