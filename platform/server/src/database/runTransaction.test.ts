import {
  downloadDigest,
  getDigest,
  putObject,
} from '@withal/test/support/backupRequests';
import {
  acquireServerLock,
  createDatabaseFixture,
  createRelayFixture,
  createServerFixture,
  skipWithoutPostgres,
} from '@withal/test/support/serverFixtures';
import { randomBytes } from 'node:crypto';
import { describe, expect, it } from 'vitest';

skipWithoutPostgres();

const BODY = Buffer.alloc(100, 1);

/** A server that stores BODY and reaches PostgreSQL through a relay. */
const createRelayedServer = async () => {
  const databaseUrl = await createDatabaseFixture();
  const relay = await createRelayFixture(databaseUrl);
  const { url, backupUrl } = await createServerFixture({
    DATABASE_URL: relay.url,
  });
  await putObject(backupUrl, BODY);
  return { url, backupUrl, databaseUrl, relay };
};

describe('while PostgreSQL is unreachable', () => {
  it.each([
    ['PUT', (url: string) => putObject(url, BODY)],
    ['GET', (url: string) => fetch(url)],
    ['DELETE', (url: string) => fetch(url, { method: 'DELETE' })],
  ])('responds to %s with 503', async (_method, sendRequest) => {
    const { backupUrl, relay } = await createRelayedServer();
    relay.disconnect();

    const response = await sendRequest(backupUrl);

    expect(response.status).toBe(503);
  });

  it('responds to /health with 503', async () => {
    const { url, relay } = await createRelayedServer();
    relay.disconnect();

    const response = await fetch(`${url}/health`);

    expect(response.status).toBe(503);
  });
});

it('recovers without a restart when PostgreSQL returns', async () => {
  const { backupUrl, relay } = await createRelayedServer();
  relay.disconnect();
  // More failures than the pool has connections, to expose a leak.
  await Promise.all(Array.from({ length: 25 }, () => fetch(backupUrl)));

  relay.reconnect();

  expect(await downloadDigest(backupUrl)).toBe(getDigest(BODY));
});

it('rolls back an upload whose connection is lost before the commit', async () => {
  const { backupUrl, databaseUrl, relay } = await createRelayedServer();
  const lock = await acquireServerLock(databaseUrl, 'storageQuota');
  const upload = putObject(backupUrl, randomBytes(3_000_000));
  await lock.waitForBlockedSessions(1);

  relay.disconnect();
  const response = await upload;
  relay.reconnect();
  await lock.release();

  expect(response.status).toBe(503);
  expect(await downloadDigest(backupUrl)).toBe(getDigest(BODY));
});
