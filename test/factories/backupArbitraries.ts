import { HOUR_MS } from '@withal/common';
import fc from 'fast-check';
import { createBackupFile } from './backupFile';
import { PHOTO_BASE64 } from './photo';

// Ids and times come from small ranges, so that two files share records and
// sessions overlap or tie.

const createIds = (count: number) =>
  Array.from(
    { length: count },
    (_, index) => `00000000-0000-4000-8000-${String(index).padStart(12, '0')}`,
  );
const MEMBER_IDS = createIds(3);
const RECORD_IDS = createIds(12);

const toIsoTime = (hour: number) =>
  new Date(Date.parse('2027-01-01T00:00:00Z') + hour * HOUR_MS).toISOString();

const hour = fc.nat(24);
const time = hour.map(toIsoTime);
const rareTime = fc.oneof({ arbitrary: fc.constant(null), weight: 4 }, time);
const text = fc
  .string({ unit: 'binary', maxLength: 30 })
  .map((tail) => `a${tail}`);
const color = fc.stringMatching(/^#[0-9a-f]{6}$/);
const memberId = fc.constantFrom(...MEMBER_IDS);

const recordFields = {
  id: fc.constantFrom(...RECORD_IDS),
  isDemo: fc.boolean(),
  createdAt: time,
  updatedAt: time,
};

const createRecordList = (record: fc.Arbitrary<{ id: string }>) =>
  fc.uniqueArray(record, { selector: ({ id }) => id });

const createMember = (id: string) =>
  fc.record({
    ...recordFields,
    id: fc.constant(id),
    name: text,
    pronouns: fc.option(text),
    role: fc.option(text),
    description: fc.option(text),
    color,
    groupIds: fc.subarray(RECORD_IDS),
    isDormant: fc.constantFrom(false, false, false, true),
    archivedAt: rareTime,
    avatarData: fc.constantFrom(null, PHOTO_BASE64),
  });

const group = fc.record({
  ...recordFields,
  name: text,
  color,
  archivedAt: rareTime,
});

const relationship = fc
  .record({
    ...recordFields,
    sourceMemberId: memberId,
    targetMemberId: memberId,
    type: fc.constantFrom('protects', 'custom'),
    label: text,
  })
  .filter((record) => record.sourceMemberId !== record.targetMemberId);

const session = fc
  .record({
    ...recordFields,
    memberId,
    deletedAt: rareTime,
    updatedAt: fc.option(time),
    startHour: hour,
    hourCount: fc.option(fc.integer({ min: 1, max: 8 }), { freq: 3 }),
  })
  .map(({ startHour, hourCount, ...fields }) => ({
    ...fields,
    startAt: toIsoTime(startHour),
    endAt: hourCount && toIsoTime(startHour + hourCount),
  }));

const note = fc.record({
  ...recordFields,
  title: fc.option(text),
  body: text,
  at: time,
  memberIds: fc.subarray(MEMBER_IDS),
  mood: fc.option(fc.integer({ min: 1, max: 5 })),
  deletedAt: rareTime,
});

export const backupFileArbitrary = fc
  .record({
    exportedAt: time,
    profile: fc.record({ ...recordFields, name: text }),
    members: fc.tuple(...MEMBER_IDS.map(createMember)),
    groups: createRecordList(group),
    relationships: createRecordList(relationship),
    sessions: createRecordList(session),
    notes: createRecordList(note),
  })
  .map((fields) => createBackupFile(fields));
