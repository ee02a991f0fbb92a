import {
  CLOUD_ACCESS,
  createCloudContext,
  findCloudObject,
  OTHER_CLOUD_ACCESS,
  saveBackupFixture,
} from '@withal/test/factories/cloud';
import { createNoteFixture } from '@withal/test/factories/notes';
import { failStatements } from '@withal/test/support/sqlFaults';
import { describe, expect, it, vi } from 'vitest';
import { readBackupBytes } from '../backup';
import {
  adoptCloudBackup,
  deleteCloudBackup,
  downloadCloudBackup,
  forgetCloudSave,
  getCloudStatus,
  getStoredCloudAccess,
  restoreCloudKey,
  setUpCloudSave,
} from '.';

const createSavedContext = async () => {
  const context = await createCloudContext();
  await createNoteFixture(context);
  await saveBackupFixture(context);
  return context;
};

const failKeyWrites = ({ secureStore }) =>
  vi
    .spyOn(secureStore, 'setCloudKey')
    .mockRejectedValue(new Error('keychain unavailable'));

describe('setUpCloudSave', () => {
  it('leaves Cloud Save off when the key cannot be stored', async () => {
    const context = await createCloudContext();
    await forgetCloudSave(context);
    failKeyWrites(context);

    await expect(setUpCloudSave(context, CLOUD_ACCESS)).rejects.toThrow();

    expect(await getCloudStatus(context)).toEqual({ status: 'off' });
  });
});

describe('adoptCloudBackup', () => {
  const createOtherContext = async ({ cloudStore }) => {
    const context = await createCloudContext({ cloudStore });
    await setUpCloudSave(context, OTHER_CLOUD_ACCESS);
    return context;
  };

  const downloadAndAdoptBackup = async (context) => {
    const download = await downloadCloudBackup(context, CLOUD_ACCESS);
    const { backup } = await readBackupBytes(download.plaintext);
    await adoptCloudBackup(context, download, backup);
  };

  it('replaces the stored ID and key', async () => {
    const context = await createOtherContext(await createSavedContext());

    await downloadAndAdoptBackup(context);

    expect(await getStoredCloudAccess(context)).toEqual(CLOUD_ACCESS);
  });

  it('records the same last save as the device that saved', async () => {
    const savedContext = await createSavedContext();
    const context = await createOtherContext(savedContext);

    await downloadAndAdoptBackup(context);

    expect(await getCloudStatus(context)).toEqual(
      await getCloudStatus(savedContext),
    );
  });

  it.each([
    ['secure store', failKeyWrites],
    ['database', (context) => failStatements(context, /^update "profile"/)],
  ])(
    'leaves no mismatched key when the %s write fails',
    async (_storeName, injectFailure) => {
      const context = await createOtherContext(await createSavedContext());
      injectFailure(context);

      await expect(downloadAndAdoptBackup(context)).rejects.toThrow();

      expect(await context.secureStore.getCloudKey()).toBeNull();
    },
  );
});

describe('restoreCloudKey', () => {
  it('stores a key that decrypts the cloud copy', async () => {
    const context = await createSavedContext();
    await context.secureStore.deleteCloudKey();

    await restoreCloudKey(context, CLOUD_ACCESS.keyHex);

    expect(await getStoredCloudAccess(context)).toEqual(CLOUD_ACCESS);
  });

  it.each([
    ['a wrong key', createSavedContext, 'decryptionFailed'],
    ['a key without a cloud copy to verify it', createCloudContext, 'notFound'],
  ])('does not store %s', async (_description, createContext, code) => {
    const context = await createContext();
    await context.secureStore.deleteCloudKey();

    await expect(
      restoreCloudKey(context, OTHER_CLOUD_ACCESS.keyHex),
    ).rejects.toMatchObject({ code });

    expect(await context.secureStore.getCloudKey()).toBeNull();
  });

  it("does not treat another device's save as restored", async () => {
    const context = await createSavedContext();
    await saveBackupFixture(
      await createCloudContext({ cloudStore: context.cloudStore }),
    );

    await restoreCloudKey(context, CLOUD_ACCESS.keyHex);

    expect((await getCloudStatus(context)).settings.lastSave.etag).toBe('"1"');
  });
});

describe('forgetCloudSave', () => {
  it('removes the ID and the key', async () => {
    const context = await createSavedContext();

    await forgetCloudSave(context);

    expect(await getCloudStatus(context)).toEqual({ status: 'off' });
    expect(await context.secureStore.getCloudKey()).toBeNull();
  });

  it('keeps the cloud copy', async () => {
    const context = await createSavedContext();

    await forgetCloudSave(context);

    expect(findCloudObject(context)).toBeDefined();
  });
});

describe('deleteCloudBackup', () => {
  it('deletes the cloud copy and the key', async () => {
    const context = await createSavedContext();

    await deleteCloudBackup(context);

    expect(findCloudObject(context)).toBeUndefined();
    expect(await context.secureStore.getCloudKey()).toBeNull();
  });

  it('needs no key', async () => {
    const context = await createSavedContext();
    await context.secureStore.deleteCloudKey();

    await deleteCloudBackup(context);

    expect(findCloudObject(context)).toBeUndefined();
  });

  it('keeps the ID and the key when the server does not confirm', async () => {
    const context = await createSavedContext();
    context.cloudStore.setOffline(true);

    await expect(deleteCloudBackup(context)).rejects.toThrow();

    expect(await getStoredCloudAccess(context)).toEqual(CLOUD_ACCESS);
  });
});
