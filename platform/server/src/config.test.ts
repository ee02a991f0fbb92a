import { expect, it } from 'vitest';
import { parseConfig } from './config';

const DATABASE_URL = 'postgres://withal@127.0.0.1/withal';

it('needs only DATABASE_URL', () => {
  expect(parseConfig({ DATABASE_URL })).toEqual({
    databaseUrl: DATABASE_URL,
    host: '127.0.0.1',
    port: 8091,
    trustedProxyCount: 0,
    rateLimitPerMinute: 60,
    storageQuotaBytes: 10_000_000_000,
    logLevel: 'info',
  });
});

it('uses the default for an empty variable', () => {
  expect(parseConfig({ DATABASE_URL, PORT: '' }).port).toBe(8091);
});

it.each([
  ['DATABASE_URL', undefined],
  ['DATABASE_URL', 'mysql://127.0.0.1/withal'],
  ['PORT', 'http'],
  ['PORT', '65536'],
  ['TRUSTED_PROXY_COUNT', 'true'],
  ['RATE_LIMIT_PER_MINUTE', '0'],
  ['STORAGE_QUOTA_MB', '10GB'],
  ['LOG_LEVEL', 'verbose'],
])('names %s in the error when it is %s', (name, value) => {
  expect(() => parseConfig({ DATABASE_URL, [name]: value })).toThrow(name);
});

it('omits an invalid DATABASE_URL from the error', () => {
  expect(() => parseConfig({ DATABASE_URL: 'withal:secret@host' })).toThrow(
    expect.objectContaining({ message: expect.not.stringContaining('secret') }),
  );
});
