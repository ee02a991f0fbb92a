import { randomUUID } from 'node:crypto';
import { writeFileSync } from 'node:fs';
import { AVATAR_BYTES } from '@withal/test/factories/backupDevice';
import {
  createBackupFile,
  createGroupRecord,
  createMemberRecord,
  createNoteRecord,
  createRelationshipRecord,
  createSessionRecord,
  encodeBackupFile,
  parseBackupFile,
} from '@withal/test/factories/backupFile';
import { PHOTO_BASE64 } from '@withal/test/factories/photo';
import { createFileStore } from '@withal/test/fakes/fileStore';
import { createTemporaryDirectory } from '@withal/test/support/temporaryDirectory';
import { describe, expect, it } from 'vitest';
import { readBackupBytes, readBackupFiles } from '..';

const readFile = (file) => readBackupBytes(encodeBackupFile(file));

/** Reads the files as one selection, named 1.json, 2.json and so on. */
const readSelection = async (files) => {
  const directory = createTemporaryDirectory();
  const fileStore = createFileStore(directory);
  for (const [index, file] of files.entries()) {
    writeFileSync(`${directory}/${index + 1}.json`, encodeBackupFile(file));
  }
  return readBackupFiles(fileStore, await fileStore.listDirectory(directory));
};

describe('file problems', () => {
  it.each([
    ['an empty file', '', { code: 'notJson' }],
    ['text that is not JSON', 'name,color', { code: 'notJson' }],
    [
      'a truncated file',
      JSON.stringify(createBackupFile()).slice(0, -9),
      { code: 'damagedJson' },
    ],
    ['JSON null', 'null', { code: 'notBackup', field: 'format' }],
    [
      'a missing format',
      createBackupFile({ format: undefined }),
      { code: 'notBackup', field: 'format' },
    ],
    [
      'a newer version',
      { format: 'parts-backup', version: 2 },
      { code: 'newerVersion', field: 'version' },
    ],
    [
      'a missing array',
      createBackupFile({ notes: undefined }),
      { code: 'required', field: 'notes' },
    ],
    [
      'a missing exportedAt',
      createBackupFile({ exportedAt: undefined }),
      { code: 'required', field: 'exportedAt' },
    ],
    [
      'a blank system name',
      createBackupFile({
        profile: { ...createBackupFile().profile, name: ' ' },
      }),
      { code: 'required', recordType: 'profile', field: 'name' },
    ],
    [
      'a volume index above its count',
      createBackupFile({ volume: { index: 3, count: 2 } }),
      { code: 'invalidValue', field: 'volume' },
    ],
  ])('reports %s', async (_, file, expectedProblem) => {
    expect((await readFile(file)).problems).toEqual([expectedProblem]);
  });

  it('reports a binary file', async () => {
    expect((await readBackupBytes(AVATAR_BYTES)).problems).toEqual([
      { code: 'notUtf8' },
    ]);
  });

  it('rejects a file over 50 MB without reading it', async () => {
    const fileStore = createFileStore(createTemporaryDirectory());
    const missingFile = {
      name: 'large.json',
      path: `${fileStore.cacheDirectory}/missing`,
      size: 50_000_001,
    };

    const { problems } = await readBackupFiles(fileStore, [missingFile]);

    expect(problems).toEqual([
      { code: 'fileTooLarge', fileName: 'large.json', limit: 50_000_000 },
    ]);
  });
});

