import { HOUR_MS } from '@withal/common';
import {
  createContextFromFile,
  dumpTables,
  exportBackupFile,
} from '@withal/test/factories/backupDevice';
import {
  createBackupFile,
  createMemberRecord,
  createSessionRecord,
  importBackupFile,
} from '@withal/test/factories/backupFile';
import { expect, it } from 'vitest';
import { toggleFronting } from '../../sessions';

// '7-8 9-' is a session from 07:00 to 08:00 and one that is open since 09:00.

const MIDNIGHT = Date.parse('2027-01-02T00:00:00Z');
const member = createMemberRecord();

const toIsoTime = (hour) =>
  hour && new Date(MIDNIGHT + hour * HOUR_MS).toISOString();
const toHour = (timestamp) => timestamp && (timestamp - MIDNIGHT) / HOUR_MS;

/** The file is exported at 12:00. */
const createFile = (intervals, memberFields = {}) =>
  createBackupFile({
    exportedAt: toIsoTime(12),
    members: [{ ...member, ...memberFields }],
    sessions: [...intervals.matchAll(/(\d+)-(\d+)?/g)].map(
      ([, startHour, endHour]) =>
        createSessionRecord({
          memberId: member.id,
          startAt: toIsoTime(startHour),
          endAt: toIsoTime(endHour),
        }),
    ),
  });

const formatIntervals = async ({ database }) => {
  const sessions = await database
    .selectFrom('sessions')
    .selectAll()
    .where('deletedAt', 'is', null)
    .orderBy('startAt')
    .execute();
  return sessions
    .map(({ startAt, endAt }) => `${toHour(startAt)}-${toHour(endAt) ?? ''}`)
    .join(' ');
};

it.each([
  [
    'ends an imported open session at the next start',
    '10-11',
    '9-',
    '9-10 10-11',
  ],
  [
    'ends an imported open session at an earlier exportedAt',
    '14-15 16-',
    '9-',
    '9-12 14-15 16-',
  ],
  ['ends a local open session at the next start', '9-', '14-15', '9-14 14-15'],
  ['keeps the later of two open sessions open', '9-', '11-', '9-11 11-'],
  [
    'keeps an imported session open after earlier history',
    '7-8',
    '9-',
    '7-8 9-',
  ],
  ['keeps an end that was recorded after the export', '8-14', '9-', '8-14'],
  ['keeps the end of a session with the same start', '9-10', '9-', '9-10'],
  ['coalesces open sessions with the same start', '9-', '9-', '9-'],
  ['coalesces a chain of overlaps', '7-9 10-12', '8-11', '7-12'],
  ['does not coalesce adjacent sessions', '8-9', '9-10', '8-9 9-10'],
])('%s', async (_, localIntervals, fileIntervals, expectedIntervals) => {
  const context = await createContextFromFile(createFile(localIntervals));

  await importBackupFile(context, createFile(fileIntervals), 'merge');

  expect(await formatIntervals(context)).toBe(expectedIntervals);
});

it.each([
  ['archived', { archivedAt: toIsoTime(10) }],
  ['dormant', { isDormant: true }],
])('ends the open session of a member who became %s', async (_, fields) => {
  const context = await createContextFromFile(createFile('9-'));

  await importBackupFile(
    context,
    createFile('', { ...fields, updatedAt: toIsoTime(10) }),
    'merge',
  );

  expect(await formatIntervals(context)).toBe('9-10');
});

it('applies the same rules to the sessions of one file', async () => {
  const context = await createContextFromFile(createFile('5-7 6-8 9- 11-'));

  expect(await formatIntervals(context)).toBe('5-8 9-11 11-');
});

it('moves a coalesced session to Recently Deleted', async () => {
  const localFile = createFile('9-11');
  const context = await createContextFromFile(localFile);

  await importBackupFile(context, createFile('8-10'), 'merge');

  expect((await dumpTables(context)).sessions).toContainEqual(
    expect.objectContaining({
      id: localFile.sessions[0].id,
      deletedAt: context.clock.getTime(),
    }),
  );
});

it('counts the coalesced sessions', async () => {
  const context = await createContextFromFile(createFile('7-9 10-12'));

  const result = await importBackupFile(context, createFile('8-11'), 'merge');

  expect(result.coalescedSessionCount).toBe(2);
});

it('replaces an inferred end by the one that a later file records', async () => {
  const context = await createContextFromFile(createFile('14-15'));
  const file = createFile('9-');
  await importBackupFile(context, file, 'merge');
  const sessions = [{ ...file.sessions[0], endAt: toIsoTime(13) }];

  await importBackupFile(context, { ...file, sessions }, 'merge');

  expect(await formatIntervals(context)).toBe('9-13 14-15');
});

it('does not reopen a session that ended after the export', async () => {
  const context = await createContextFromFile(createFile('9-'));
  context.clock.setTime(toIsoTime(10));
  const file = await exportBackupFile(context);
  for (const hour of [11, 12]) {
    context.clock.setTime(toIsoTime(hour));
    await toggleFronting(context, member.id);
  }

  await importBackupFile(context, file, 'merge');
  await importBackupFile(context, file, 'merge');

  expect(await formatIntervals(context)).toBe('9-11 12-');
});
