import { DAY_MS } from '@withal/common';
import {
  createContextFromFile,
  dumpTables,
  listFilePaths,
} from '@withal/test/factories/backupDevice';
import {
  createBackupFile,
  createGroupRecord,
  createMemberRecord,
  createNoteRecord,
  createSessionRecord,
  importBackupFile,
  parseBackupFile,
} from '@withal/test/factories/backupFile';
import { PHOTO_BASE64 } from '@withal/test/factories/photo';
import { DEFAULT_TEST_TIME } from '@withal/test/fakes/clock';
import { createTestContext } from '@withal/test/support/context';
import { describe, expect, it, vi } from 'vitest';
import { importBackup, previewImport } from '..';
import { findMember, getAvatarDirectory, listMembers } from '../../members';
import { findNote } from '../../notes';
import { findProfile } from '../../profile';

const OLDER = '2026-12-01T00:00:00Z';
const EQUAL = '2027-01-01T00:00:00Z';
const NEWER = '2027-01-05T00:00:00Z';

const group = createGroupRecord();
const member = createMemberRecord({
  groupIds: [group.id],
  avatarData: PHOTO_BASE64,
});
const note = createNoteRecord({ memberIds: [member.id] });
const session = createSessionRecord({ memberId: member.id });
const localFile = createBackupFile({
  groups: [group],
  members: [member],
  sessions: [session],
  notes: [note],
});
const newerProfile = { id: 'other', name: 'Lighthouse', createdAt: NEWER };

describe.each(['replace', 'merge'] as const)('%s', (mode) => {
  it('completes setup on first run', async () => {
    const context = await createTestContext();

    await importBackupFile(context, localFile, mode);

    expect(await findProfile(context.database)).toMatchObject({
      name: 'Harbor',
      setupComplete: true,
    });
  });

  it('keeps the device settings', async () => {
    const context = await createContextFromFile(localFile);
    await context.database
      .updateTable('profile')
      .set({ appLock: 1, cloudBackupId: member.id })
      .execute();

    await importBackupFile(
      context,
      createBackupFile({ profile: { ...newerProfile, appLock: false } }),
      mode,
    );

    expect(await findProfile(context.database)).toMatchObject({
      name: 'Lighthouse',
      appLock: true,
      cloudBackupId: member.id,
    });
  });

  it('deletes the file of a replaced avatar', async () => {
    const context = await createContextFromFile(localFile);
    const members = [{ ...member, updatedAt: NEWER }];

    await importBackupFile(context, createBackupFile({ members }), mode);

    expect(listFilePaths(getAvatarDirectory(context.fileStore))).toHaveLength(
      1,
    );
  });

  it('reports progress across the safety copy and the import', async () => {
    const context = await createContextFromFile(
      createBackupFile({ groups: [group] }),
    );
    const backup = await parseBackupFile(
      createBackupFile({ members: [member], notes: [note] }),
    );
    const onProgress = vi.fn();

    await importBackup(context, backup, { mode, onProgress });

    expect(onProgress.mock.calls).toEqual([[0.5], [0.75], [1]]);
  });
});

describe('Replace', () => {
  it('removes the records that the file lacks', async () => {
    const context = await createContextFromFile(localFile);

    await importBackupFile(context, createBackupFile(), 'replace');

    expect(await dumpTables(context)).toMatchObject({
      members: [],
      groups: [],
      sessions: [],
      notes: [],
    });
  });

  it('takes a profile that is older than the local one', async () => {
    const context = await createContextFromFile(
      createBackupFile({ profile: newerProfile }),
    );

    await importBackupFile(context, localFile, 'replace');

    expect((await findProfile(context.database)).name).toBe('Harbor');
  });
});

