import { useTranslation } from '../../hooks/useTranslation.js';
import { EmptyState } from '../Feedback/EmptyState.jsx';
import { ScrollContent } from '../Layout/ScrollContent.jsx';
import { OrphanedMessagesCard } from './OrphanedMessagesCard.jsx';

export function InaccessibleChatState() {
  const { t } = useTranslation();
  return (
    <ScrollContent>
      <OrphanedMessagesCard />
      <EmptyState
        mood="thinking"
        title={t('screens.chat.removedTitle')}
        message={t('screens.chat.removedMessage')}
      />
    </ScrollContent>
  );
}
