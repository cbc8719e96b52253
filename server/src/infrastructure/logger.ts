import { DrizzleQueryError } from 'drizzle-orm';
import { pino, type DestinationStream, type Logger } from 'pino';

const EMAIL_ADDRESS_PATTERN = /[^\s<>"'@]{1,64}@[^\s<>"'@]+/g;

interface ErrorDescription {
  type: string;
  message: string;
  code?: string;
  stackFrames?: string[];
  cause?: ErrorDescription;
}

/** Copies only the properties of `error` that hold no query parameters, request bodies or email addresses. */
export function describeError(error: unknown): ErrorDescription {
  if (!(error instanceof Error)) return describeError(new Error(String(error)));

  const message = error instanceof DrizzleQueryError ? `query failed: ${error.query}` : error.message;
  const stackWithoutMessage = error.stack?.replace(error.message, '');
  return {
    type: error.constructor.name,
    message: message.replaceAll(EMAIL_ADDRESS_PATTERN, '[email]'),
    code: 'code' in error ? String(error.code) : undefined,
    stackFrames: stackWithoutMessage?.match(/(?<=^ +at ).*/gm) ?? undefined,
    cause: error.cause === undefined ? undefined : describeError(error.cause),
  };
}

export function createLogger(level: string, destination?: DestinationStream): Logger {
  return pino({ level, serializers: { err: describeError } }, destination);
}
