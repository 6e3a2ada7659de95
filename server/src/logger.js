import { pino } from 'pino';

// Database errors carry the SQL text and its parameters, so only these fields are logged.
export function serializeError(error) {
  return {
    type: error.name,
    message: error.message,
    code: error.code ?? error.parent?.code,
    stack: error.stack,
  };
}

export function createLogger(level, destination) {
  return pino({ level, serializers: { err: serializeError } }, destination);
}
