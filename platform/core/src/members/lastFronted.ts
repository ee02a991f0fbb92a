import { sortByName, type MemberOverview } from '@withal/common';
import { sql, type Database, type SqlBoolean } from '../database';

export type LastFronted = {
  isFronting: boolean;
  /** Null when the member has no completed session. */
  lastEndAt: number | null;
};

type LastFrontedRow = {
  id: string;
  isFronting: SqlBoolean;
  lastEndAt: number | null;
};

export const getLastFrontedByMemberId = async (
  database: Database,
): Promise<Map<string, LastFronted>> => {
  // Each subquery is one index seek. GROUP BY would read every session.
  const { rows } = await sql<LastFrontedRow>`
    SELECT id,
      EXISTS (
        SELECT 1 FROM sessions INDEXED BY sessionsOpen
        WHERE memberId = members.id AND endAt IS NULL
      ) AS isFronting,
      (
        SELECT max(endAt) FROM sessions INDEXED BY sessionsByMemberEnd
        WHERE memberId = members.id AND deletedAt IS NULL
      ) AS lastEndAt
    FROM members
  `.execute(database);
  return new Map(
    rows.map(({ id, isFronting, lastEndAt }) => [
      id,
      { isFronting: isFronting === 1, lastEndAt },
    ]),
  );
};

/** Sorts current fronters first and members without sessions last; ties by name. */
export const sortByLastFronted = (
  members: readonly MemberOverview[],
  lastFrontedByMemberId: Map<string, LastFronted>,
): MemberOverview[] => {
  const getSortTime = (member: MemberOverview): number => {
    const lastFronted = lastFrontedByMemberId.get(member.id);
    if (lastFronted?.isFronting) return Number.MAX_SAFE_INTEGER;
    return lastFronted?.lastEndAt ?? Number.MIN_SAFE_INTEGER;
  };
  return sortByName(members).sort(
    (left, right) => getSortTime(right) - getSortTime(left),
  );
};
