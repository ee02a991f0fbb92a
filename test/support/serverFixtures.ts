// Vitest fixtures for the server. Each is released when its test finishes.
import { Client } from 'pg';
import { beforeEach, onTestFinished, vi } from 'vitest';
import { parseConfig } from '../../platform/server/src/config';
import { ADVISORY_LOCK_KEY } from '../../platform/server/src/database';
import { createLogger } from '../../platform/server/src/logger';
import { startServer } from '../../platform/server/src/startServer';
import { createTestDatabase, getPostgresSkipReason } from './postgres';
import { startPostgresRelay } from './postgresRelay';
import { startServerProcess } from './serverProcess';

export const BACKUP_ID = '3f2b8c1e-7a45-4d69-9b10-5c6d7e8f9a0b';

/** Call at the top level of a test file. */
export const skipWithoutPostgres = () => {
  const reason = getPostgresSkipReason();
  if (reason) {
    // The default reporter omits the reason that is passed to skip.
    process.stderr.write(`Skipping server tests: ${reason}\n`);
    beforeEach(({ skip }) => skip(reason));
  }
};

const waitUntil = (condition: () => boolean | Promise<boolean>) =>
  vi.waitUntil(condition, { timeout: 60_000 });

/** Returns the URL of an empty database. */
export const createDatabaseFixture = async () => {
  const database = await createTestDatabase();
  onTestFinished(database.drop);
  return database.url;
};

export const createRelayFixture = async (databaseUrl: string) => {
  const relay = await startPostgresRelay(databaseUrl);
  onTestFinished(relay.stop);
  return relay;
};

const createServerHandle = (url: string, logLines: string[]) => ({
  url,
  backupUrl: `${url}/backups/${BACKUP_ID}`,
  logLines,
  waitForLog: (text: string) =>
    waitUntil(() => logLines.some((line) => line.includes(text))),
});

/** Starts the server in this process, by default on an empty database. */
export const createServerFixture = async (
  environment: NodeJS.ProcessEnv = {},
) => {
  const databaseUrl =
    environment.DATABASE_URL ?? (await createDatabaseFixture());
  const logLines: string[] = [];
  const server = await startServer(
    parseConfig({ DATABASE_URL: databaseUrl, PORT: '0', ...environment }),
    createLogger({ write: (line) => logLines.push(line) }),
  );
  onTestFinished(server.stop);
  return {
    ...createServerHandle(`http://127.0.0.1:${server.port}`, logLines),
    databaseUrl,
  };
};

export const createServerProcessFixture = async (
  environment: NodeJS.ProcessEnv,
) => {
  const { url, logLines, stop } = await startServerProcess(environment);
  onTestFinished(() => stop('SIGKILL'));
  return { ...createServerHandle(url, logLines), stop };
};

const WAITING_LOCKS_QUERY = `
  SELECT FROM pg_locks JOIN pg_database ON pg_database.oid = pg_locks.database
  WHERE datname = current_database() AND locktype = 'advisory' AND NOT granted`;

/**
 * Holds one of the server's advisory locks. With 'storageQuota', an upload that
 * increases usage blocks after writing its chunks and before committing.
 */
export const acquireServerLock = async (
  databaseUrl: string,
  lockName: keyof typeof ADVISORY_LOCK_KEY,
) => {
  const client = new Client(databaseUrl);
  await client.connect();
  onTestFinished(() => client.end());
  await client.query('SELECT pg_advisory_lock($1)', [
    ADVISORY_LOCK_KEY[lockName],
  ]);
  return {
    waitForBlockedSessions: (sessionCount: number) =>
      waitUntil(async () => {
        const { rowCount } = await client.query(WAITING_LOCKS_QUERY);
        return rowCount === sessionCount;
      }),
    release: () => client.query('SELECT pg_advisory_unlock_all()'),
  };
};
