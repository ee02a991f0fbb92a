import {
  downloadDigest,
  getDigest,
  putObject,
  startPartialUpload,
} from '@withal/test/support/backupRequests';
import { runQuery } from '@withal/test/support/postgres';
import {
  BACKUP_ID,
  createServerFixture,
  skipWithoutPostgres,
} from '@withal/test/support/serverFixtures';
import { randomBytes, randomUUID } from 'node:crypto';
import { Readable } from 'node:stream';
import { describe, expect, it } from 'vitest';

skipWithoutPostgres();

const BODY = Buffer.alloc(100, 1);
const NEW_BODY = Buffer.alloc(200, 2);

const OPEN_TRANSACTIONS_QUERY = `
  SELECT query FROM pg_stat_activity
  WHERE datname = current_database() AND state = 'idle in transaction'`;

describe('PUT', () => {
  it('responds with the metadata and an ETag', async () => {
    const { backupUrl } = await createServerFixture();

    const response = await putObject(backupUrl, BODY);

    expect(response.status).toBe(200);
    expect(response.headers.get('ETag')).toMatch(/^"[\w-]+"$/);
    expect(await response.json()).toEqual({
      version: 1,
      createdAt: expect.stringMatching(/^\d{4}-\d\d-\d\dT[\d:.]+Z$/),
      size: 100,
    });
  });

  it('names the object backups/{id}/latest.bin', async () => {
    const { backupUrl, databaseUrl } = await createServerFixture();

    await putObject(backupUrl, BODY);

    const rows = await runQuery(databaseUrl, 'SELECT name FROM backup_objects');
    expect(rows).toEqual([{ name: `backups/${BACKUP_ID}/latest.bin` }]);
  });

  it.each([40, 999_999, 1_000_000, 1_000_001, 50_000_040])(
    'stores a body of %i bytes unchanged',
    async (size) => {
      const { backupUrl } = await createServerFixture();
      const body = randomBytes(size);

      await putObject(backupUrl, body);

      expect(await downloadDigest(backupUrl)).toBe(getDigest(body));
    },
  );

  it('keeps no chunk of a longer previous body', async () => {
    const { backupUrl, databaseUrl } = await createServerFixture();
    await putObject(backupUrl, randomBytes(2_500_000));

    await putObject(backupUrl, BODY);

    const rows = await runQuery(
      databaseUrl,
      'SELECT length(data) FROM backup_chunks',
    );
    expect(rows).toEqual([{ length: 100 }]);
  });

  it.each([
    [0, 400],
    [39, 400],
    [50_000_041, 413],
  ])('responds to a body of %i bytes with %i', async (size, expectedStatus) => {
    const { backupUrl } = await createServerFixture();

    const response = await putObject(backupUrl, Buffer.alloc(size));

    expect(response.status).toBe(expectedStatus);
  });

  it.each([
    [100, 200],
    [50_000_041, 413],
  ])(
    'responds to a chunked body of %i bytes with %i',
    async (size, expectedStatus) => {
      const { backupUrl } = await createServerFixture();

      const response = await fetch(backupUrl, {
        method: 'PUT',
        headers: { 'Content-Type': 'application/octet-stream' },
        body: Readable.from([Buffer.alloc(size)]),
        duplex: 'half',
      });

      expect(response.status).toBe(expectedStatus);
    },
  );

  it('responds to another content type with 415', async () => {
    const { backupUrl } = await createServerFixture();

    const response = await putObject(backupUrl, BODY, {
      'Content-Type': 'application/json',
    });

    expect(response.status).toBe(415);
  });

  it('keeps the previous backup when the client aborts', async () => {
    const { backupUrl, waitForLog } = await createServerFixture();
    await putObject(backupUrl, BODY);
    const upload = await startPartialUpload(backupUrl, randomBytes(3_000_000));

    upload.abort();
    await waitForLog('request aborted');

    expect(await downloadDigest(backupUrl)).toBe(getDigest(BODY));
  });

  it('has no open transaction while a client stalls', async () => {
    const { backupUrl, databaseUrl } = await createServerFixture();
    const upload = await startPartialUpload(backupUrl, randomBytes(20_000_000));

    const transactions = await runQuery(databaseUrl, OPEN_TRANSACTIONS_QUERY);
    upload.abort();

    expect(transactions).toEqual([]);
  });
});

