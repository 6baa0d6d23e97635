import { useDispatch } from 'react-redux';
import { useTranslation } from '../../hooks/useTranslation.js';
import { returnToLobby } from '../../store/live/roomSlice.js';
import { EmptyState } from '../Feedback/EmptyState.jsx';
import { ScrollContent } from '../Layout/ScrollContent.jsx';

const MOOD_BY_REASON = { ended: 'glad', replaced: 'wink', moved: 'thinking' };
const REJOINABLE_REASONS = ['replaced', 'full'];

/** Says why the user is not, or no longer, able to be in the room. */
export function ClosedRoomState({ reason, title, onDone }) {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const canRejoin = REJOINABLE_REASONS.includes(reason);
  return (
    <ScrollContent>
      <EmptyState
        mood={MOOD_BY_REASON[reason] ?? 'worried'}
        title={t(`screens.liveRoom.closed.${reason}.title`)}
        message={t(`screens.liveRoom.closed.${reason}.message`, { title })}
        actionLabel={canRejoin ? t('screens.liveRoom.joinAgain') : t('actions.done')}
        onAction={canRejoin ? () => dispatch(returnToLobby()) : onDone}
      />
    </ScrollContent>
  );
}
