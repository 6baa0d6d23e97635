import { useEffect, useEffectEvent } from 'react';
import { useOpenLink } from '../../hooks/useOpenLink.js';
import { useTranslation } from '../../hooks/useTranslation.js';
import { useClaimNextDocumentMutation } from '../../store/documents/reviews.js';
import { EmptyState } from '../Feedback/EmptyState.jsx';
import { QueryView } from '../Feedback/QueryView.jsx';
import { Screen } from '../Layout/Screen.jsx';
import { ScrollContent } from '../Layout/ScrollContent.jsx';
import { WaitingCount } from './WaitingCount.jsx';

/** Claims the next free document that matches `filters` and reports its id, or says that none is left. */
export function NextDocument({ filters, onClaimed }) {
  const { t } = useTranslation();
  const openLink = useOpenLink();
  const [claimNextDocument, { data, error, isLoading }] = useClaimNextDocumentMutation();
  const reportClaim = useEffectEvent(onClaimed);

  useEffect(() => {
    claimNextDocument(filters);
  }, [claimNextDocument, filters]);
  useEffect(() => {
    if (data) reportClaim(data.id);
  }, [data]);

  const query = { data, error, isFetching: isLoading, refetch: () => claimNextDocument(filters) };
  return (
    <Screen title={t('tabs.review')} actions={<WaitingCount />}>
      <QueryView query={query}>
        {(document) =>
          !document && (
            <ScrollContent>
              <EmptyState
                mood="glad"
                title={t('screens.review.emptyTitle')}
                message={t('screens.review.finishedMessage')}
                actionLabel={t('screens.review.backToQueue')}
                onAction={() => openLink('review')}
              />
            </ScrollContent>
          )
        }
      </QueryView>
    </Screen>
  );
}
