import { pino, type DestinationStream, type Logger } from 'pino';

/**
 * Keeps four fields of the root cause. The rest can contain a backup ID:
 * Drizzle's wrapper lists the query parameters, and PostgreSQL's `detail`
 * quotes the row.
 */
const serializeError = (error: NodeJS.ErrnoException): object =>
  error.cause instanceof Error
    ? serializeError(error.cause)
    : {
        name: error.name,
        code: error.code,
        message: error.message,
        stack: error.stack,
      };

/** Writes JSON lines. Log an error under the `error` key, which is filtered. */
export const createLogger = (destination: DestinationStream): Logger =>
  pino({ serializers: { error: serializeError } }, destination);
