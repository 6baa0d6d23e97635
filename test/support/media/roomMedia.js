import { waitUntil } from '../assertions.js';
import { joinLiveRoom } from '../live.js';
import { createSyntheticClient } from './syntheticClient.js';

/** Connects a synthetic client for a `socket` that has joined the room. */
async function connectMedia(socket, liveRoomId, clientOptions) {
  async function sendRequest(eventName, payload) {
    const acknowledgement = await socket.emitWithAck(eventName, payload);
    if (acknowledgement.error) throw new Error(`${eventName}: ${acknowledgement.error.message}`);
    return acknowledgement;
  }

  const { connectionId, sdp } = await sendRequest('media:connect', { liveRoomId });
  const client = createSyntheticClient(sdp, clientOptions);
  await sendRequest('media:answer', { connectionId, sdp: client.answer });
  await waitUntil(client.isConnected);
  let revision = 0;

  return {
    ...client,
    connectionId,
    subscribeTo(userIds) {
      revision += 1;
      return sendRequest('media:subscribe', { connectionId, revision, userIds });
    },
  };
}

/** Joins with microphone and camera on. Returns the client of joinLiveRoom, with `media` and `close()`. */
export async function joinWithMedia(server, user, liveRoomId, clientOptions) {
  const client = await joinLiveRoom(server, user, liveRoomId, { isMicOn: true, isCameraOn: true });
  const media = await connectMedia(client.socket, liveRoomId, clientOptions);
  return Object.assign(client, {
    media,
    close() {
      media.close();
      client.socket.close();
    },
  });
}
