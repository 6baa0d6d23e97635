import { ThemeProvider } from 'react-native-paper';
import { LiveRoomContent } from '../../components/Live/LiveRoomContent.jsx';
import { RoomSessionProvider } from '../../components/Live/RoomSessionProvider.jsx';
import { THEMES } from '../../constants/theme.js';

/** The lobby and the room are one screen, so the camera stays open between them. */
export function LiveRoomScreen({ route }) {
  const { liveRoomId } = route.params;
  return (
    <ThemeProvider theme={THEMES.dark}>
      <RoomSessionProvider key={liveRoomId} liveRoomId={liveRoomId}>
        <LiveRoomContent liveRoomId={liveRoomId} />
      </RoomSessionProvider>
    </ThemeProvider>
  );
}
