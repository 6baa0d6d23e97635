import { useTranslation } from '../../hooks/useTranslation.js';
import { useGetApplicationQuery } from '../../store/application.js';
import { ApplyFirstState } from '../Application/ApplyFirstState.jsx';
import { EmptyState } from '../Feedback/EmptyState.jsx';

/** Deadlines follow an application, so "nothing is due" would mislead someone who has none. */
export function NoDeadlinesState() {
  const { t } = useTranslation();
  const { data: application } = useGetApplicationQuery();
  if (application === null) {
    return (
      <ApplyFirstState
        title={t('screens.deadlines.noApplicationTitle')}
        message={t('screens.deadlines.noApplicationMessage')}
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
