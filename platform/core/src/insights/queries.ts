import type { TimeRange } from '@withal/common';
import type { Database } from '../database';
import { clipSessions, listSessionsInRange } from '../sessions';
import { listDayStarts } from './days';
import { calculateCoFrontPairs, calculateFrontTimes } from './frontTime';
import { calculateMoodByDay, type NoteMood } from './mood';
import {
  countSwitches,
  countSwitchesByDay,
  countSwitchesByHour,
} from './switches';
import type { Insights, MemberNoteCount } from './types';

export const INSIGHTS_DAY_COUNTS = [7, 30, 90] as const;

export type InsightsDayCount = (typeof INSIGHTS_DAY_COUNTS)[number];

const hasCompletedSession = async (database: Database): Promise<boolean> => {
  const session = await database
    .selectFrom('sessions')
    .select('id')
    .where('endAt', 'is not', null)
    .where('deletedAt', 'is', null)
    .limit(1)
    .executeTakeFirst();
  return session !== undefined;
};

const selectNotesInRange = (database: Database, range: TimeRange) =>
  database
    .selectFrom('notes')
    .where('at', '>=', range.startAt)
    .where('at', '<', range.endAt)
    .where('deletedAt', 'is', null);

const listNoteMoods = (
  database: Database,
  range: TimeRange,
): Promise<NoteMood[]> =>
  selectNotesInRange(database, range).select(['at', 'mood']).execute();

const listMemberNoteCounts = (
  database: Database,
  range: TimeRange,
): Promise<MemberNoteCount[]> =>
  selectNotesInRange(database, range)
    .innerJoin('noteMembers', 'noteMembers.noteId', 'notes.id')
    .select(({ fn }) => ['memberId', fn.countAll<number>().as('noteCount')])
    .groupBy('memberId')
    .orderBy('noteCount', 'desc')
    .orderBy('memberId')
    .execute();

/** The range starts at local midnight dayCount - 1 days ago and ends at `now`. */
export const getInsights = async (
  database: Database,
  dayCount: InsightsDayCount,
  now: number,
): Promise<Insights> => {
  const dayStarts = listDayStarts(now, dayCount);
  const range = { startAt: Math.min(...dayStarts), endAt: now };
  // endAt is exclusive, but a switch or a note at exactly `now` counts.
  const queryRange = { ...range, endAt: now + 1 };

  const sessions = await listSessionsInRange(database, queryRange);
  const notes = await listNoteMoods(database, queryRange);
  const segments = clipSessions(sessions, range, now);
  const startedSessions = sessions.filter(
    ({ startAt }) => startAt >= range.startAt,
  );

  return {
    range,
    hasCompletedSession: await hasCompletedSession(database),
    ...countSwitches(startedSessions),
    averageSwitchesPerDay: startedSessions.length / dayCount,
    switchesByDay: countSwitchesByDay(startedSessions, dayStarts),
    switchCountsByHour: countSwitchesByHour(startedSessions),
    frontTimes: calculateFrontTimes(segments),
    coFrontPairs: calculateCoFrontPairs(segments),
    noteCount: notes.length,
    memberNoteCounts: await listMemberNoteCounts(database, queryRange),
    moodByDay: calculateMoodByDay(notes, dayStarts),
  };
};
