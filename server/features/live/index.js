import { createLiveMedia } from '../liveMedia/index.js';
import { watchDisconnections } from './connections.js';
import { liveHooks } from './hooks.js';
import { listConnected, loadRoom } from './roomQueries.js';
import { registerLiveRoutes } from './routes.js';
import { liveSocketEvents } from './socket.js';
import { sweepLiveRooms } from './sweep.js';

async function listMembers(context, liveRoomId) {
  const participants = listConnected(await loadRoom(context, liveRoomId));
  return participants.map(({ userId, socketId, breakoutRoomId, isMicOn, isCameraOn }) => ({
    userId,
    socketId,
    breakoutRoomId,
    isMicOn,
    isCameraOn,
  }));
}

const liveMedia = createLiveMedia({ listMembers });

export const liveFeature = {
  registerRoutes: registerLiveRoutes,
  socketEvents: [...liveSocketEvents, ...liveMedia.socketEvents],
  periodicTasks: [sweepLiveRooms],
  hooks: liveHooks,
  async start(context) {
    const stopWatching = watchDisconnections(context);
    const stopMedia = await liveMedia.start(context);
    return async () => {
      await stopWatching();
      await stopMedia();
    };
  },
};
