import type { Session, TimeRange } from '@withal/common';
import { sql, type Database, type Tables } from '../database';

export type SessionInterval = Pick<Session, 'memberId' | 'startAt' | 'endAt'>;

export const toSession = (row: Tables['sessions']): Session => ({
  ...row,
  isDemo: row.isDemo === 1,
});

/** Lists the current fronters' sessions, oldest first. */
export const listOpenSessions = async (
  database: Database,
): Promise<Session[]> => {
  // Without INDEXED BY the planner scans the table to satisfy ORDER BY.
  const { rows } = await sql<Tables['sessions']>`
    SELECT * FROM sessions INDEXED BY sessionsOpen
    WHERE endAt IS NULL ORDER BY startAt, rowid
  `.execute(database);
  return rows.map(toSession);
};

/** Lists the sessions that overlap the range, unclipped, by start time. */
export const listSessionsInRange = async (
  database: Database,
  range: TimeRange,
): Promise<SessionInterval[]> => {
  // `OR endAt IS NULL` in one SELECT would prevent the index range scan.
  const { rows } = await sql<SessionInterval>`
    SELECT memberId, startAt, endAt FROM sessions INDEXED BY sessionsByEnd
    WHERE deletedAt IS NULL
      AND endAt > ${range.startAt} AND startAt < ${range.endAt}
    UNION ALL
    SELECT memberId, startAt, endAt FROM sessions INDEXED BY sessionsOpen
    WHERE endAt IS NULL AND startAt < ${range.endAt}
    ORDER BY startAt
  `.execute(database);
  return rows;
};
