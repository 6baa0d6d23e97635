import { setTimeout as delay } from 'node:timers/promises';
import { createApiClient } from '../../dev/apiClient.js';
import { connectSocket } from '../support/socket.js';

const MAX_ATTEMPTS = 600;
const RETRY_DELAY_MS = 100;
const RETRYABLE_CODES = ['network', 'unavailable', 'storage_full', 'decoder_busy', 'rate_limited'];

/** Sends to a random server and, like the app, repeats the same request after a transient failure. */
export function createRetryingClient(cluster, pickIndex) {
  const socketsByUser = new Map();
  const retryCounts = Object.fromEntries(RETRYABLE_CODES.map((code) => [code, 0]));
  const pickNode = () => cluster.nodes[pickIndex(cluster.nodes.length)];

  /** Resolves with the first response body or acknowledgement that is not a transient failure. */
  async function sendWithRetries(send) {
    for (let attempt = 0; attempt < MAX_ATTEMPTS; attempt += 1) {
      const result = await send().catch(() => ({ error: { code: 'network' } }));
      if (!RETRYABLE_CODES.includes(result.error?.code)) return result;
      retryCounts[result.error.code] += 1;
      await delay(RETRY_DELAY_MS);
    }
    return { error: { code: 'retries_exhausted' } };
  }

  async function getSocket(user) {
    if (!socketsByUser.get(user)?.connected)
      socketsByUser.set(user, await connectSocket(pickNode(), user));
    return socketsByUser.get(user);
  }

  return {
    retryCounts,
    post: (user, path, body, headers) =>
      sendWithRetries(async () => {
        const api = createApiClient(pickNode().url, user.getAccessToken);
        return (await api.request('POST', path, body, headers)).body;
      }),
    /** `emitEvents(socket)` resolves with an acknowledgement. */
    emit: (user, emitEvents) => sendWithRetries(async () => emitEvents(await getSocket(user))),
    close: () => socketsByUser.forEach((socket) => socket.close()),
  };
}
