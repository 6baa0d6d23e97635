import { AidChecklistCard } from '../../components/Aid/AidChecklistCard.jsx';
import { AidSummaryCard } from '../../components/Aid/AidSummaryCard.jsx';
import { ApplyFirstState } from '../../components/Application/ApplyFirstState.jsx';
import { Banner } from '../../components/Feedback/Banner.jsx';
import { QueryView } from '../../components/Feedback/QueryView.jsx';
import { Screen } from '../../components/Layout/Screen.jsx';
import { ScrollContent } from '../../components/Layout/ScrollContent.jsx';
import { useOpenLink } from '../../hooks/useOpenLink.js';
import { useTranslation } from '../../hooks/useTranslation.js';
import { useGetAidQuery } from '../../store/aid.js';

export function AidScreen() {
  const { t } = useTranslation();
  const openLink = useOpenLink();
  const query = useGetAidQuery();

  const renderHelp = (message) => (
    <Banner
      tone="primary"
      icon="hand-heart-outline"
      message={message}
      actionLabel={t('screens.aid.askAdvisor')}
      onAction={() => openLink('messages/advisor')}
    />
  );

  const renderAid = (aid) => (
    <>
      {aid.isReadOnly && renderHelp(t('screens.aid.endedHelp'))}
      <AidSummaryCard aid={aid} />
      <AidChecklistCard aid={aid} />
      {!aid.isReadOnly && aid.outOfPocket > 0 && renderHelp(t('screens.aid.costHelp'))}
    </>
  );

  const renderEmptyState = () => (
    <ApplyFirstState title={t('screens.aid.emptyTitle')} message={t('screens.aid.emptyMessage')} />
  );

  return (
    <Screen title={t('screens.aid.title')} tipName="aid">
      <QueryView query={query}>
        {(aid) => (
          <ScrollContent onRefresh={query.refetch}>
            {aid ? renderAid(aid) : renderEmptyState()}
          </ScrollContent>
        )}
      </QueryView>
    </Screen>
  );
}
