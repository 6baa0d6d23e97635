import { EventEmitter } from 'node:events';

/** A Socket.IO client stand-in. `handlers[eventName](payload)` returns the acknowledgement. */
export function createFakeSocket(handlers = {}) {
  const emitter = new EventEmitter().setMaxListeners(0);
  const socket = {
    handlers,
    connected: false,
    active: false,
    on: (eventName, listener) => emitter.on(eventName, listener),
    off: (eventName, listener) => emitter.off(eventName, listener),
    timeout: () => socket,
    emitWithAck: async (eventName, payload) => (await handlers[eventName]?.(payload)) ?? {},
    /** Delivers an event from the server to the app. */
    receiveEvent: (eventName, payload) => emitter.emit(eventName, payload),
    connect() {
      Object.assign(socket, { connected: true, active: true });
      emitter.emit('connect');
    },
    disconnect() {
      if (!socket.connected) return;
      Object.assign(socket, { connected: false, active: false });
      emitter.emit('disconnect');
    },
  };
  return socket;
}
