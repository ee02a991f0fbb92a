import { readFileSync, rmSync, statSync, writeFileSync } from 'node:fs';
import { DAY_MS } from '@withal/common';
import {
  createContextFromFile,
  exportAndReadBackup,
  exportBackupFile,
  listFilePaths,
} from '@withal/test/factories/backupDevice';
import {
  createBackupFile,
  createGroupRecord,
  createMemberRecord,
  createNoteRecord,
  createRelationshipRecord,
  createSessionRecord,
} from '@withal/test/factories/backupFile';
import { createMemberFixture } from '@withal/test/factories/members';
import { PHOTO_BASE64 } from '@withal/test/factories/photo';
import { setTimeZone } from '@withal/test/support/timeZone';
import { describe, expect, it, vi } from 'vitest';
import { exportBackup, exportBackupBytes } from '..';
import { getAvatarDirectory, updateMember } from '../../members';

const OPTIONS = { includeDemo: false };

const member = createMemberRecord({ avatarData: PHOTO_BASE64 });

const createContext = () =>
  createContextFromFile(
    createBackupFile({
      members: [member],
      notes: [createNoteRecord({ body: 'さくら 🌙' })],
    }),
  );

it('names the file after the local date', async () => {
  setTimeZone('Pacific/Auckland');

  const { files } = await exportBackup(await createContext(), OPTIONS);

  expect(files).toMatchObject([{ name: 'withal-backup-2027-01-09.json' }]);
});

it('returns the size of the file in bytes', async () => {
  const { files } = await exportBackup(await createContext(), OPTIONS);

  expect(files[0].size).toBe(statSync(files[0].path).size);
});

it.each([0, 1, 501])('writes indented JSON with %i notes', async (length) => {
  const notes = Array.from({ length }, () => createNoteRecord());
  const context = await createContextFromFile(createBackupFile({ notes }));

  const { files } = await exportBackup(context, OPTIONS);

  const text = readFileSync(files[0].path, 'utf8');
  expect(text).toBe(`${JSON.stringify(JSON.parse(text), null, 2)}\n`);
});

it('exports no device settings', async () => {
  const { profile } = await exportBackupFile(await createContext());

  expect(Object.keys(profile)).toEqual([
    'id',
    'name',
    'description',
    'createdAt',
    'updatedAt',
  ]);
});

it('reports progress after each batch', async () => {
  const onProgress = vi.fn();

  await exportBackup(await createContext(), { ...OPTIONS, onProgress });

  expect(onProgress.mock.calls).toEqual([[0.5], [1]]);
});

it('deletes the previous export', async () => {
  const context = await createContext();
  await exportBackup(context, OPTIONS);
  context.clock.advanceTime(DAY_MS);

  const { files } = await exportBackup(context, OPTIONS);

  expect(listFilePaths(context.fileStore.cacheDirectory)).toEqual([
    files[0].path,
  ]);
});

it('excludes the writes that start during the export', async () => {
  const context = await createContext();

  const [file] = await Promise.all([
    exportBackupFile(context),
    updateMember(context, member.id, member, { type: 'remove' }),
    createMemberFixture(context),
  ]);

  expect(file.members).toMatchObject([{ avatarData: PHOTO_BASE64 }]);
});

it.each([
  ['missing', (path) => rmSync(path)],
  ['empty', (path) => writeFileSync(path, '')],
])('writes a valid backup when an avatar file is %s', async (_, damageFile) => {
  const context = await createContext();
  damageFile(listFilePaths(getAvatarDirectory(context.fileStore))[0]);

  const backup = await exportAndReadBackup(context);

  expect(backup.members).toMatchObject([{ name: 'Wren', avatarData: null }]);
});

it('leaves no partial file after a failed write', async () => {
  const context = await createContext();
  vi.spyOn(context.fileStore, 'moveFile').mockRejectedValue(
    new Error('ENOSPC'),
  );

  await expect(exportBackup(context, OPTIONS)).rejects.toThrow('ENOSPC');

  expect(listFilePaths(context.fileStore.cacheDirectory)).toEqual([]);
});

describe('with demo data', () => {
  const demoGroup = createGroupRecord({ isDemo: true });
  const ownGroup = createGroupRecord();
  const groupIds = [demoGroup.id, ownGroup.id];
  const demoMember = createMemberRecord({ isDemo: true, groupIds });
  const ownMember = createMemberRecord({ groupIds });
  const ownNote = createNoteRecord({
    memberIds: [demoMember.id, ownMember.id],
  });
  const ownSession = createSessionRecord({ memberId: ownMember.id });
  const mixedFile = createBackupFile({
    groups: [demoGroup, ownGroup],
    members: [demoMember, ownMember],
    relationships: [
      createRelationshipRecord({
        sourceMemberId: ownMember.id,
        targetMemberId: demoMember.id,
      }),
    ],
    sessions: [createSessionRecord({ memberId: demoMember.id }), ownSession],
    notes: [createNoteRecord({ isDemo: true }), ownNote],
  });

  it("exports only the user's own records", async () => {
    const context = await createContextFromFile(mixedFile);

    expect(await exportBackupFile(context, OPTIONS)).toMatchObject({
      groups: [{ id: ownGroup.id }],
      members: [{ id: ownMember.id }],
      relationships: [],
      sessions: [{ id: ownSession.id }],
      notes: [{ id: ownNote.id }],
    });
  });

  it('drops the links to demo records', async () => {
    const context = await createContextFromFile(mixedFile);

    expect(await exportBackupFile(context, OPTIONS)).toMatchObject({
      members: [{ groupIds: [ownGroup.id] }],
      notes: [{ memberIds: [ownMember.id] }],
    });
  });

  it('exports demo records on request', async () => {
    const context = await createContextFromFile(mixedFile);

    const { counts } = await exportBackup(context, { includeDemo: true });

    expect(counts).toEqual({
      members: 2,
      groups: 2,
      relationships: 1,
      sessions: 2,
      notes: 2,
    });
  });
});

describe('exportBackupBytes', () => {
  it('returns the bytes of the exported file and its record count', async () => {
    const context = await createContext();
    const { files } = await exportBackup(context, OPTIONS);

    expect(await exportBackupBytes(context, OPTIONS)).toEqual({
      status: 'exported',
      bytes: await context.fileStore.readFile(files[0].path),
      recordCount: 2,
    });
  });
});
