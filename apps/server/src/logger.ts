import { DrizzleQueryError } from 'drizzle-orm';
import { DatabaseError } from 'pg';
import { type DestinationStream, type LevelWithSilent, type Logger, pino } from 'pino';

interface SerializedError {
  message: string;
  code?: unknown;
  query?: string;
  constraint?: string;
  stack?: string;
  cause?: SerializedError;
}

/** Omits the messages of Drizzle and PostgreSQL errors, which quote query parameters. */
export function serializeError(error: unknown): SerializedError {
  if (error instanceof DrizzleQueryError) {
    return { ...serializeError(error.cause), query: error.query };
  }
  if (error instanceof DatabaseError) {
    return { message: `PostgreSQL reported SQLSTATE ${error.code}`, constraint: error.constraint };
  }
  if (error instanceof Error) {
    return {
      message: error.message,
      code: 'code' in error ? error.code : undefined,
      stack: error.stack,
      cause: error.cause === undefined ? undefined : serializeError(error.cause),
    };
  }
  return { message: `A value of type ${typeof error} was thrown` };
}

export function createLogger(level: LevelWithSilent, destination?: DestinationStream): Logger {
  return pino({ level, serializers: { error: serializeError } }, destination);
}
