import type { ErrorRequestHandler } from 'express';
import type { Logger } from 'pino';
import { EtagMismatchError, QuotaExceededError } from '../backups';
import { DatabaseUnavailableError } from '../database';

/** The message is sent to the client. */
export class HttpError extends Error {
  readonly status: number;

  constructor(status: number, message: string) {
    super(message);
    this.status = status;
  }
}

const convertError = (error: unknown): HttpError => {
  if (error instanceof HttpError) {
    return error;
  }
  if (error instanceof URIError) {
    return new HttpError(400, 'the path has invalid percent-encoding');
  }
  if (error instanceof EtagMismatchError) {
    return new HttpError(412, error.message);
  }
  if (error instanceof DatabaseUnavailableError) {
    return new HttpError(503, error.message);
  }
  if (error instanceof QuotaExceededError) {
    return new HttpError(507, error.message);
  }
  return new HttpError(500, 'internal server error');
};

/** The codes of a request or response stream whose client disconnected. */
const DISCONNECT_CODES = ['ECONNRESET', 'ERR_STREAM_PREMATURE_CLOSE'];

export const createErrorHandler =
  (logger: Logger): ErrorRequestHandler =>
  (error, _request, response, _next) => {
    const { status, message } = convertError(error);
    if (status >= 500 && !DISCONNECT_CODES.includes(error.code)) {
      logger.error({ error }, 'request failed');
    }
    if (response.headersSent) {
      response.destroy();
    } else {
      response.status(status).json({ error: message });
    }
  };
