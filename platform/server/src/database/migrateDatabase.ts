import { drizzle } from 'drizzle-orm/node-postgres';
import { migrate } from 'drizzle-orm/node-postgres/migrator';
import { fileURLToPath } from 'node:url';
import { Client } from 'pg';
import { ADVISORY_LOCK_KEY } from './advisoryLocks';
import { CONNECTION_TIMEOUT_MS } from './createPool';

const MIGRATIONS_DIRECTORY = fileURLToPath(
  new URL('../../migrations', import.meta.url),
);

/** Drizzle's migrator takes no lock, so an advisory lock serializes replicas. */
export const migrateDatabase = async (databaseUrl: string): Promise<void> => {
  const client = new Client({
    connectionString: databaseUrl,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
  });
  await client.connect();
  try {
    await client.query('SELECT pg_advisory_lock($1)', [
      ADVISORY_LOCK_KEY.migration,
    ]);
    await migrate(drizzle(client), { migrationsFolder: MIGRATIONS_DIRECTORY });
  } finally {
    // Closing the connection releases the lock.
    await client.end();
  }
};
