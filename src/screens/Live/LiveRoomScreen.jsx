import { DarkScreen } from '../../components/Live/DarkScreen.jsx';
import { LiveRoomContent } from '../../components/Live/LiveRoomContent.jsx';
import { RoomSessionProvider } from '../../components/Live/RoomSessionProvider.jsx';

/** The lobby and the room are one screen, so the camera stays open between them. */
export function LiveRoomScreen({ route }) {
  const { liveRoomId } = route.params;
  return (
    <DarkScreen>
      <RoomSessionProvider key={liveRoomId} liveRoomId={liveRoomId}>
        <LiveRoomContent liveRoomId={liveRoomId} />
      </RoomSessionProvider>
    </DarkScreen>
  );
}
