import { MINUTE_MS } from '@withal/common';
import { BACKUPS_PATH } from '@withal/common/cloud';
import express, { type Express } from 'express';
import { rateLimit } from 'express-rate-limit';
import helmet from 'helmet';
import type { Pool } from 'pg';
import type { Logger } from 'pino';
import type { Config } from '../config';
import { runTransaction } from '../database';
import { createBackupRouter } from './backupRouter';
import { createErrorHandler, HttpError } from './errors';
import { createRequestLogger } from './requestLogger';

export const createApp = (
  config: Config,
  pool: Pool,
  logger: Logger,
): Express => {
  const app = express();
  app.set('trust proxy', config.trustedProxyCount);
  // An ETag identifies a stored object, never a JSON response.
  app.set('etag', false);

  app.use(createRequestLogger(logger));
  app.use(helmet());
  app.use((_request, response, next) => {
    response.set('Cache-Control', 'no-store');
    next();
  });

  app.get('/health', async (_request, response) => {
    await runTransaction(pool, (transaction) =>
      transaction.execute('SELECT 1'),
    );
    response.json({ status: 'ok' });
  });

  app.use(
    BACKUPS_PATH,
    rateLimit({
      windowMs: MINUTE_MS,
      limit: config.rateLimitPerMinute,
      standardHeaders: true,
      legacyHeaders: false,
      message: { error: 'too many requests from this address' },
    }),
  );
  app.use(createBackupRouter(pool, config.storageQuotaBytes));

  app.use(() => {
    throw new HttpError(404, 'no route matches this request');
  });
  app.use(createErrorHandler(logger));
  return app;
};
