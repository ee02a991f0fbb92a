import type { Member, MemberOverview } from '@withal/common';
import { parseIdList, sql, type Database, type Tables } from '../database';

type MemberRow = Tables['members'] & { groupIds: string | null };

const toMember = (row: MemberRow): Member => ({
  ...row,
  groupIds: parseIdList(row.groupIds),
  isDormant: row.isDormant === 1,
  isDemo: row.isDemo === 1,
});

const selectMembers = (database: Database) =>
  database
    .selectFrom('members')
    .selectAll()
    .select(
      sql<string | null>`(
        SELECT group_concat(groupId) FROM memberGroups WHERE memberId = members.id
      )`.as('groupIds'),
    );

/** Lists every member, archived ones included, in no particular order. */
export const listMembers = async (database: Database): Promise<Member[]> =>
  (await selectMembers(database).execute()).map(toMember);

/** A cheaper listMembers. Most screens run it after every write. */
export const listMemberOverviews = async (
  database: Database,
): Promise<MemberOverview[]> => {
  const rows = await database
    .selectFrom('members')
    .select(['id', 'name', 'pronouns', 'role', 'color', 'emoji'])
    .select(['avatarPath', 'isDormant', 'isDemo', 'archivedAt'])
    .execute();
  return rows.map((row) => ({
    id: row.id,
    name: row.name,
    pronouns: row.pronouns,
    role: row.role,
    color: row.color,
    emoji: row.emoji,
    avatarPath: row.avatarPath,
    archivedAt: row.archivedAt,
    isDormant: row.isDormant === 1,
    isDemo: row.isDemo === 1,
  }));
};

export const listArchivedMembers = async (
  database: Database,
): Promise<Member[]> => {
  const rows = await selectMembers(database)
    .where('archivedAt', 'is not', null)
    .execute();
  return rows.map(toMember);
};

export const findMember = async (
  database: Database,
  memberId: string,
): Promise<Member | null> => {
  const row = await selectMembers(database)
    .where('id', '=', memberId)
    .executeTakeFirst();
  return row ? toMember(row) : null;
};
