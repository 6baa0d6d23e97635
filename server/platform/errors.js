import { isConnectionError } from './database/connection.js';

/** A refusal that is sent to the client as `{ error: { code, message, fields } }`. */
export class ApiError extends Error {
  constructor(status, code, message, fields = {}) {
    super(message);
    this.status = status;
    this.code = code;
    this.fields = fields;
  }

  toJSON() {
    return { code: this.code, message: this.message, fields: this.fields };
  }
}

/** A failure that a command prints as its message alone, without a stack trace. */
export class OperatorError extends Error {}

export const createNotFoundError = () => new ApiError(404, 'not_found', 'Resource not found.');

/** `fields` maps each invalid input path to an error code. */
export function createValidationError(fields) {
  const causes = Object.entries(fields).map(([path, code]) => `${path} (${code})`);
  return new ApiError(400, 'invalid_input', `Invalid input: ${causes.join(', ')}.`, fields);
}

/** Returns `record`, or throws a 404 if it is null or undefined. */
export function requireFound(record) {
  if (!record) throw createNotFoundError();
  return record;
}

/** Returns `error` if it is a refusal. Logs any other error and returns a 5xx without its details. */
export function toApiError(error, logger) {
  if (error instanceof ApiError) return error;
  if (isConnectionError(error)) {
    logger.warn({ error }, 'Database unavailable');
    const message = 'The database is unavailable. Retry the request.';
    return Object.assign(new ApiError(503, 'unavailable', message), { retryAfterSeconds: 2 });
  }
  logger.error({ error }, 'Unhandled error');
  return new ApiError(500, 'internal_error', 'Internal server error.');
}
