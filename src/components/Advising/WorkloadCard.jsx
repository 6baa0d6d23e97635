import { DAY_MS, toEpochMs } from '@larkway/domain/time';
import { useNow } from '../../hooks/useNow.js';
import { useOpenLink } from '../../hooks/useOpenLink.js';
import { useTranslation } from '../../hooks/useTranslation.js';
import { Button } from '../Controls/Button.jsx';
import { LeadCardHeader } from '../Home/LeadCardHeader.jsx';
import { GradientCard } from '../Layout/GradientCard.jsx';

function describeWorkload({ reviews, undecidedCount }, now, t) {
  if (reviews.waitingCount === 0) {
    return {
      caption: t('screens.advisorHome.noDocuments'),
      title: t('screens.advisorHome.undecided', { count: undecidedCount }),
    };
  }
  const dayCount = Math.max(0, Math.floor((now - toEpochMs(reviews.oldestUploadedAt)) / DAY_MS));
  return {
    caption: t('screens.advisorHome.oldestWait', { count: dayCount }),
    title: t('screens.advisorHome.documents', { count: reviews.waitingCount }),
  };
}

/** What waits for the advisor. Documents come before applications, because they block enrollment. */
export function WorkloadCard({ overview, onOpenApplicants }) {
  const { t } = useTranslation();
  const openLink = useOpenLink();
  const { caption, title } = describeWorkload(overview, useNow(), t);
  const { reviews, undecidedCount } = overview;
  const hasDocuments = reviews.waitingCount > 0;

  return (
    <GradientCard>
      <LeadCardHeader caption={caption} title={title} />
      {hasDocuments && (
        <Button
          variant="gold"
          icon="file-eye"
          label={t('screens.advisorHome.reviewNext')}
          onPress={() => openLink('review/next')}
        />
      )}
      {undecidedCount > 0 && (
        <Button
          variant={hasDocuments ? 'outlinedOnGradient' : 'gold'}
          icon="text-box-check"
          label={
            hasDocuments
              ? t('screens.advisorHome.undecided', { count: undecidedCount })
              : t('screens.advisorHome.openUndecided')
          }
          onPress={() => onOpenApplicants({ attention: 'undecided' })}
        />
      )}
    </GradientCard>
  );
}
