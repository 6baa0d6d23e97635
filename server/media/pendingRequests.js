import { randomUUID } from 'node:crypto';
import { ApiError } from '../platform/errors.js';

export const createUnavailableError = () =>
  new ApiError(503, 'media_unavailable', 'The media process is unavailable.');

/** Returns the `refusal` field of a response, from which `settleRequest` rebuilds `apiError`. */
export const serializeRefusal = (apiError) => ({ status: apiError.status, ...apiError.toJSON() });

/** Matches responses to requests on a channel that only carries messages. */
export function createPendingRequests({ timeoutMs, onTimeout }) {
  const requests = new Map();

  function removeRequest(requestId) {
    const request = requests.get(requestId);
    requests.delete(requestId);
    clearTimeout(request?.timer);
    return request;
  }

  const rejectRequest = (requestId) => removeRequest(requestId)?.reject(createUnavailableError());

  return {
    rejectRequest,
    rejectAll: () => [...requests.keys()].forEach(rejectRequest),

    /** Calls `sendMessage(requestId)` and resolves with the response's `result`. */
    sendRequest: (sendMessage) =>
      new Promise((resolve, reject) => {
        const requestId = randomUUID();
        const timer = setTimeout(() => {
          rejectRequest(requestId);
          onTimeout?.();
        }, timeoutMs);
        requests.set(requestId, { resolve, reject, timer });
        sendMessage(requestId);
      }),

    settleRequest({ requestId, result, refusal }) {
      const request = removeRequest(requestId);
      if (refusal) {
        const { status, code, message, fields } = refusal;
        request?.reject(new ApiError(status, code, message, fields));
      } else {
        request?.resolve(result);
      }
    },
  };
}
