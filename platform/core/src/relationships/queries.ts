import type { Relationship } from '@withal/common';
import { sql, type Database, type Tables } from '../database';

/** A relationship from the perspective of one of its two members. */
export type MemberRelationship = Relationship & {
  /** 'incoming' for the target member, who sees the inverse of the type. */
  direction: 'outgoing' | 'incoming';
  otherMemberId: string;
};

/** Lists both directions, oldest first, except those with an archived member. */
export const listMemberRelationships = async (
  database: Database,
  memberId: string,
): Promise<MemberRelationship[]> => {
  const activeMemberIds = sql`(SELECT id FROM members WHERE archivedAt IS NULL)`;
  const { rows } = await sql<Tables['relationships']>`
    SELECT * FROM relationships
    WHERE (sourceMemberId = ${memberId} AND targetMemberId IN ${activeMemberIds})
       OR (targetMemberId = ${memberId} AND sourceMemberId IN ${activeMemberIds})
    ORDER BY createdAt, rowid
  `.execute(database);
  return rows.map((row) => {
    const isSource = row.sourceMemberId === memberId;
    return {
      ...row,
      isDemo: row.isDemo === 1,
      direction: isSource ? 'outgoing' : 'incoming',
      otherMemberId: isSource ? row.targetMemberId : row.sourceMemberId,
    };
  });
};
