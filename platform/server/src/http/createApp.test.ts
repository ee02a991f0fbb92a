import {
  putObject,
  startPartialUpload,
} from '@withal/test/support/backupRequests';
import { runQuery } from '@withal/test/support/postgres';
import {
  BACKUP_ID,
  createServerFixture,
  skipWithoutPostgres,
} from '@withal/test/support/serverFixtures';
import { describe, expect, it } from 'vitest';

skipWithoutPostgres();

const BODY = Buffer.alloc(100, 1);

it('responds to /health with 200', async () => {
  const { url } = await createServerFixture();

  const response = await fetch(`${url}/health`);

  expect(response.status).toBe(200);
});

it('has no route that lists backups', async () => {
  const { url } = await createServerFixture();

  const response = await fetch(`${url}/backups`);

  expect(response.status).toBe(404);
});

it('responds to invalid percent-encoding with 400', async () => {
  const { backupUrl } = await createServerFixture();

  const response = await fetch(`${backupUrl}%E0`);

  expect(response.status).toBe(400);
});

it('forbids caching of successes and failures', async () => {
  const { url, backupUrl } = await createServerFixture({
    RATE_LIMIT_PER_MINUTE: '3',
  });

  const responses = [
    await putObject(backupUrl, BODY),
    await fetch(backupUrl),
    await fetch(backupUrl, { method: 'DELETE' }),
    await fetch(backupUrl),
    await fetch(url),
  ];

  expect(
    responses.map(({ status, headers }) => [
      status,
      headers.get('Cache-Control'),
    ]),
  ).toEqual([
    [200, 'no-store'],
    [200, 'no-store'],
    [204, 'no-store'],
    [429, 'no-store'],
    [404, 'no-store'],
  ]);
});

describe('rate limit', () => {
  const sendForwardedRequest = (url: string, forwardedFor: string) =>
    fetch(url, {
      method: 'DELETE',
      headers: { 'X-Forwarded-For': forwardedFor },
    });

  it('responds with 429 with Retry-After above the limit', async () => {
    const { backupUrl } = await createServerFixture({
      RATE_LIMIT_PER_MINUTE: '1',
    });
    await fetch(backupUrl);

    const response = await fetch(backupUrl);

    expect(response.status).toBe(429);
    expect(response.headers.get('Retry-After')).toMatch(/^\d+$/);
  });

  it('does not apply to /health', async () => {
    const { url } = await createServerFixture({ RATE_LIMIT_PER_MINUTE: '1' });
    await fetch(`${url}/health`);

    const response = await fetch(`${url}/health`);

    expect(response.status).toBe(200);
  });

  it('ignores X-Forwarded-For by default', async () => {
    const { backupUrl } = await createServerFixture({
      RATE_LIMIT_PER_MINUTE: '1',
    });
    await sendForwardedRequest(backupUrl, '192.0.2.1');

    const response = await sendForwardedRequest(backupUrl, '192.0.2.2');

    expect(response.status).toBe(429);
  });

  it('counts clients separately behind a trusted proxy', async () => {
    const { backupUrl } = await createServerFixture({
      RATE_LIMIT_PER_MINUTE: '1',
      TRUSTED_PROXY_COUNT: '1',
    });
    await sendForwardedRequest(backupUrl, '192.0.2.1');

    const response = await sendForwardedRequest(backupUrl, '192.0.2.2');

    expect(response.status).toBe(204);
  });

  it('uses only the address that the trusted proxy appended', async () => {
    const { backupUrl } = await createServerFixture({
      RATE_LIMIT_PER_MINUTE: '1',
      TRUSTED_PROXY_COUNT: '1',
    });
    await sendForwardedRequest(backupUrl, '192.0.2.1');

    const response = await sendForwardedRequest(
      backupUrl,
      '192.0.2.2, 192.0.2.1',
    );

    expect(response.status).toBe(429);
  });
});

describe('log', () => {
  it('records the method, route and status of a request', async () => {
    const { backupUrl, logLines, waitForLog } = await createServerFixture();

    await putObject(backupUrl, BODY);
    await waitForLog('request completed');

    expect(JSON.parse(logLines.at(-1))).toMatchObject({
      method: 'PUT',
      route: '/backups/:id',
      status: 200,
    });
  });

  it.each([
    ['a valid path', ''],
    ['an unknown path', '/latest.bin'],
    ['a malformed path', '%E0'],
  ])('omits the backup ID of %s', async (_title, suffix) => {
    const { backupUrl, logLines, waitForLog } = await createServerFixture();

    await putObject(backupUrl + suffix, BODY);
    await waitForLog('request completed');

    expect(logLines.join('')).not.toContain(BACKUP_ID);
  });

  it('records the cause of a failed query without the backup ID', async () => {
    const { backupUrl, databaseUrl, logLines } = await createServerFixture();
    await runQuery(
      databaseUrl,
      'ALTER TABLE backup_objects ADD CONSTRAINT reject_all CHECK (false)',
    );

    await putObject(backupUrl, BODY);

    expect(logLines.join('')).toContain('reject_all');
    expect(logLines.join('')).not.toContain(BACKUP_ID);
  });

  it('does not record an aborted upload as a failure', async () => {
    const { backupUrl, logLines, waitForLog } = await createServerFixture();
    const upload = await startPartialUpload(backupUrl, BODY);

    upload.abort();
    await waitForLog('request aborted');
    await putObject(backupUrl, BODY);

    expect(logLines.join('')).not.toContain('request failed');
  });
});
