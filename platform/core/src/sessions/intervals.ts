import type { Session } from '@withal/common';
import type { Database } from '../database';
import { toSession, type SessionInterval } from './queries';

/** Lists the same member's other sessions that overlap `session`, newest first. */
export const listOverlappingSessions = async (
  database: Database,
  session: SessionInterval & { id: string },
): Promise<Session[]> => {
  const rows = await database
    .selectFrom('sessions')
    .selectAll()
    .where('memberId', '=', session.memberId)
    .where('deletedAt', 'is', null)
    .where('startAt', '<', session.endAt ?? Number.MAX_SAFE_INTEGER)
    .where((compare) =>
      compare('endAt', '>', session.startAt).or('endAt', 'is', null),
    )
    .where('id', '<>', session.id)
    .orderBy('startAt', 'desc')
    .execute();
  return rows.map(toSession);
};

export const hasSameInterval = (
  left: SessionInterval,
  right: SessionInterval,
): boolean =>
  left.memberId === right.memberId &&
  left.startAt === right.startAt &&
  left.endAt === right.endAt;