describe('PUT with If-Match', () => {
  it.each([
    ['the current ETag', (etag: string) => etag],
    ['a list with the current ETag', (etag: string) => `"other", ${etag}`],
    ['a wildcard', () => '*'],
  ])('replaces the object given %s', async (_title, formatIfMatch) => {
    const { backupUrl } = await createServerFixture();
    const { headers } = await putObject(backupUrl, BODY);

    await putObject(backupUrl, NEW_BODY, {
      'If-Match': formatIfMatch(headers.get('ETag')),
    });

    expect(await downloadDigest(backupUrl)).toBe(getDigest(NEW_BODY));
  });

  it('rejects a stale ETag with 412', async () => {
    const { backupUrl } = await createServerFixture();
    const { headers } = await putObject(backupUrl, BODY);
    await putObject(backupUrl, NEW_BODY);

    const response = await putObject(backupUrl, BODY, {
      'If-Match': headers.get('ETag'),
    });

    expect(response.status).toBe(412);
    expect(await downloadDigest(backupUrl)).toBe(getDigest(NEW_BODY));
  });

  it('responds with 412 when the object does not exist', async () => {
    const { backupUrl } = await createServerFixture();

    const response = await putObject(backupUrl, BODY, { 'If-Match': '*' });

    expect(response.status).toBe(412);
  });

  it('accepts one of several concurrent requests with the same ETag', async () => {
    const { backupUrl } = await createServerFixture();
    const { headers } = await putObject(backupUrl, BODY);

    const responses = await Promise.all(
      Array.from({ length: 3 }, () =>
        putObject(backupUrl, randomBytes(3_000_000), {
          'If-Match': headers.get('ETag'),
        }),
      ),
    );

    const statuses = responses.map(({ status }) => status);
    expect(statuses.toSorted()).toEqual([200, 412, 412]);
  });
});

describe('GET', () => {
  it('returns the metadata of the last PUT as headers', async () => {
    const { backupUrl } = await createServerFixture();
    const putResponse = await putObject(backupUrl, BODY);
    const { createdAt } = await putResponse.json();

    const response = await fetch(backupUrl);

    expect(Object.fromEntries(response.headers)).toMatchObject({
      'content-type': 'application/octet-stream',
      'content-length': '100',
      etag: putResponse.headers.get('ETag'),
      'x-backup-version': '1',
      'x-backup-created-at': createdAt,
    });
  });

  it('responds with 404 for another ID', async () => {
    const { url, backupUrl } = await createServerFixture();
    await putObject(backupUrl, BODY);

    const response = await fetch(`${url}/backups/${randomUUID()}`);

    expect(response.status).toBe(404);
  });

  it('ignores the case of the ID', async () => {
    const { url, backupUrl } = await createServerFixture();
    await putObject(backupUrl, BODY);

    const response = await fetch(`${url}/backups/${BACKUP_ID.toUpperCase()}`);

    expect(response.status).toBe(200);
  });

  it('has no open transaction while a client stalls', async () => {
    const { backupUrl, databaseUrl } = await createServerFixture();
    await putObject(backupUrl, randomBytes(20_000_000));
    const unreadResponse = await fetch(backupUrl);

    const transactions = await runQuery(databaseUrl, OPEN_TRANSACTIONS_QUERY);
    await unreadResponse.arrayBuffer();

    expect(transactions).toEqual([]);
  });

  it('completes a download whose object is replaced meanwhile', async () => {
    const { backupUrl } = await createServerFixture();
    const body = randomBytes(20_000_000);
    await putObject(backupUrl, body);
    const unreadResponse = await fetch(backupUrl);

    await putObject(backupUrl, NEW_BODY);

    const receivedBody = Buffer.from(await unreadResponse.arrayBuffer());
    expect(getDigest(receivedBody)).toBe(getDigest(body));
  });

  it('responds with 500 instead of a truncated body when a chunk is missing', async () => {
    const { backupUrl, databaseUrl } = await createServerFixture();
    await putObject(backupUrl, randomBytes(2_500_000));
    await runQuery(
      databaseUrl,
      'DELETE FROM backup_chunks WHERE chunk_index = 1',
    );

    const response = await fetch(backupUrl);

    expect(response.status).toBe(500);
  });
});

describe('DELETE', () => {
  it('removes the object', async () => {
    const { backupUrl } = await createServerFixture();
    await putObject(backupUrl, BODY);

    const response = await fetch(backupUrl, { method: 'DELETE' });

    expect(response.status).toBe(204);
    expect((await fetch(backupUrl)).status).toBe(404);
  });

  it('removes the chunks of that object only', async () => {
    const { url, backupUrl, databaseUrl } = await createServerFixture();
    await putObject(backupUrl, BODY);
    await putObject(`${url}/backups/${randomUUID()}`, NEW_BODY);

    await fetch(backupUrl, { method: 'DELETE' });

    const rows = await runQuery(databaseUrl, 'SELECT data FROM backup_chunks');
    expect(rows).toEqual([{ data: NEW_BODY }]);
  });

  it('responds with 204 when the object does not exist', async () => {
    const { backupUrl } = await createServerFixture();

    const response = await fetch(backupUrl, { method: 'DELETE' });

    expect(response.status).toBe(204);
  });
});

it.each(['PUT', 'GET', 'DELETE'])(
  'responds to %s with 400 when the ID is not a UUID',
  async (method) => {
    const { url } = await createServerFixture();

    const response = await fetch(`${url}/backups/latest`, { method });

    expect(response.status).toBe(400);
    expect(await response.json()).toEqual({ error: 'id must be a UUID' });
  },
);
