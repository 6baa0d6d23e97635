import { useOpenLink } from '../../hooks/useOpenLink.js';
import { useTranslation } from '../../hooks/useTranslation.js';
import { useGetApplicationQuery } from '../../store/application.js';
import { EmptyState } from '../Feedback/EmptyState.jsx';

/** Deadlines follow an application, so "nothing is due" would mislead someone who has none. */
export function NoDeadlinesState() {
  const { t } = useTranslation();
  const openLink = useOpenLink();
  const { data: application } = useGetApplicationQuery();
  if (application === null) {
    return (
      <EmptyState
        title={t('screens.deadlines.noApplicationTitle')}
        message={t('screens.deadlines.noApplicationMessage')}
        actionLabel={t('screens.aid.openApplication')}
        onAction={() => openLink('application')}
      />
    );
  }
  return (
    <EmptyState
      mood="glad"
      title={t('screens.deadlines.emptyTitle')}
      message={t('screens.deadlines.emptyMessage')}
    />
  );
}
