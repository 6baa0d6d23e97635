import { MAX_ROOM_MESSAGE_LENGTH } from '@larkway/domain/liveRooms';
import { nanoid } from '@reduxjs/toolkit';
import { useDispatch, useSelector, useStore } from 'react-redux';
import { useAsyncAction } from '../../../hooks/useAsyncAction.js';
import { useTranslation } from '../../../hooks/useTranslation.js';
import { selectDraft, setDraft } from '../../../store/live/controlsSlice.js';
import { receiveMessages } from '../../../store/live/roomSlice.js';
import { IconButton } from '../../Controls/IconButton.jsx';
import { InlineError } from '../../Feedback/InlineError.jsx';
import { TextField } from '../../Forms/TextField.jsx';
import { useRoomSession } from '../RoomSessionContext.js';

/** The text stays in the field until the server has it. A retry reuses its `clientId`. */
export function RoomComposer({ label, hint, isAnnouncement = false }) {
  const { t, translateFieldError } = useTranslation();
  const dispatch = useDispatch();
  const store = useStore();
  const { request } = useRoomSession();
  const name = isAnnouncement ? 'announcement' : 'chat';
  const { body = '', clientId } = useSelector((state) => selectDraft(state, name)) ?? {};
  const setBody = (text) => dispatch(setDraft({ name, value: { body: text, clientId: nanoid() } }));
  const isTooLong = body.trim().length > MAX_ROOM_MESSAGE_LENGTH;
  const canSend = body.trim() !== '' && !isTooLong;

  const { run, isPending, error } = useAsyncAction(async () => {
    const { message } = await request('chat:send', { body, clientId, isAnnouncement });
    dispatch(receiveMessages([message]));
    // Keeps whatever was typed while the request was pending.
    setBody(selectDraft(store.getState(), name).body.replace(body, ''));
  });

  return (
    <>
      <InlineError error={error} />
      <TextField
        label={label}
        hint={hint}
        value={body}
        errorMessage={isTooLong && translateFieldError('too_long')}
        enterKeyHint="send"
        submitBehavior="submit"
        onChangeText={setBody}
        onSubmitEditing={() => canSend && run()}
        trailing={
          <IconButton
            icon="send"
            color="primary"
            label={t('screens.liveRoom.chat.send')}
            disabled={!canSend || isPending}
            onPress={run}
          />
        }
      />
    </>
  );
}
