import axios from 'axios';

const TIMEOUT_CODES = ['ECONNABORTED', 'ETIMEDOUT'];

/** Converts an axios failure to a serializable `{ status, code, message, fields }`. */
export function normalizeError(error) {
  if (axios.isCancel(error)) return { code: 'cancelled' };
  if (!error.response) return { code: TIMEOUT_CODES.includes(error.code) ? 'timeout' : 'network' };
  const { status, data } = error.response;
  // A proxy or a captive portal responds without the server's error body.
  return data?.error?.code ? { status, ...data.error } : { status, code: 'unavailable' };
}

/** True if the same request can succeed later, as opposed to a refusal of its content. */
export const isTransientError = (error) =>
  error.status >= 500 ||
  ['timeout', 'network', 'unavailable', 'internal_error', 'rate_limited', 'unauthorized'].includes(
    error.code
  );
