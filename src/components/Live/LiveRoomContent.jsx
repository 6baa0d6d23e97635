import { useIsFocused, useNavigation } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import { useTranslation } from '../../hooks/useTranslation.js';
import { setScreenFocused } from '../../store/live/controlsSlice.js';
import { useGetLiveRoomQuery } from '../../store/live/index.js';
import {
  selectCloseReason,
  selectIsInRoom,
  selectIsScreenVisible,
} from '../../store/live/selectors.js';
import { QueryView } from '../Feedback/QueryView.jsx';
import { Screen } from '../Layout/Screen.jsx';
import { ClosedRoomState } from './ClosedRoomState.jsx';
import { JoinFooter } from './Lobby/JoinFooter.jsx';
import { Lobby } from './Lobby/Lobby.jsx';
import { Room } from './Room/Room.jsx';
import { useRoomSession } from './RoomSessionContext.js';

const LOBBY_POLLING_INTERVAL_MS = 5000;

function getLobbyCloseReason({ event, status, isRemoved }) {
  if (event.cancelledAt) return 'cancelled';
  if (status === 'ended') return 'ended';
  return isRemoved ? 'removed' : null;
}

/** Shows the lobby, the room, or why the room is closed. Captures only during the first two. */
export function LiveRoomContent({ liveRoomId }) {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const { media, leave } = useRoomSession();
  const isFocused = useIsFocused();
  const isScreenVisible = useSelector(selectIsScreenVisible);
  const isInRoom = useSelector(selectIsInRoom);
  const sessionCloseReason = useSelector(selectCloseReason);
  const [exitAction, setExitAction] = useState(null);
  const isWatchingLobby = isScreenVisible && !isInRoom && !sessionCloseReason;
  const query = useGetLiveRoomQuery(liveRoomId, {
    pollingInterval: isWatchingLobby ? LOBBY_POLLING_INTERVAL_MS : 0,
  });
  const closeReason = sessionCloseReason ?? (query.data && getLobbyCloseReason(query.data));
  const hasLobby = Boolean(query.data) && query.error?.code !== 'not_found' && !closeReason;
  const needsCapture = isInRoom || (isFocused && hasLobby);

  useEffect(() => {
    dispatch(setScreenFocused(isFocused));
  }, [dispatch, isFocused]);

  useEffect(() => {
    if (!needsCapture) return undefined;
    media.startCapture();
    return () => media.close();
  }, [media, needsCapture]);

  // Runs after Room has unmounted, and with it the guard against leaving by accident.
  useEffect(() => {
    if (exitAction) navigation.dispatch(exitAction);
  }, [navigation, exitAction]);

  function exitRoom(action) {
    leave();
    setExitAction(action);
  }

  if (exitAction) return null;
  if (isInRoom) return <Room event={query.data.event} onExit={exitRoom} />;
  return (
    <Screen
      title={t('screens.lobby.title')}
      tipName={hasLobby ? 'lobby' : undefined}
      footer={hasLobby && <JoinFooter liveRoom={query.data} />}
    >
      <QueryView query={query}>
        {(liveRoom) =>
          closeReason ? (
            <ClosedRoomState
              reason={closeReason}
              title={liveRoom.event.title}
              onDone={navigation.goBack}
            />
          ) : (
            <Lobby liveRoom={liveRoom} />
          )
        }
      </QueryView>
    </Screen>
  );
}
