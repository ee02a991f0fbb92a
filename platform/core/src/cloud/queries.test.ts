import {
  CLOUD_ACCESS,
  createCloudContext,
  OTHER_CLOUD_ACCESS,
} from '@withal/test/factories/cloud';
import { createTestContext } from '@withal/test/support/context';
import { describe, expect, it, vi } from 'vitest';
import { getCloudStatus, hasDifferentCredentials } from '.';

describe('getCloudStatus', () => {
  it('is off before first-run setup', async () => {
    expect(await getCloudStatus(await createTestContext())).toEqual({
      status: 'off',
    });
  });

  it('is on, without a last save, after Cloud Save setup', async () => {
    expect(await getCloudStatus(await createCloudContext())).toEqual({
      status: 'on',
      settings: {
        serverUrl: 'https://cloud.example',
        backupId: CLOUD_ACCESS.backupId,
        lastSave: null,
      },
    });
  });

  it('is keyMissing when the secure store is empty', async () => {
    const context = await createCloudContext();
    await context.secureStore.deleteCloudKey();

    expect((await getCloudStatus(context)).status).toBe('keyMissing');
  });

  it('is keyMissing when the secure store cannot be read', async () => {
    const context = await createCloudContext();
    vi.spyOn(context.secureStore, 'getCloudKey').mockRejectedValue(
      new Error('key invalidated'),
    );

    expect((await getCloudStatus(context)).status).toBe('keyMissing');
  });
});

describe('hasDifferentCredentials', () => {
  it.each([
    [false, 'the stored ID and key', {}],
    [true, 'another ID', { backupId: OTHER_CLOUD_ACCESS.backupId }],
    [true, 'another key', { keyHex: OTHER_CLOUD_ACCESS.keyHex }],
  ])('is %s for %s', async (expected, _description, overrides) => {
    const context = await createCloudContext();

    expect(
      await hasDifferentCredentials(context, { ...CLOUD_ACCESS, ...overrides }),
    ).toBe(expected);
  });

  it('is false for the stored ID when the key is missing', async () => {
    const context = await createCloudContext();
    await context.secureStore.deleteCloudKey();

    expect(await hasDifferentCredentials(context, CLOUD_ACCESS)).toBe(false);
  });
});
