import {
  downloadDigest,
  getDigest,
  putObject,
} from '@withal/test/support/backupRequests';
import {
  acquireServerLock,
  createServerFixture,
  skipWithoutPostgres,
} from '@withal/test/support/serverFixtures';
import { randomBytes, randomUUID } from 'node:crypto';
import { expect, it } from 'vitest';

skipWithoutPostgres();

const ENVIRONMENT = { STORAGE_QUOTA_MB: '1' };

const putNewObject = (serverUrl: string, size: number) =>
  putObject(`${serverUrl}/backups/${randomUUID()}`, randomBytes(size));

it.each([
  [400_000, 200],
  [400_001, 507],
])(
  'with 400000 bytes free, responds to %i bytes with %i',
  async (size, expectedStatus) => {
    const { url } = await createServerFixture(ENVIRONMENT);
    await putNewObject(url, 600_000);

    const response = await putNewObject(url, size);

    expect(response.status).toBe(expectedStatus);
  },
);

it('does not count the body that is being replaced', async () => {
  const { backupUrl } = await createServerFixture(ENVIRONMENT);
  await putObject(backupUrl, randomBytes(600_000));

  const response = await putObject(backupUrl, randomBytes(900_000));

  expect(response.status).toBe(200);
});

it('keeps the previous backup when its replacement does not fit', async () => {
  const { backupUrl } = await createServerFixture(ENVIRONMENT);
  const previousBody = randomBytes(600_000);
  await putObject(backupUrl, previousBody);

  await putObject(backupUrl, randomBytes(1_000_001));

  expect(await downloadDigest(backupUrl)).toBe(getDigest(previousBody));
});

it('accepts a smaller replacement while usage exceeds the quota', async () => {
  const previousServer = await createServerFixture();
  await putObject(previousServer.backupUrl, randomBytes(3_000_000));
  const { backupUrl } = await createServerFixture({
    ...ENVIRONMENT,
    DATABASE_URL: previousServer.databaseUrl,
  });

  const response = await putObject(backupUrl, randomBytes(2_000_000));

  expect(response.status).toBe(200);
});

it('accepts one of two concurrent uploads that fit only separately', async () => {
  const { url, databaseUrl } = await createServerFixture(ENVIRONMENT);
  const lock = await acquireServerLock(databaseUrl, 'storageQuota');
  const uploads = [putNewObject(url, 600_000), putNewObject(url, 600_000)];
  await lock.waitForBlockedSessions(2);

  await lock.release();

  const statuses = (await Promise.all(uploads)).map(({ status }) => status);
  expect(statuses.toSorted()).toEqual([200, 507]);
});
