import { readFileSync } from 'node:fs';
import { dirname } from 'node:path';
import { listFilePaths } from '@withal/test/factories/backupDevice';
import {
  collectFailureOutcomes,
  runWithFailure,
} from '@withal/test/factories/backupFailures';
import {
  createBackupFile,
  createMemberRecord,
  createNoteRecord,
  importBackupFile,
} from '@withal/test/factories/backupFile';
import { createNoteFixture } from '@withal/test/factories/notes';
import { PHOTO_BASE64 } from '@withal/test/factories/photo';
import { createCoreServices, launchCore } from '@withal/test/support/context';
import { expect, it, vi } from 'vitest';
import { clearAllData } from '.';
import { exportBackup } from '../backup';
import { findNote, saveNoteDraft } from '../notes';
import { createProfile, findProfile } from '../profile';

const MARKER = 'private-marker';

const file = createBackupFile({
  members: [createMemberRecord({ avatarData: PHOTO_BASE64 })],
  notes: [createNoteRecord({ body: MARKER })],
});

/** MARKER is in a note, a draft, an export and a safety copy. */
const createDevice = async () => {
  const context = await launchCore(await createCoreServices());
  await importBackupFile(context, file);
  await saveNoteDraft(context, null, { title: '', body: MARKER, at: 0 });
  await exportBackup(context, { includeDemo: true });
  await importBackupFile(context, file, 'replace');
  await context.secureStore.setCloudKey('ab'.repeat(32));
  await context.flagStore.setFlag('lastScreen', 'Timeline');
  return context;
};

const listStoredFiles = ({ fileStore }) =>
  listFilePaths(dirname(fileStore.privateDirectory));

const inspectDevice = async (context) => ({
  isSetupComplete:
    (await findProfile(context.database))?.setupComplete ?? false,
  markedFileCount: listStoredFiles(context).filter((path) =>
    readFileSync(path).includes(MARKER),
  ).length,
  hasCloudKey: (await context.secureStore.getCloudKey()) !== null,
});

const ERASED = {
  isSetupComplete: false,
  markedFileCount: 0,
  hasCloudKey: false,
};
const INTACT = { isSetupComplete: true, markedFileCount: 3, hasCloudKey: true };

const rejectCalls = (service, methodName) =>
  vi
    .spyOn(service, methodName)
    .mockRejectedValue(new Error('injected failure'));

it('deletes every file', async () => {
  const context = await createDevice();

  await clearAllData(context);

  expect(listStoredFiles(context)).toEqual([]);
});

it("leaves none of the user's text in the reopened storage", async () => {
  const context = await createDevice();

  await clearAllData(context);

  expect(await inspectDevice(await launchCore(context))).toEqual(ERASED);
});

it.each([
  ['secureStore', 'deleteCloudKey'],
  ['authenticator', 'deleteCredential'],
  ['photoPicker', 'deleteTemporaryFiles'],
])('calls %s.%s', async (serviceName, methodName) => {
  const context = await createDevice();
  const method = vi.spyOn(context[serviceName], methodName);

  await clearAllData(context);

  expect(method).toHaveBeenCalledOnce();
});

it.each(['lastScreen', 'clearAllPending'])(
  'clears the flag %s',
  async (name) => {
    const context = await createDevice();

    await clearAllData(context);

    expect(await context.flagStore.getFlag(name)).toBeNull();
  },
);

it('deletes the files although the keychain fails', async () => {
  const context = await createDevice();
  rejectCalls(context.secureStore, 'deleteCloudKey');

  await expect(clearAllData(context)).rejects.toThrow('injected failure');

  expect(listStoredFiles(context)).toEqual([]);
});

it.each([
  { cause: 'an error', isCrash: false },
  { cause: 'a crash', isCrash: true },
])(
  'finishes at the next launch after $cause at any call past its commit',
  async ({ isCrash }) => {
    const outcomes = await collectFailureOutcomes(async (callIndex) => {
      const context = await createDevice();
      const result = await runWithFailure(context, { callIndex, isCrash }, () =>
        clearAllData(context),
      );
      return {
        ...result,
        state: await inspectDevice(await launchCore(context)),
      };
    });

    // The first four calls are BEGIN, UPDATE, setFlag and COMMIT.
    expect(outcomes.map(({ state }) => state)).toEqual([
      ...Array(4).fill(INTACT),
      ...Array(7).fill(ERASED),
    ]);
  },
);

it('keeps a profile that was created while the flag could not be cleared', async () => {
  const context = await createDevice();
  const clearFlags = rejectCalls(context.flagStore, 'clearFlags');
  await expect(clearAllData(context)).rejects.toThrow('injected failure');
  await createProfile(await launchCore(context), { name: 'Lighthouse' });
  clearFlags.mockRestore();

  const { database } = await launchCore(context);

  expect(await findProfile(database)).toMatchObject({ name: 'Lighthouse' });
});

it.each([
  ['fileStore', 'deletePath'],
  ['flagStore', 'getFlag'],
])(
  'keeps a note that was written after a launch at which %s.%s failed',
  async (serviceName, methodName) => {
    const context = await createDevice();
    const deletePath = rejectCalls(context.fileStore, 'deletePath');
    await expect(clearAllData(context)).rejects.toThrow('injected failure');
    deletePath.mockRestore();
    const method = rejectCalls(context[serviceName], methodName);
    const note = await createNoteFixture(await launchCore(context));
    method.mockRestore();

    const { database } = await launchCore(context);

    expect(await findNote(database, note.id)).toEqual(note);
  },
);
