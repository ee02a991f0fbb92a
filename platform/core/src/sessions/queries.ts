import type { Session, TimeRange } from '@withal/common';
import { sql, type Database, type Tables } from '../database';

export type SessionInterval = Pick<Session, 'memberId' | 'startAt' | 'endAt'>;

export const toSession = (row: Tables['sessions']): Session => ({
  ...row,
  isDemo: row.isDemo === 1,
});

/** Also finds a deleted session, until it is purged. */
export const findSession = async (
  database: Database,
  sessionId: string,
): Promise<Session | null> => {
  const row = await database
    .selectFrom('sessions')
    .selectAll()
    .where('id', '=', sessionId)
    .executeTakeFirst();
  return row ? toSession(row) : null;
};

export const listDeletedSessions = async (
  database: Database,
): Promise<Session[]> => {
  // purgeAt is set exactly when deletedAt is, and it has an index.
  const rows = await database
    .selectFrom('sessions')
    .selectAll()
    .where('purgeAt', 'is not', null)
    .execute();
  return rows.map(toSession);
};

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
