import { statSync, truncateSync } from 'node:fs';
import { DAY_MS } from '@withal/common';
import {
  createContextFromFile,
  dumpTables,
  listFilePaths,
} from '@withal/test/factories/backupDevice';
import {
  createBackupFile,
  createMemberRecord,
  createNoteRecord,
  getValidBackup,
  importBackupFile,
} from '@withal/test/factories/backupFile';
import { DEFAULT_TEST_TIME } from '@withal/test/fakes/clock';
import { launchCore } from '@withal/test/support/context';
import { describe, expect, it, vi } from 'vitest';
import {
  deleteSafetyCopy,
  importBackup,
  listSafetyCopies,
  readSafetyCopy,
} from '.';

const localFile = createBackupFile({
  members: [createMemberRecord({ isDemo: true })],
  notes: [createNoteRecord()],
});
const otherFile = createBackupFile({ notes: [createNoteRecord()] });

const createContextWithCopy = async (mode = 'replace') => {
  const context = await createContextFromFile(localFile);
  await importBackupFile(context, otherFile, mode);
  return context;
};

const findFilePath = (fileStore, fileName) =>
  listFilePaths(fileStore.privateDirectory).find((path) =>
    path.endsWith(fileName),
  );

it.each(['replace', 'merge'])(
  'lists the copy that %s wrote, demo records included',
  async (mode) => {
    const { fileStore } = await createContextWithCopy(mode);

    expect(await listSafetyCopies(fileStore)).toEqual([
      {
        id: expect.any(String),
        createdAt: DEFAULT_TEST_TIME,
        counts: {
          members: 1,
          groups: 0,
          relationships: 0,
          sessions: 0,
          notes: 1,
        },
        size: statSync(findFilePath(fileStore, 'withal-backup-2027-01-08.json'))
          .size,
      },
    ]);
  },
);

it('writes no copy on first run', async () => {
  const { fileStore } = await createContextFromFile(localFile);

  expect(await listSafetyCopies(fileStore)).toEqual([]);
});

it('lists the newest copy first', async () => {
  const context = await createContextWithCopy();
  context.clock.advanceTime(1);
  await importBackupFile(context, otherFile);

  expect(await listSafetyCopies(context.fileStore)).toMatchObject([
    { createdAt: DEFAULT_TEST_TIME + 1 },
    { createdAt: DEFAULT_TEST_TIME },
  ]);
});

it('reads only the manifest to list a copy', async () => {
  const { fileStore } = await createContextWithCopy();
  const readFile = vi.spyOn(fileStore, 'readFile');

  await listSafetyCopies(fileStore);

  expect(readFile.mock.calls).toEqual([
    [findFilePath(fileStore, 'manifest.json')],
  ]);
});

it('restores the data from before the import', async () => {
  const expectedTables = await dumpTables(
    await createContextFromFile(localFile),
  );
  const context = await createContextWithCopy();
  const [copy] = await listSafetyCopies(context.fileStore);

  const result = await readSafetyCopy(context.fileStore, copy.id);
  await importBackup(context, getValidBackup(result), { mode: 'replace' });

  expect(await dumpTables(context)).toEqual(expectedTables);
});

it('deletes every file of a copy', async () => {
  const context = await createContextWithCopy();
  const [copy] = await listSafetyCopies(context.fileStore);

  await deleteSafetyCopy(context, copy.id);

  expect(listFilePaths(context.fileStore.privateDirectory)).toEqual([]);
});

it('does not list a copy whose manifest is truncated', async () => {
  const { fileStore } = await createContextWithCopy();

  truncateSync(findFilePath(fileStore, 'manifest.json'), 10);

  expect(await listSafetyCopies(fileStore)).toEqual([]);
});

it('keeps a copy at a launch years later', async () => {
  const context = await createContextWithCopy();
  context.clock.advanceTime(1_000 * DAY_MS);

  await launchCore(context);

  expect(await listSafetyCopies(context.fileStore)).toHaveLength(1);
});

it('keeps a copy whose manifest cannot be read at launch', async () => {
  const context = await createContextWithCopy();
  vi.spyOn(context.fileStore, 'readFile').mockRejectedValueOnce(
    new Error('EIO'),
  );

  await launchCore(context);

  expect(await listSafetyCopies(context.fileStore)).toHaveLength(1);
});

describe.each(['replace', 'merge'])('when the copy fails before %s', (mode) => {
  const runFailingImport = async (context) => {
    vi.spyOn(context.fileStore, 'moveFile').mockRejectedValue(
      new Error('ENOSPC'),
    );
    await expect(importBackupFile(context, otherFile, mode)).rejects.toThrow(
      'ENOSPC',
    );
  };

  it('changes no data', async () => {
    const context = await createContextFromFile(localFile);
    const expectedTables = await dumpTables(context);

    await runFailingImport(context);

    expect(await dumpTables(context)).toEqual(expectedTables);
  });

  it('leaves no partial file', async () => {
    const context = await createContextFromFile(localFile);

    await runFailingImport(context);

    expect(listFilePaths(context.fileStore.privateDirectory)).toEqual([]);
  });
});
