import { DrizzleQueryError } from 'drizzle-orm';
import { drizzle, type NodePgQueryResultHKT } from 'drizzle-orm/node-postgres';
import type { PgDatabase, PgTransactionConfig } from 'drizzle-orm/pg-core';
import type { Pool } from 'pg';

export type Transaction = PgDatabase<NodePgQueryResultHKT>;

export class DatabaseUnavailableError extends Error {
  constructor(cause: unknown) {
    super('the database is unavailable', { cause });
  }
}

/**
 * Rejects with DatabaseUnavailableError when connecting or a query fails. That
 * client is discarded, since it may still be waiting for a timed-out query.
 */
export const runTransaction = async <Result>(
  pool: Pool,
  callback: (transaction: Transaction) => Promise<Result>,
  isolationLevel: PgTransactionConfig['isolationLevel'] = 'read committed',
): Promise<Result> => {
  const client = await pool.connect().catch((error: unknown) => {
    throw new DatabaseUnavailableError(error);
  });
  try {
    const result = await drizzle(client).transaction(callback, {
      isolationLevel,
    });
    client.release();
    return result;
  } catch (error) {
    const isQueryError = error instanceof DrizzleQueryError;
    client.release(isQueryError);
    throw isQueryError ? new DatabaseUnavailableError(error) : error;
  }
};
