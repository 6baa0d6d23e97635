import { joinRoom, leaveRoom } from './membership.js';

const lastTaskBySocket = new WeakMap();
const liveRoomIdBySocket = new WeakMap();

/** Runs a socket's tasks one at a time, so that its commands commit in the order they were sent. */
export function enqueueSocketTask(socket, task) {
  const result = (lastTaskBySocket.get(socket) ?? Promise.resolve()).then(task, task);
  lastTaskBySocket.set(socket, result);
  return result;
}

async function leaveCurrentRoom(context, socket, status) {
  const liveRoomId = liveRoomIdBySocket.get(socket);
  if (!liveRoomId) return;
  await leaveRoom(context, socket, liveRoomId, status);
  liveRoomIdBySocket.delete(socket);
}

/** A socket is in at most one room, so joining leaves any other. */
export const handleJoin = (context, socket, input) =>
  enqueueSocketTask(socket, async () => {
    const acknowledgement = await joinRoom(context, socket, input);
    if (liveRoomIdBySocket.get(socket) !== input.liveRoomId) {
      await leaveCurrentRoom(context, socket, 'left');
    }
    liveRoomIdBySocket.set(socket, input.liveRoomId);
    return acknowledgement;
  });

export const handleLeave = (context, socket, { liveRoomId }) =>
  enqueueSocketTask(socket, async () => {
    if (liveRoomIdBySocket.get(socket) !== liveRoomId) return;
    await leaveCurrentRoom(context, socket, 'left');
  });

/**
 * Marks a participant as disconnected when their socket drops. Returns the stop function. A server
 * shutdown changes no room: its participants reconnect elsewhere, or the sweep expires them.
 */
export function watchDisconnections(context) {
  const pendingTasks = new Set();
  let isStopped = false;

  function handleDisconnect(socket) {
    if (isStopped) return;
    const task = enqueueSocketTask(socket, () => leaveCurrentRoom(context, socket, 'disconnected'))
      .catch((error) => context.logger.error({ error }, 'Recording a disconnection failed'))
      .finally(() => pendingTasks.delete(task));
    pendingTasks.add(task);
  }

  context.io.on('connection', (socket) => socket.on('disconnect', () => handleDisconnect(socket)));

  return async () => {
    isStopped = true;
    await Promise.all(pendingTasks);
  };
}
