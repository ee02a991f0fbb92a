import { sortByName, type Group } from '@withal/common';
import type { Database, Tables } from '../database';

const toGroup = (row: Tables['groups']): Group => ({
  ...row,
  isDemo: row.isDemo === 1,
});

/** Lists the groups that are not archived, by name. */
export const listGroups = async (database: Database): Promise<Group[]> => {
  const rows = await database
    .selectFrom('groups')
    .selectAll()
    .where('archivedAt', 'is', null)
    .execute();
  return sortByName(rows.map(toGroup));
};
