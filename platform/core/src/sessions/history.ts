import type { Session } from '@withal/common';
import { sql, type Database } from '../database';
import { toSession } from './queries';

export type MemberTotals = { frontTimeMs: number; sessionCount: number };

export type SessionPage = {
  sessions: Session[];
  /** Null on the last page. */
  nextCursor: number | null;
};

type SessionPageOptions = {
  limit: number;
  /** The nextCursor of the previous page. */
  cursor?: number | null;
};

const selectMemberSessions = (database: Database, memberId: string) =>
  database
    .selectFrom('sessions')
    .where('memberId', '=', memberId)
    .where('deletedAt', 'is', null);

/** An open session counts until `now`, or as zero if it starts after `now`. */
export const getMemberTotals = (
  database: Database,
  memberId: string,
  now: number,
): Promise<MemberTotals> =>
  selectMemberSessions(database, memberId)
    .select(({ fn }) => [
      sql<number>`total(max(coalesce(endAt, ${now}) - startAt, 0))`.as(
        'frontTimeMs',
      ),
      fn.countAll<number>().as('sessionCount'),
    ])
    .executeTakeFirstOrThrow();

/** Lists one page of the member's sessions, newest first. */
export const listMemberSessions = async (
  database: Database,
  memberId: string,
  { limit, cursor }: SessionPageOptions,
): Promise<SessionPage> => {
  // A member's sessions never overlap, so startAt alone is a unique cursor.
  const rows = await selectMemberSessions(database, memberId)
    .selectAll()
    .where('startAt', '<', cursor ?? Number.MAX_SAFE_INTEGER)
    .orderBy('startAt', 'desc')
    .limit(limit + 1)
    .execute();
  const sessions = rows.slice(0, limit).map(toSession);
  const lastSession = sessions.at(-1);
  const hasNextPage = lastSession !== undefined && rows.length > limit;
  return { sessions, nextCursor: hasNextPage ? lastSession.startAt : null };
};
