import { readFileSync } from 'node:fs';
import { createContextFromFile } from '@withal/test/factories/backupDevice';
import { parseBackupFile } from '@withal/test/factories/backupFile';
import { expect, it } from 'vitest';
import { exportBackup } from '..';
import { findProfile } from '../../profile';

const fixtureText = readFileSync('test/fixtures/backup/backup.json', 'utf8');

const OPTIONAL_FIELDS = [
  'archivedAt',
  'avatarData',
  'deletedAt',
  'description',
  'emoji',
  'endAt',
  'groupIds',
  'isDemo',
  'isDormant',
  'memberIds',
  'mood',
  'pronouns',
  'relationships',
  'role',
  'title',
  'updatedAt',
  'volume',
];

const mapEntries = (transformEntries) =>
  JSON.parse(fixtureText, (_, value) =>
    value?.constructor === Object
      ? Object.fromEntries(transformEntries(Object.entries(value)))
      : value,
  );

const omitDefaults = (entries) =>
  entries.filter(
    ([, value]) => value !== null && value !== false && value.length !== 0,
  );

const toOffsetTime = (isoTime: string) =>
  new Date(Date.parse(isoTime) + 5.5 * 3_600_000)
    .toISOString()
    .replace('Z', '+05:30');

it('imports every record of the fixture', async () => {
  const context = await createContextFromFile(fixtureText);

  const { counts } = await exportBackup(context, { includeDemo: true });

  expect(counts).toEqual({
    members: 6,
    groups: 1,
    relationships: 0,
    sessions: 256,
    notes: 45,
  });
});

it("ignores the fixture's device settings", async () => {
  const context = await createContextFromFile(fixtureText);

  expect(await findProfile(context.database)).toMatchObject({
    appLock: false,
    lockGraceSec: 0,
    cloudBackupId: null,
  });
});

it.each([
  ['a BOM', `\ufeff${fixtureText}`],
  ['CRLF', fixtureText.replaceAll('\n', '\r\n')],
  ['minified JSON', JSON.stringify(JSON.parse(fixtureText))],
  ['reversed keys', mapEntries((entries) => entries.toReversed())],
  ['unknown keys', mapEntries((entries) => [...entries, ['extra', [1]]])],
  [
    'an avatarPath',
    mapEntries((entries) => [...entries, ['avatarPath', '../withal.sqlite']]),
  ],
  ['absent optional values', mapEntries(omitDefaults)],
  [
    'null for absent values',
    mapEntries((entries) => [
      ...OPTIONAL_FIELDS.map((field) => [field, null]),
      ...omitDefaults(entries),
    ]),
  ],
  [
    'upper-case UUIDs',
    fixtureText.replace(/"[0-9a-f-]{36}"/g, (id) => id.toUpperCase()),
  ],
  [
    'upper-case colours',
    fixtureText.replace(/#[0-9a-f]{6}/g, (color) => color.toUpperCase()),
  ],
  [
    'times with an offset',
    fixtureText.replace(/[\d-]{10}T[\d:.]+Z/g, toOffsetTime),
  ],
  ['times without milliseconds', fixtureText.replaceAll('.000Z', 'Z')],
  ['times with microseconds', fixtureText.replaceAll('.000Z', '.000000Z')],
  ['a space between date and time', fixtureText.replace(/(\d)T(\d)/g, '$1 $2')],
  ['offsets without a colon', fixtureText.replaceAll('.000Z', '+0000')],
  ['NUL in a name', fixtureText.replace('Wren', 'Wr\\u0000en')],
])('reads a file with %s like the unmodified fixture', async (_, file) => {
  const expectedBackup = await parseBackupFile(fixtureText);

  const backup = await parseBackupFile(file);

  expect(backup).toEqual({ ...expectedBackup, size: expect.any(Number) });
});
