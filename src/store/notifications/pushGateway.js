import { nanoid } from '@reduxjs/toolkit';
import { Platform } from 'react-native';
import { combineCleanups } from '../../utils/cleanup.js';
import { showNotice } from './display.js';

/**
 * The optional `device.pushGateway`. The app ships without one.
 *
 * @typedef {object} PushGateway
 * @property {(token: string) => Promise<void>} register Receives the messages sent to `token`.
 * @property {() => Promise<void>} unregister Stops receiving messages.
 * @property {(handler: (message: { kind: string, link: string }) => void) => () => void} onMessage
 *   Calls `handler` with each message, and returns the unsubscribe function.
 */

/** Registers a new token with the gateway and the server. Returns the stop function. */
export function connectPushGateway({ dispatch }, { device: { pushGateway }, http, socket }) {
  if (!pushGateway) return () => {};
  const data = { token: nanoid(), platform: Platform.OS };
  let isRegistered = false;

  async function registerToken() {
    if (isRegistered) return;
    await http.request({ method: 'PUT', url: '/me/device-token', data });
    await pushGateway.register(data.token);
    isRegistered = true;
  }

  return combineCleanups([
    // A failed registration is retried on the next connection.
    socket.subscribe('connect', () => registerToken().catch(() => {})),
    pushGateway.onMessage((message) => dispatch(showNotice(message))),
  ]);
}
