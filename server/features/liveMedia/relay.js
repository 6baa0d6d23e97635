import {
  createPendingRequests,
  createUnavailableError,
  serializeRefusal,
} from '../../media/pendingRequests.js';
import { toApiError } from '../../platform/errors.js';

const RELAY_TIMEOUT_MS = 3000;

const getRequestEventName = (serverId) => `media:request:${serverId}`;
const getResponseEventName = (serverId) => `media:response:${serverId}`;

/**
 * Carries media commands between servers through the Socket.IO adapter. The adapter's own
 * acknowledgements wait for every server, so one crashed server would delay all rooms.
 */
export function startRelay({ io, logger }, { serverId, runLocalCommand }) {
  const requests = createPendingRequests({ timeoutMs: RELAY_TIMEOUT_MS });
  let isStopped = false;

  async function runCommand(targetId, command, parameters) {
    if (isStopped) throw createUnavailableError();
    if (targetId === serverId) return runLocalCommand(command, parameters);
    return requests.sendRequest((requestId) => {
      const request = { senderId: serverId, requestId, command, parameters };
      io.serverSideEmit(getRequestEventName(targetId), request);
    });
  }

  io.on(getRequestEventName(serverId), async ({ senderId, requestId, command, parameters }) => {
    const response = await runCommand(serverId, command, parameters).then(
      (result) => ({ result }),
      (error) => ({ refusal: serializeRefusal(toApiError(error, logger)) })
    );
    io.serverSideEmit(getResponseEventName(senderId), { requestId, ...response });
  });
  io.on(getResponseEventName(serverId), requests.settleRequest);

  return {
    runCommand,
    isStopped: () => isStopped,
    stop() {
      isStopped = true;
      requests.rejectAll();
    },
  };
}
