import { useTranslation } from '../../hooks/useTranslation.js';
import { EmptyState } from '../Feedback/EmptyState.jsx';

export function NoCoursesState() {
  const { t } = useTranslation();
  return (
    <EmptyState
      title={t('screens.courses.emptyTitle')}
      message={t('screens.courses.emptyMessage')}
    />
  );
}
