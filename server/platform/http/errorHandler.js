import { ApiError, toApiError } from '../errors.js';

export const MAX_JSON_BYTES = 64 * 1024;

// Express and its body parser mark a malformed request with a 4xx `status`.
function convertFrameworkError(error) {
  if (error instanceof ApiError || !(error.status >= 400 && error.status < 500)) return error;
  if (error.type === 'entity.too.large') {
    return new ApiError(413, 'body_too_large', `Request body exceeds ${MAX_JSON_BYTES} bytes.`);
  }
  if (error.type === 'entity.parse.failed') {
    return new ApiError(400, 'invalid_json', 'Request body is not a valid JSON object.');
  }
  return new ApiError(error.status, 'bad_request', 'Request URL or encoding is malformed.');
}

export const createErrorHandler = (logger) => (error, req, res, _next) => {
  const apiError = toApiError(convertFrameworkError(error), logger);
  if (res.headersSent) {
    res.destroy();
    return;
  }
  if (apiError.retryAfterSeconds) res.set('Retry-After', String(apiError.retryAfterSeconds));
  res.status(apiError.status).type('json').json({ error: apiError });
};
