import { useTranslation } from '../../hooks/useTranslation.js';
import { EmptyState } from '../Feedback/EmptyState.jsx';
import { ScrollContent } from '../Layout/ScrollContent.jsx';

const MOOD_BY_REASON = { ended: 'glad', replaced: 'wink', moved: 'thinking' };

/** Says why the user is not, or no longer, able to be in the room. */
export function ClosedRoomState({ reason, title, onDone }) {
  const { t } = useTranslation();
  return (
    <ScrollContent>
      <EmptyState
        mood={MOOD_BY_REASON[reason] ?? 'worried'}
        title={t(`screens.liveRoom.closed.${reason}.title`)}
        message={t(`screens.liveRoom.closed.${reason}.message`, { title })}
        actionLabel={t('actions.done')}
        onAction={onDone}
      />
    </ScrollContent>
  );
}
