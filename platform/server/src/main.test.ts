import {
  downloadDigest,
  getDigest,
  putObject,
  startPartialUpload,
} from '@withal/test/support/backupRequests';
import { runQuery } from '@withal/test/support/postgres';
import {
  acquireServerLock,
  createDatabaseFixture,
  createRelayFixture,
  createServerFixture,
  createServerProcessFixture,
  skipWithoutPostgres,
} from '@withal/test/support/serverFixtures';
import { createTemporaryDirectory } from '@withal/test/support/temporaryDirectory';
import { randomBytes } from 'node:crypto';
import { readdirSync } from 'node:fs';
import { describe, expect, it } from 'vitest';

skipWithoutPostgres();

const PREVIOUS_BODY = randomBytes(2_500_000);
const NEW_BODY = randomBytes(3_500_000);

describe('startup', () => {
  it('exits with code 1 and names a missing setting', async () => {
    await expect(createServerProcessFixture({})).rejects.toThrow(
      /code 1:.*DATABASE_URL/s,
    );
  });

  it('exits with code 1 when PostgreSQL is unreachable', async () => {
    const relay = await createRelayFixture(await createDatabaseFixture());
    relay.disconnect();

    const startup = createServerProcessFixture({ DATABASE_URL: relay.url });

    await expect(startup).rejects.toThrow(/code 1:.*server failed/s);
  });
});

describe('SIGTERM', () => {
  it('completes an active upload, then exits with code 0', async () => {
    const DATABASE_URL = await createDatabaseFixture();
    const server = await createServerProcessFixture({ DATABASE_URL });
    const upload = await startPartialUpload(server.backupUrl, NEW_BODY);

    const exitCode = server.stop('SIGTERM');
    await server.waitForLog('server stopping');

    expect(await upload.finish()).toBe(200);
    expect(await exitCode).toBe(0);
  });
});

describe('SIGKILL', () => {
  it('keeps the previous backup when the body is still arriving', async () => {
    const replica = await createServerFixture();
    const server = await createServerProcessFixture({
      DATABASE_URL: replica.databaseUrl,
    });
    await putObject(server.backupUrl, PREVIOUS_BODY);
    await startPartialUpload(server.backupUrl, NEW_BODY);

    await server.stop('SIGKILL');

    expect(await downloadDigest(replica.backupUrl)).toBe(
      getDigest(PREVIOUS_BODY),
    );
  });

  it('keeps the previous backup when the chunks are uncommitted', async () => {
    const replica = await createServerFixture();
    const server = await createServerProcessFixture({
      DATABASE_URL: replica.databaseUrl,
    });
    await putObject(server.backupUrl, PREVIOUS_BODY);
    const lock = await acquireServerLock(replica.databaseUrl, 'storageQuota');
    const upload = await startPartialUpload(server.backupUrl, NEW_BODY);
    upload.finish();
    await lock.waitForBlockedSessions(1);

    await server.stop('SIGKILL');
    await lock.release();

    expect(await downloadDigest(replica.backupUrl)).toBe(
      getDigest(PREVIOUS_BODY),
    );
  });

  it('leaves no temporary file', async () => {
    const DATABASE_URL = await createDatabaseFixture();
    const TMPDIR = createTemporaryDirectory();
    const server = await createServerProcessFixture({ DATABASE_URL, TMPDIR });
    await startPartialUpload(server.backupUrl, randomBytes(20_000_000));

    await server.stop('SIGKILL');

    const entries = readdirSync(TMPDIR, { withFileTypes: true });
    expect(entries.filter((entry) => entry.isFile())).toEqual([]);
  });
});

describe('two replicas', () => {
  const startReplicas = (databaseUrl: string) =>
    Promise.all([
      createServerProcessFixture({ DATABASE_URL: databaseUrl }),
      createServerProcessFixture({ DATABASE_URL: databaseUrl }),
    ]);

  const repeatRequest = async <Result>(
    requestCount: number,
    sendRequest: () => Promise<Result>,
  ) => {
    const results: Result[] = [];
    while (results.length < requestCount) results.push(await sendRequest());
    return results;
  };

  it('apply each migration once when they start together', async () => {
    const databaseUrl = await createDatabaseFixture();
    const lock = await acquireServerLock(databaseUrl, 'migration');
    const startup = startReplicas(databaseUrl);
    await lock.waitForBlockedSessions(2);

    await lock.release();
    await startup;

    const rows = await runQuery(
      databaseUrl,
      'SELECT DISTINCT count(*)::int FROM drizzle.__drizzle_migrations GROUP BY hash',
    );
    expect(rows).toEqual([{ count: 1 }]);
  });

  it('never return a mixed body during concurrent writes', async () => {
    const [first, second] = await startReplicas(await createDatabaseFixture());
    await putObject(first.backupUrl, PREVIOUS_BODY);

    const uploads = Promise.all([
      repeatRequest(15, () => putObject(first.backupUrl, PREVIOUS_BODY)),
      repeatRequest(15, () => putObject(second.backupUrl, NEW_BODY)),
    ]);
    const downloads = Promise.all([
      repeatRequest(30, () => downloadDigest(first.backupUrl)),
      repeatRequest(30, () => downloadDigest(second.backupUrl)),
    ]);

    const statuses = (await uploads).flat().map(({ status }) => status);
    expect(new Set(statuses)).toEqual(new Set([200]));
    const expectedDigests = [getDigest(PREVIOUS_BODY), getDigest(NEW_BODY)];
    for (const digest of (await downloads).flat()) {
      expect(digest).toBeOneOf(expectedDigests);
    }
  });
});
