import { dumpTables, listFilePaths } from '@withal/test/factories/backupDevice';
import {
  collectFailureOutcomes,
  runWithFailure,
} from '@withal/test/factories/backupFailures';
import {
  createBackupFile,
  createGroupRecord,
  createMemberRecord,
  createNoteRecord,
  createRelationshipRecord,
  createSessionRecord,
  importBackupFile,
} from '@withal/test/factories/backupFile';
import { PHOTO_BASE64 } from '@withal/test/factories/photo';
import { createCoreServices, launchCore } from '@withal/test/support/context';
import { beforeAll, describe, expect, it } from 'vitest';
import { listSafetyCopies, readSafetyCopy } from '..';
import { sql } from '../../database';
import { openCoreContext } from '../../launch';
import { getAvatarDirectory } from '../../members';
import { saveNoteDraft } from '../../notes';

const UPDATED_AT = '2027-01-05T00:00:00Z';
const group = createGroupRecord();
const member = createMemberRecord({ avatarData: PHOTO_BASE64 });
const addedMember = createMemberRecord({
  avatarData: '/9j/AAAA',
  groupIds: [group.id],
});
const oldFile = createBackupFile({
  members: [member],
  sessions: [createSessionRecord({ memberId: member.id })],
  notes: [createNoteRecord({ memberIds: [member.id] })],
});
const newFile = createBackupFile({
  profile: { id: 'other', name: 'Lighthouse', createdAt: UPDATED_AT },
  groups: [group],
  members: [
    { ...member, avatarData: '/9j/BBBB', updatedAt: UPDATED_AT },
    addedMember,
  ],
  relationships: [
    createRelationshipRecord({
      sourceMemberId: member.id,
      targetMemberId: addedMember.id,
    }),
  ],
  sessions: [createSessionRecord({ memberId: member.id, startAt: UPDATED_AT })],
  notes: [createNoteRecord({ memberIds: [addedMember.id] })],
});

const createDevice = async () => {
  const context = await openCoreContext(await createCoreServices());
  await importBackupFile(context, oldFile);
  await saveNoteDraft(context, null, { title: '', body: 'Unsaved', at: 0 });
  return context;
};

const inspectStorage = async (context) => {
  const { fileStore } = context;
  const copies = await listSafetyCopies(fileStore);
  const results = await Promise.all(
    copies.map(({ id }) => readSafetyCopy(fileStore, id)),
  );
  const copyDirectories = await fileStore.listDirectory(
    `${fileStore.privateDirectory}/safety-copies`,
  );
  return {
    tables: await dumpTables(context),
    avatarFileCount: listFilePaths(getAvatarDirectory(fileStore)).length,
    copyDirectoryCount: copyDirectories.length,
    validCopyCount: results.filter(({ status }) => status === 'valid').length,
  };
};

describe.each([
  { mode: 'replace', cause: 'an error', isCrash: false },
  { mode: 'replace', cause: 'a crash', isCrash: true },
  { mode: 'merge', cause: 'an error', isCrash: false },
  { mode: 'merge', cause: 'a crash', isCrash: true },
])('$mode with $cause at each storage call', ({ mode, isCrash }) => {
  let outcomes;

  beforeAll(async () => {
    outcomes = await collectFailureOutcomes(async (callIndex) => {
      const context = await createDevice();
      const result = await runWithFailure(context, { callIndex, isCrash }, () =>
        importBackupFile(context, newFile, mode),
      );
      const storage = await inspectStorage(await launchCore(context));
      await context.sqlExecutor.close();
      return { ...result, ...storage };
    });
  });

  it('leaves the old data if it rejects and the new data if it resolves', async () => {
    const reference = await createDevice();
    const oldTables = await dumpTables(reference);
    await importBackupFile(reference, newFile, mode);
    const newTables = await dumpTables(reference);

    for (const { isResolved, tables } of outcomes) {
      expect(tables).toEqual(isResolved ? newTables : oldTables);
    }
  });

  it('leaves no unreferenced avatar file after the next launch', () => {
    for (const { avatarFileCount, tables } of outcomes) {
      expect(avatarFileCount).toBe(tables.members.length);
    }
  });

  it('leaves no partial safety copy after the next launch', () => {
    for (const { copyDirectoryCount, validCopyCount } of outcomes) {
      expect(copyDirectoryCount).toBe(validCopyCount);
    }
  });
});

it('keeps the old data when SQLite runs out of space', async () => {
  const context = await createDevice();
  const expectedTables = await dumpTables(context);
  const notes = Array.from({ length: 2_000 }, () => createNoteRecord());
  await sql`PRAGMA max_page_count = 60`.execute(context.database);

  await expect(
    importBackupFile(context, createBackupFile({ notes })),
  ).rejects.toThrow();

  expect(await dumpTables(context)).toEqual(expectedTables);
});
