import type { RequestHandler } from 'express';
import type { Logger } from 'pino';

/** Logs the route pattern instead of the URL, which contains the backup ID. */
export const createRequestLogger =
  (logger: Logger): RequestHandler =>
  (request, response, next) => {
    const startTime = performance.now();
    response.on('close', () => {
      const fields = {
        method: request.method,
        route: request.route?.path,
        durationMs: Math.round(performance.now() - startTime),
      };
      if (response.writableFinished) {
        logger.info(
          { ...fields, status: response.statusCode },
          'request completed',
        );
      } else {
        logger.info(fields, 'request aborted');
      }
    });
    next();
  };
