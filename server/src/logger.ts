import { pino, type DestinationStream, type Logger } from 'pino';

import { ApiError } from './apiError.js';

/** Returns the stack without the message that precedes its frames. */
function getStackFrames({ stack = '', message }: Error): string[] {
  return stack
    .replace(message, '')
    .split('\n')
    .filter((line) => line.startsWith('    at '))
    .map((line) => line.trim());
}

/**
 * Omits the messages and properties of library errors: Drizzle's quote query parameters,
 * Nodemailer's the recipient, and Google's the purchase token.
 */
export function serializeError(error: unknown): Record<string, unknown> {
  if (!(error instanceof Error)) return { type: typeof error };
  return {
    type: error.constructor.name,
    code: 'code' in error ? error.code : error.name,
    message: error instanceof ApiError ? error.message : undefined,
    stack: getStackFrames(error),
    cause: error.cause === undefined ? undefined : serializeError(error.cause),
  };
}

export function createLogger(level: string, destination?: DestinationStream): Logger {
  return pino({ level, serializers: { err: serializeError } }, destination);
}
