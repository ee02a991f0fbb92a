import { getNextUpdatedAt, getPurgeAt } from './columns';
import type { Database } from './tables';

type ArchivableTableName = 'members' | 'groups';

/** Has no effect on an archived row, so its purgeAt does not move. */
export const archiveRow = async (
  database: Database,
  tableName: ArchivableTableName,
  id: string,
  now: number,
): Promise<void> => {
  await database
    .updateTable(tableName)
    .set({
      archivedAt: now,
      purgeAt: getPurgeAt(now),
      updatedAt: getNextUpdatedAt(now),
    })
    .where('id', '=', id)
    .where('archivedAt', 'is', null)
    .execute();
};

export const restoreArchivedRow = async (
  database: Database,
  tableName: ArchivableTableName,
  id: string,
  now: number,
): Promise<void> => {
  await database
    .updateTable(tableName)
    .set({ archivedAt: null, purgeAt: null, updatedAt: getNextUpdatedAt(now) })
    .where('id', '=', id)
    .where('archivedAt', 'is not', null)
    .execute();
};

export const deleteArchivedRow = async (
  database: Database,
  tableName: ArchivableTableName,
  id: string,
): Promise<void> => {
  await database
    .deleteFrom(tableName)
    .where('id', '=', id)
    .where('archivedAt', 'is not', null)
    .execute();
};
