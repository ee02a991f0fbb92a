import { readFileSync } from 'node:fs';
import { createContextFromFile } from '@withal/test/factories/backupDevice';
import { setTimeZone } from '@withal/test/support/timeZone';
import { expect, it } from 'vitest';
import { getInsights, INSIGHTS_DAY_COUNTS } from '.';
import { listMembers } from '../members';

const FIXTURE_DIRECTORY = new URL(
  '../../../../test/fixtures/backup/',
  import.meta.url,
);

const readFixture = (fileName: string) =>
  JSON.parse(readFileSync(new URL(fileName, FIXTURE_DIRECTORY), 'utf8'));

const toFixtureFormat = (insights, members) => {
  const getName = (memberId) => members.find(({ id }) => id === memberId).name;
  return {
    rangeStart: new Date(insights.range.startAt).toISOString(),
    frontMs: Object.fromEntries(
      insights.frontTimes.map((item) => [
        getName(item.memberId),
        item.durationMs,
      ]),
    ),
    coFrontMs: Object.fromEntries(
      insights.coFrontPairs.map((pair) => [
        pair.memberIds.map(getName).sort().join(' + '),
        pair.durationMs,
      ]),
    ),
    switchesPerDay: insights.switchesByDay.map((day) => day.switchCount),
    briefSessionCount: insights.briefSessionCount,
    notesPerMember: Object.fromEntries(
      insights.memberNoteCounts.map((item) => [
        getName(item.memberId),
        item.noteCount,
      ]),
    ),
  };
};

it.each(INSIGHTS_DAY_COUNTS)(
  'equals the reference figures for %i days',
  async (dayCount) => {
    const { now, timeZone, ranges } = readFixture('expected_insights.json');
    setTimeZone(timeZone);
    const { database } = await createContextFromFile(
      readFixture('backup.json'),
    );

    const insights = await getInsights(database, dayCount, Date.parse(now));

    expect(toFixtureFormat(insights, await listMembers(database))).toEqual(
      ranges[dayCount],
    );
  },
);
