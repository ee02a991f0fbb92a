import {
  CLOUD_ACCESS,
  createCloudContext,
  findCloudObject,
  saveBackupFixture,
} from '@withal/test/factories/cloud';
import { addLargeAvatarMembers } from '@withal/test/factories/largeAvatars';
import {
  createDemoMemberFixture,
  createMemberFixture,
} from '@withal/test/factories/members';
import { createNoteFixture } from '@withal/test/factories/notes';
import { afterEach, describe, expect, it, vi } from 'vitest';
import { readBackupBytes } from '../backup';
import { CloudError, downloadCloudBackup, getCloudStatus } from '.';

afterEach(() => vi.unstubAllGlobals());

const getLastSave = async (context) =>
  (await getCloudStatus(context)).settings.lastSave;

const readCloudBackup = async (context) => {
  const { plaintext } = await downloadCloudBackup(context, CLOUD_ACCESS);
  return (await readBackupBytes(plaintext)).backup;
};

/** Saves, and returns the warnings that had to be accepted. */
const collectWarnings = async (context) => {
  const confirmOverwrite = vi.fn().mockResolvedValue(true);
  await saveBackupFixture(context, { confirmOverwrite });
  return confirmOverwrite.mock.calls.flat();
};

const declineOverwrite = { confirmOverwrite: async () => false };

it('records the time, ETag, size and record count of a save', async () => {
  const context = await createCloudContext();
  await createNoteFixture(context);

  await saveBackupFixture(context);

  expect(await getLastSave(context)).toEqual({
    savedAt: context.clock.getTime(),
    etag: '"1"',
    size: findCloudObject(context).body.length,
    recordCount: 1,
  });
});

it('uploads no readable text', async () => {
  const context = await createCloudContext();

  await saveBackupFixture(context);

  expect(Buffer.from(findCloudObject(context).body).includes('Harbor')).toBe(
    false,
  );
});

it.each([
  [true, 1],
  [false, 0],
])(
  'with includeDemo %s, saves %i demo members',
  async (includeDemo, expectedCount) => {
    const context = await createCloudContext();
    await createDemoMemberFixture(context);

    await saveBackupFixture(context, { includeDemo });

    expect((await readCloudBackup(context)).members).toHaveLength(
      expectedCount,
    );
  },
);

it('round-trips 100 KB of emoji and Japanese without a global TextDecoder', async () => {
  const context = await createCloudContext();
  // Each body is 32 KB of UTF-8.
  const expectedBodies = Array(4).fill('静かな朝🦊'.repeat(2_000));
  for (const body of expectedBodies) await createNoteFixture(context, { body });
  vi.stubGlobal('TextDecoder', undefined);

  await saveBackupFixture(context);
  const { notes } = await readCloudBackup(context);

  expect(notes.map(({ body }) => body)).toEqual(expectedBodies);
});

it('rejects a backup over 50 MB before any request', async () => {
  const context = await createCloudContext();
  await addLargeAvatarMembers(context);

  await expect(saveBackupFixture(context)).rejects.toMatchObject({
    code: 'tooLarge',
  });
  expect(context.cloudStore.getRequestCount()).toBe(0);
});

it('rejects a save without a key', async () => {
  const context = await createCloudContext();
  await context.secureStore.deleteCloudKey();

  await expect(saveBackupFixture(context)).rejects.toMatchObject({
    code: 'keyMissing',
  });
});

it('makes no request when cancelled during the export', async () => {
  const context = await createCloudContext();
  await createMemberFixture(context);
  await createNoteFixture(context);
  const controller = new AbortController();

  const pendingSave = saveBackupFixture(context, {
    signal: controller.signal,
    onProgress: () => controller.abort(),
  });

  await expect(pendingSave).rejects.toMatchObject({ code: 'cancelled' });
  expect(context.cloudStore.getRequestCount()).toBe(0);
});

it('keeps the last save when an upload fails', async () => {
  const context = await createCloudContext();
  await saveBackupFixture(context);
  const expectedLastSave = await getLastSave(context);
  context.clock.advanceTime(1_000);
  context.cloudStore.setFailure('serverUnavailable');

  await expect(saveBackupFixture(context)).rejects.toThrow();

  expect(await getLastSave(context)).toEqual(expectedLastSave);
});

describe('after a save of four records', () => {
  const createContextWithRemainingNotes = async (remainingCount: number) => {
    const context = await createCloudContext();
    const noteIds = [];
    for (let index = 0; index < 4; index += 1)
      noteIds.push((await createNoteFixture(context)).id);
    await saveBackupFixture(context);
    await context.database
      .deleteFrom('notes')
      .where('id', 'in', noteIds.slice(remainingCount))
      .execute();
    return context;
  };

  it('warns when under half remain', async () => {
    const context = await createContextWithRemainingNotes(1);

    expect(await collectWarnings(context)).toEqual([
      { reason: 'fewerRecords', recordCount: 1, savedRecordCount: 4 },
    ]);
  });

  it('does not warn when exactly half remain', async () => {
    const context = await createContextWithRemainingNotes(2);

    expect(await collectWarnings(context)).toEqual([]);
  });

  it('keeps the cloud copy when the warning is declined', async () => {
    const context = await createContextWithRemainingNotes(1);

    expect(await saveBackupFixture(context, declineOverwrite)).toBe('declined');
    expect((await readCloudBackup(context)).notes).toHaveLength(4);
  });
});

describe('conflicts', () => {
  const saveFromOtherDevice = async ({ cloudStore }) => {
    const otherContext = await createCloudContext({ cloudStore });
    await createNoteFixture(otherContext);
    await saveBackupFixture(otherContext);
  };

  it('does not warn before the first save to a new backup ID', async () => {
    expect(await collectWarnings(await createCloudContext())).toEqual([]);
  });

  it("keeps another device's save when the warning is declined", async () => {
    const context = await createCloudContext();
    await saveBackupFixture(context);
    await saveFromOtherDevice(context);

    expect(await saveBackupFixture(context, declineOverwrite)).toBe('declined');
    expect((await readCloudBackup(context)).notes).toHaveLength(1);
  });

  it("replaces another device's save when the warning is accepted", async () => {
    const context = await createCloudContext();
    await saveBackupFixture(context);
    await saveFromOtherDevice(context);

    expect(await collectWarnings(context)).toEqual([{ reason: 'conflict' }]);
    expect((await readCloudBackup(context)).notes).toEqual([]);
  });

  it('warns when the first upload was stored but its response was lost', async () => {
    const context = await createCloudContext();
    const { putBackup } = context.cloudStore;
    vi.spyOn(context.cloudStore, 'putBackup').mockImplementationOnce(
      async (...putArguments) => {
        await putBackup(...putArguments);
        throw new CloudError('noConnection');
      },
    );
    await expect(saveBackupFixture(context)).rejects.toThrow();

    expect(await collectWarnings(context)).toEqual([{ reason: 'conflict' }]);
  });
});
