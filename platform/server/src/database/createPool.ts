import { SECOND_MS } from '@withal/common';
import { Pool } from 'pg';
import type { Logger } from 'pino';

export const CONNECTION_TIMEOUT_MS = 5 * SECOND_MS;
const QUERY_TIMEOUT_MS = 10 * SECOND_MS;
const IDLE_TRANSACTION_TIMEOUT_MS = 30 * SECOND_MS;
const MAX_CONNECTION_COUNT = 20;

export const createPool = (databaseUrl: string, logger: Logger): Pool => {
  const pool = new Pool({
    connectionString: databaseUrl,
    max: MAX_CONNECTION_COUNT,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
    query_timeout: QUERY_TIMEOUT_MS,
    // Releases the locks of a replica that lost its network mid-transaction.
    idle_in_transaction_session_timeout: IDLE_TRANSACTION_TIMEOUT_MS,
  });

  // An 'error' event without a listener ends the process. The pool emits it
  // for an idle client, and a checked-out client emits it itself.
  const logError = (error: Error) =>
    logger.warn({ error }, 'database connection lost');
  pool.on('error', logError);
  pool.on('acquire', (client) => client.on('error', logError));
  pool.on('release', (_error, client) => client.off('error', logError));

  return pool;
};
