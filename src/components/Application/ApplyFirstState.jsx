import { useOpenLink } from '../../hooks/useOpenLink.js';
import { useTranslation } from '../../hooks/useTranslation.js';
import { EmptyState } from '../Feedback/EmptyState.jsx';

/** The empty state of a screen whose content depends on the application. */
export function ApplyFirstState({ title, message }) {
  const { t } = useTranslation();
  const openLink = useOpenLink();
  return (
    <EmptyState
      title={title}
      message={message}
      actionLabel={t('screens.application.open')}
      onAction={() => openLink('application')}
    />
  );
}
