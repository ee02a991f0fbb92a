import { deviceSettingsSchema } from '@withal/common';
import {
  createContextFromFile,
  dumpTables,
  exportBackupFile,
} from '@withal/test/factories/backupDevice';
import {
  createBackupFile,
  createGroupRecord,
  createMemberRecord,
  createNoteRecord,
  createRelationshipRecord,
  createSessionRecord,
  importBackupFile,
} from '@withal/test/factories/backupFile';
import { createMemberFixture } from '@withal/test/factories/members';
import { PHOTO_BASE64 } from '@withal/test/factories/photo';
import { createCoreServices } from '@withal/test/support/context';
import { setTimeZone } from '@withal/test/support/timeZone';
import { format } from 'date-fns';
import { describe, expect, it } from 'vitest';
import { clearAllData, openCoreContext } from '../launch';
import { listOpenSessions, toggleFronting } from '../sessions';

const DEVICE_ONLY_COLUMNS = Object.keys(deviceSettingsSchema.shape);
const DEVICE_ONLY_TABLES = ['noteDrafts'];

const removedAt = '2027-01-03T04:05:06.789Z';
const sharedFields = { isDemo: true, updatedAt: '2027-01-04T00:00:00.001Z' };
const group = createGroupRecord({ ...sharedFields, archivedAt: removedAt });
const members = ['Émile', 'さくら'].map((name) =>
  createMemberRecord({
    ...sharedFields,
    name,
    pronouns: 'they/them',
    role: 'Protector',
    description: 'First line\nSecond "line"',
    emoji: '🦊',
    groupIds: [group.id],
    isDormant: true,
    archivedAt: removedAt,
    avatarData: PHOTO_BASE64,
  }),
);
const completeFile = createBackupFile({
  profile: {
    ...createBackupFile().profile,
    description: 'Six of us',
    updatedAt: sharedFields.updatedAt,
  },
  groups: [group],
  members,
  relationships: [
    createRelationshipRecord({
      ...sharedFields,
      sourceMemberId: members[0].id,
      targetMemberId: members[1].id,
      type: 'custom',
      label: 'Twin',
    }),
  ],
  sessions: [
    createSessionRecord({
      ...sharedFields,
      memberId: members[0].id,
      endAt: '2027-01-02T00:00:00.000Z',
      deletedAt: removedAt,
    }),
  ],
  notes: [
    createNoteRecord({
      ...sharedFields,
      title: 'Café',
      body: '  Indented 🌙\r\n\\n \u2028 \n  ]\n',
      memberIds: [members[0].id],
      mood: 4,
      deletedAt: removedAt,
    }),
  ],
});

describe('a file with every field', () => {
  it('fills every column that is not device-only', async () => {
    const context = await createContextFromFile(completeFile);

    const rowsByTable = await dumpTables(context, DEVICE_ONLY_COLUMNS);

    const emptyColumns = Object.entries(rowsByTable)
      .filter(([table]) => !DEVICE_ONLY_TABLES.includes(table))
      .flatMap(([table, [row = { '*': null }]]) =>
        Object.keys(row)
          .filter((column) => !row[column])
          .map((column) => `${table}.${column}`),
      );
    expect(emptyColumns).toEqual([]);
  });

  it('is exported as it was imported', async () => {
    const context = await createContextFromFile(completeFile);
    context.clock.setTime(completeFile.exportedAt);

    expect(await exportBackupFile(context)).toEqual(completeFile);
  });

  it('survives export, Clear all and import, avatar bytes included', async () => {
    const services = await createCoreServices();
    const context = await openCoreContext(services);
    await importBackupFile(context, completeFile);
    const expectedTables = await dumpTables(context);

    const file = await exportBackupFile(context);
    await clearAllData(context);
    const clearedContext = await openCoreContext(services);
    await importBackupFile(clearedContext, file);

    expect(await dumpTables(clearedContext)).toEqual(expectedTables);
  });
});

describe('a session that started at 09:00 in Berlin', () => {
  const exportBerlinSession = async () => {
    setTimeZone('Europe/Berlin');
    const context = await createContextFromFile(createBackupFile());
    context.clock.setTime('2027-01-15T09:00:00');
    await toggleFronting(context, (await createMemberFixture(context)).id);
    return exportBackupFile(context);
  };

  it('is exported in UTC', async () => {
    const { sessions } = await exportBerlinSession();

    expect(sessions[0].startAt).toBe('2027-01-15T08:00:00.000Z');
  });

  it('starts at 03:00 after an import in New York', async () => {
    const file = await exportBerlinSession();
    setTimeZone('America/New_York');

    const { database } = await createContextFromFile(file);

    const [session] = await listOpenSessions(database);
    expect(format(session.startAt, 'HH:mm')).toBe('03:00');
  });
});
