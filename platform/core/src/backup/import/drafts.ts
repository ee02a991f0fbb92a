import type { Database, Tables, Transaction } from '../../database';
import { findNote } from '../../notes';
import type { Backup } from '../backup';
import { getIds } from '../links';
import { listDraftRows } from '../queries';

/** Counts the drafts of local notes that the backup does not contain. */
export const countOrphanedDrafts = async (
  database: Database,
  backup: Backup,
): Promise<number> => {
  const noteIds = getIds(backup.notes);
  const drafts = await listDraftRows(database);
  return drafts.filter(({ noteId }) => noteId && !noteIds.has(noteId)).length;
};

/** Skips a draft whose note does not exist, and never overwrites a draft. */
export const restoreDrafts = async (
  transaction: Transaction,
  drafts: Tables['noteDrafts'][],
): Promise<void> => {
  for (const draft of drafts) {
    if (draft.noteId && !(await findNote(transaction, draft.noteId))) continue;
    await transaction
      .insertInto('noteDrafts')
      .values(draft)
      .onConflict((conflict) => conflict.doNothing())
      .execute();
  }
};