describe('Merge', () => {
  const mergeIntoLocal = async (fields) => {
    const context = await createContextFromFile(localFile);
    await importBackupFile(context, createBackupFile(fields), 'merge');
    return context;
  };

  it.each([
    [OLDER, 'Wren'],
    [EQUAL, 'Wren'],
    [NEWER, 'Renamed'],
  ])(
    'with a record updated at %s keeps %s',
    async (updatedAt, expectedName) => {
      const { database } = await mergeIntoLocal({
        members: [{ ...member, name: 'Renamed', updatedAt }],
      });

      expect(await listMembers(database)).toMatchObject([
        { name: expectedName },
      ]);
    },
  );

  it('keeps the local profile on a tie', async () => {
    const { database } = await mergeIntoLocal({
      profile: { ...newerProfile, updatedAt: EQUAL },
    });

    expect((await findProfile(database)).name).toBe('Harbor');
  });

  it('keeps the sessions and tags of an updated member', async () => {
    const context = await mergeIntoLocal({
      members: [{ ...member, updatedAt: NEWER }],
    });

    expect(await dumpTables(context)).toMatchObject({
      sessions: [{ id: session.id }],
      noteMembers: [{ noteId: note.id }],
    });
  });

  it('takes the group links of a newer member', async () => {
    const otherGroup = createGroupRecord();

    const { database } = await mergeIntoLocal({
      groups: [otherGroup],
      members: [{ ...member, groupIds: [otherGroup.id], updatedAt: NEWER }],
    });

    expect((await findMember(database, member.id)).groupIds).toEqual([
      otherGroup.id,
    ]);
  });

  it('takes the tags of a newer note', async () => {
    const otherMember = createMemberRecord();

    const { database } = await mergeIntoLocal({
      members: [otherMember],
      notes: [
        { ...note, at: OLDER, memberIds: [otherMember.id], updatedAt: NEWER },
      ],
    });

    expect((await findNote(database, note.id)).memberIds).toEqual([
      otherMember.id,
    ]);
  });
});

it('makes imported notes searchable', async () => {
  const notes = [createNoteRecord({ title: 'Café', body: 'Émile' })];

  const context = await createContextFromFile(createBackupFile({ notes }));

  expect((await dumpTables(context)).notes).toMatchObject([
    { searchText: 'cafe\nemile' },
  ]);
});

it.each([
  ['the import', OLDER, DEFAULT_TEST_TIME + 30 * DAY_MS],
  [
    'a later deletion',
    '2027-03-01T00:00:00Z',
    Date.parse('2027-03-31T00:00:00Z'),
  ],
])('counts the retention period from %s', async (_, deletedAt, purgeAt) => {
  const context = await createContextFromFile(
    createBackupFile({
      groups: [{ ...group, archivedAt: deletedAt }],
      members: [{ ...member, archivedAt: deletedAt }],
      sessions: [{ ...session, deletedAt }],
      notes: [{ ...note, deletedAt }],
    }),
  );

  expect(await dumpTables(context)).toMatchObject({
    groups: [{ purgeAt }],
    members: [{ purgeAt }],
    sessions: [{ purgeAt }],
    notes: [{ purgeAt }],
  });
});

describe('previewImport', () => {
  const file = {
    ...localFile,
    groups: [],
    notes: [
      { ...note, updatedAt: NEWER },
      createNoteRecord(),
      createNoteRecord(),
    ],
  };

  it('describes the file and what Merge would change', async () => {
    const context = await createContextFromFile(localFile);

    expect(await previewImport(context, await parseBackupFile(file))).toEqual({
      systemName: 'Harbor',
      exportedAt: Date.parse('2027-01-08T00:00:00Z'),
      size: JSON.stringify(file).length,
      counts: {
        members: 1,
        groups: 0,
        relationships: 0,
        sessions: 1,
        notes: 3,
      },
      droppedLinkCount: 1,
      hasLocalData: true,
      orphanedDraftCount: 0,
      merge: { addedCount: 2, updatedCount: 1, coalescedSessionCount: 0 },
    });
  });

  it('changes no data', async () => {
    const context = await createContextFromFile(localFile);
    const expectedTables = await dumpTables(context);

    await previewImport(context, await parseBackupFile(file));

    expect(await dumpTables(context)).toEqual(expectedTables);
  });
});
