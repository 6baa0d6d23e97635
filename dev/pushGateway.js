/** A PushGateway with no vendor behind it: `scheduleMessage` fires a message on this device. */
export function createLocalPushGateway() {
  const handlers = new Set();
  let registeredToken = null;

  return {
    async register(token) {
      registeredToken = token;
    },
    async unregister() {
      registeredToken = null;
    },
    onMessage(handler) {
      handlers.add(handler);
      return () => handlers.delete(handler);
    },
    /** Addresses `message` to the current token. It is dropped if that token is gone after `delayMs`. */
    scheduleMessage(message, delayMs = 0) {
      const token = registeredToken;
      setTimeout(() => {
        if (token && token === registeredToken) handlers.forEach((handler) => handler(message));
      }, delayMs);
    },
  };
}
