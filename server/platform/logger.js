import pino from 'pino';

// Messages are omitted because Drizzle puts query parameters in them, and SMTP errors put addresses.
function serializeError(error) {
  return {
    type: error.constructor.name,
    code: error.code,
    constraint: error.constraint,
    stack: error.stack?.replace(error.message, '').match(/^ {4}at .*$/gm),
    cause: error.cause && serializeError(error.cause),
  };
}

/** Log an error as `logger.error({ error }, 'message')`, so that it passes through the serializer. */
export const createLogger = (level, destination) =>
  pino({ level, serializers: { error: serializeError } }, destination);