describe('record problems', () => {
  const members = [createMemberRecord(), createMemberRecord({ name: 'Juno' })];
  const validFile = createBackupFile({
    members,
    groups: [createGroupRecord()],
    relationships: [
      createRelationshipRecord({
        sourceMemberId: members[0].id,
        targetMemberId: members[1].id,
      }),
    ],
    sessions: [createSessionRecord({ memberId: members[0].id })],
    notes: [createNoteRecord()],
  });

  const readWithField = (recordType, field, value) => {
    const file = structuredClone(validFile);
    file[recordType][0][field] = value;
    return readFile(file);
  };

  it.each([
    ['required', 'members', 'name', undefined],
    ['required', 'notes', 'body', ' \n'],
    ['required', 'sessions', 'startAt', null],
    ['required', 'groups', 'id', undefined],
    ['invalidId', 'notes', 'id', '17'],
    ['invalidColor', 'groups', 'color', 'teal'],
    ['invalidValue', 'notes', 'mood', 6],
    ['invalidValue', 'relationships', 'type', 'rival'],
    ['invalidTime', 'notes', 'at', '2027-02-30T10:00:00Z'],
    ['invalidTime', 'notes', 'at', 1_799_420_400_000],
    ['invalidTime', 'notes', 'at', '9999-12-31T23:59:59-05:00'],
    ['missingTimeZone', 'sessions', 'startAt', '2027-01-01T10:00:00'],
    ['endNotAfterStart', 'sessions', 'endAt', '2027-01-01T00:00:00Z'],
    ['missingMember', 'sessions', 'memberId', randomUUID()],
    ['missingMember', 'relationships', 'targetMemberId', randomUUID()],
    ['sameMember', 'relationships', 'targetMemberId', members[0].id],
    ['avatarNotJpeg', 'members', 'avatarData', 'iVBORw0KGgo='],
    ['avatarNotJpeg', 'members', 'avatarData', `${PHOTO_BASE64}!`],
  ])('reports %s for %s.%s (%#)', async (code, recordType, field, value) => {
    const { problems } = await readWithField(recordType, field, value);

    expect(problems).toMatchObject([{ code, recordType, index: 0, field }]);
  });

  it.each([
    ['members', 'name', 60],
    ['members', 'pronouns', 40],
    ['relationships', 'label', 60],
    ['notes', 'title', 120],
    ['notes', 'body', 10_000],
  ])('gives the length limit of %s.%s', async (recordType, field, limit) => {
    const { problems } = await readWithField(
      recordType,
      field,
      '🦊'.repeat(limit + 1),
    );

    expect(problems).toMatchObject([{ code: 'tooLong', field, limit }]);
  });

  it('accepts an avatar at the size limit', async () => {
    const { status } = await readWithField(
      'members',
      'avatarData',
      '/9j/'.repeat(5_000_000),
    );

    expect(status).toBe('valid');
  });

  it('reports an avatar above the size limit', async () => {
    const { problems } = await readWithField(
      'members',
      'avatarData',
      '/9j/'.repeat(5_000_001),
    );

    expect(problems).toMatchObject([
      { code: 'avatarTooLarge', limit: 15_000_000 },
    ]);
  });

  it('locates a duplicate id by file, index and name', async () => {
    const duplicate = { ...members[1], id: members[0].id.toUpperCase() };

    const { problems } = await readSelection([
      createBackupFile({ members: [members[0], duplicate] }),
    ]);

    expect(problems).toEqual([
      {
        code: 'duplicateId',
        fileName: '1.json',
        recordType: 'members',
        index: 1,
        recordName: 'Juno',
        field: 'id',
      },
    ]);
  });

  it('lists the first 20 problems and counts the rest', async () => {
    const notes = Array.from({ length: 1_200 }, () =>
      createNoteRecord({ mood: 0 }),
    );

    const { problems, omittedCount } = await readFile(
      createBackupFile({ notes }),
    );

    expect(problems.map(({ index }) => index)).toEqual([...Array(20).keys()]);
    expect(omittedCount).toBe(1_180);
  });
});

it('drops and counts the links to missing records', async () => {
  const group = createGroupRecord();
  const member = createMemberRecord({ groupIds: [randomUUID(), group.id] });
  const note = createNoteRecord({ memberIds: [member.id, randomUUID()] });

  const backup = await parseBackupFile(
    createBackupFile({ groups: [group], members: [member], notes: [note] }),
  );

  expect(backup).toMatchObject({
    members: [{ groupIds: [group.id] }],
    notes: [{ memberIds: [member.id] }],
    droppedLinkCount: 2,
  });
});

it('reports the progress of parsing, then of validation', async () => {
  const fractions = [];
  const file = createBackupFile({
    members: [createMemberRecord()],
    notes: [createNoteRecord()],
  });

  await readBackupBytes(encodeBackupFile(file), {
    onProgress: (fraction) => fractions.push(fraction),
  });

  expect(fractions).toEqual([0.5, 0.75, 1]);
});

describe('volumes', () => {
  const createVolume = (index, fields = {}) =>
    createBackupFile({ volume: { index, count: 2 }, ...fields });

  it.each([
    [
      'a missing volume',
      [createVolume(1)],
      { code: 'missingVolume', volume: { index: 2, count: 2 } },
    ],
    [
      'a repeated volume',
      [createVolume(1), createVolume(2), createVolume(2)],
      {
        code: 'duplicateVolume',
        fileName: '3.json',
        volume: { index: 2, count: 2 },
      },
    ],
    [
      'volumes of different exports',
      [
        createVolume(1),
        createVolume(2, { exportedAt: '2027-01-07T00:00:00Z' }),
      ],
      { code: 'mixedBackups', fileName: '2.json' },
    ],
    [
      'a damaged volume',
      [createVolume(1), '{'],
      { code: 'damagedJson', fileName: '2.json' },
    ],
  ])('reports %s', async (_, files, expectedProblem) => {
    expect((await readSelection(files)).problems).toEqual([expectedProblem]);
  });

  it('reports an id that occurs in two volumes', async () => {
    const notes = [createNoteRecord()];

    const { problems } = await readSelection([
      createVolume(1, { notes }),
      createVolume(2, { notes }),
    ]);

    expect(problems).toMatchObject([
      { code: 'duplicateId', fileName: '2.json' },
    ]);
  });
});
