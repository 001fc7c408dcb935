import pino from 'pino';

// PostgreSQL errors quote row values in `detail` and `where`, and pg attaches its client, which
// holds the connection password. Only these fields are safe to log.
function serializeError(error) {
  return { type: error.name, code: error.code, message: error.message, stack: error.stack };
}

export const LOG_SERIALIZERS = { err: serializeError };

export function createLogger(level) {
  return pino({ level, serializers: LOG_SERIALIZERS });
}
