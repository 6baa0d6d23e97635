import axios from 'axios';
import { normalizeError } from './errors.js';

export const REQUEST_TIMEOUT_MS = 15_000;
const END_REASONS_BY_ERROR_CODE = { unauthorized: 'expired', account_deleted: 'deleted' };

/**
 * Returns the HTTP client of the account `userId`, or of a signed-out app if it is null.
 * `getHeaders()` adds to each request, and `onServerTime(epochMs)` receives each response's Date.
 */
export function createHttpClient({
  serverUrl,
  session,
  userId,
  adapter,
  getHeaders,
  onServerTime,
}) {
  const client = axios.create({ baseURL: serverUrl, timeout: REQUEST_TIMEOUT_MS, adapter });
  let pendingRefresh = null;

  // A request that outlives its account must not borrow the next account's tokens.
  function getCredentials() {
    const credentials = session.getCredentials();
    return credentials?.userId === userId ? credentials : null;
  }

  async function sendRequest(config, accessToken) {
    const headers = {
      ...getHeaders?.(),
      ...config.headers,
      Authorization: accessToken && `Bearer ${accessToken}`,
    };
    try {
      const response = await client.request({ ...config, headers });
      if (response.headers.date) onServerTime(Date.parse(response.headers.date));
      return response.data;
    } catch (error) {
      throw normalizeError(error);
    }
  }

  async function exchangeRefreshToken({ refreshToken }) {
    try {
      const tokens = await sendRequest({
        method: 'POST',
        url: '/auth/refresh',
        data: { refreshToken },
      });
      if (getCredentials()) await session.storeCredentials(tokens);
      return tokens.accessToken;
    } catch (error) {
      const endReason = END_REASONS_BY_ERROR_CODE[error.code];
      if (endReason && getCredentials()) await session.end(endReason);
      throw error;
    }
  }

  /** Returns an access token newer than `rejectedToken`. Concurrent callers share one exchange. */
  async function refreshAccessToken(rejectedToken) {
    const credentials = getCredentials();
    if (!credentials) throw { status: 401, code: 'unauthorized' };
    if (credentials.accessToken !== rejectedToken) return credentials.accessToken;
    pendingRefresh ??= exchangeRefreshToken(credentials).finally(() => {
      pendingRefresh = null;
    });
    return pendingRefresh;
  }

  /** Calls `send(accessToken)`, and once more after a refresh if it rejects with status 401. */
  async function runAuthorized(send) {
    const accessToken = getCredentials()?.accessToken;
    try {
      return await send(accessToken);
    } catch (error) {
      if (error.status !== 401 || !accessToken) throw error;
      return send(await refreshAccessToken(accessToken));
    }
  }

  return {
    /** Takes an axios config. Resolves with the body, or rejects with a normalized error. */
    request: (config) => runAuthorized((accessToken) => sendRequest(config, accessToken)),
    runAuthorized,
    refreshAccessToken,
    getAccessToken: () => getCredentials()?.accessToken,
  };
}
