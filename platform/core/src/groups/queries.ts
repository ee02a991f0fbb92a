import { sortByName, type Group } from '@withal/common';
import { parseIdList, sql, type Database, type Tables } from '../database';

/** memberIds omits archived members, whose links remain in the database. */
export type GroupWithMembers = Group & { memberIds: string[] };

type GroupRow = Tables['groups'] & { memberIds: string | null };

const toGroup = (row: GroupRow): GroupWithMembers => ({
  ...row,
  memberIds: parseIdList(row.memberIds),
  isDemo: row.isDemo === 1,
});

const selectGroups = (database: Database) =>
  database
    .selectFrom('groups')
    .selectAll()
    .select(
      sql<string | null>`(
        SELECT group_concat(memberId)
        FROM memberGroups JOIN members ON members.id = memberId
        WHERE groupId = groups.id AND members.archivedAt IS NULL
      )`.as('memberIds'),
    );

/** Lists the groups that are not archived, by name. */
export const listGroups = async (
  database: Database,
): Promise<GroupWithMembers[]> => {
  const rows = await selectGroups(database)
    .where('archivedAt', 'is', null)
    .execute();
  return sortByName(rows.map(toGroup));
};

export const listArchivedGroups = async (
  database: Database,
): Promise<GroupWithMembers[]> => {
  const rows = await selectGroups(database)
    .where('archivedAt', 'is not', null)
    .execute();
  return rows.map(toGroup);
};

export const findGroup = async (
  database: Database,
  groupId: string,
): Promise<GroupWithMembers | null> => {
  const row = await selectGroups(database)
    .where('id', '=', groupId)
    .executeTakeFirst();
  return row ? toGroup(row) : null;
};
