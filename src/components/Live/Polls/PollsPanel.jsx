import { useCallback, useState } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import { useTranslation } from '../../../hooks/useTranslation.js';
import { selectDraft, setDraft } from '../../../store/live/controlsSlice.js';
import { receivePoll } from '../../../store/live/roomSlice.js';
import { selectIsHost, selectOpenPoll, selectPolls } from '../../../store/live/selectors.js';
import { Button } from '../../Controls/Button.jsx';
import { EmptyState } from '../../Feedback/EmptyState.jsx';
import { CommandButton } from '../CommandButton.jsx';
import { PanelContent } from '../PanelContent.jsx';
import { useRoomSession } from '../RoomSessionContext.js';
import { PollCard } from './PollCard.jsx';
import { PollForm } from './PollForm.jsx';

export function PollsPanel() {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const { request } = useRoomSession();
  const isHost = useSelector(selectIsHost);
  const polls = useSelector(selectPolls);
  const openPoll = useSelector(selectOpenPoll);
  const draft = useSelector((state) => selectDraft(state, 'poll'));
  const [isCreating, setIsCreating] = useState(false);
  const saveDraft = useCallback((value) => dispatch(setDraft({ name: 'poll', value })), [dispatch]);

  async function createPoll(fields) {
    dispatch(receivePoll((await request('poll:create', fields)).poll));
    setIsCreating(false);
    saveDraft(null);
  }

  if (isCreating) {
    return (
      <PollForm
        draft={draft}
        onDraftChange={saveDraft}
        onSubmit={createPoll}
        onCancel={() => setIsCreating(false)}
      />
    );
  }

  const hostAction = openPoll ? (
    <CommandButton
      variant="tonal"
      label={t('screens.liveRoom.polls.close')}
      eventName="poll:close"
      payload={{ pollId: openPoll.id }}
    />
  ) : (
    <Button
      icon="plus"
      label={t('screens.liveRoom.polls.create')}
      onPress={() => setIsCreating(true)}
    />
  );

  return (
    <PanelContent footer={isHost && hostAction}>
      {polls.map((poll) => (
        <PollCard key={poll.id} poll={poll} />
      ))}
      {polls.length === 0 && (
        <EmptyState
          mood="thinking"
          title={t('screens.liveRoom.polls.emptyTitle')}
          message={t(`screens.liveRoom.polls.${isHost ? 'emptyForHost' : 'emptyMessage'}`)}
        />
      )}
    </PanelContent>
  );
}
