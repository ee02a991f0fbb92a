import { sql, type Transaction } from '../../database';
import type { Backup } from '../backup';

/**
 * A permanent deletion removes links without changing the updatedAt of the
 * linking note or member. When Merge adds the deleted record back, those tie
 * with the file's versions and are not rewritten, so their links are added here.
 */
export const restoreLinks = async (
  transaction: Transaction,
  tiedRecords: Pick<Backup, 'members' | 'notes'>,
  addedIds: Set<string>,
): Promise<void> => {
  for (const { id: memberId, groupIds } of tiedRecords.members) {
    for (const groupId of groupIds.filter((id) => addedIds.has(id))) {
      await sql`
        INSERT OR IGNORE INTO memberGroups (memberId, groupId)
        VALUES (${memberId}, ${groupId})
      `.execute(transaction);
    }
  }
  for (const { id: noteId, memberIds } of tiedRecords.notes) {
    for (const memberId of memberIds.filter((id) => addedIds.has(id))) {
      await sql`
        INSERT OR IGNORE INTO noteMembers (noteId, noteAt, memberId)
        SELECT id, at, ${memberId} FROM notes WHERE id = ${noteId}
      `.execute(transaction);
    }
  }
};
