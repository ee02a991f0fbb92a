import { findProfile } from '../../profile';
import type { CoreContext } from '../../services';
import { getRecordCounts, type Backup, type RecordCounts } from '../backup';
import { countOrphanedDrafts } from './drafts';
import { planMerge, type ImportSummary } from './planMerge';

export type ImportPreview = {
  systemName: string;
  exportedAt: number;
  size: number;
  /** Archived and deleted records included. */
  counts: RecordCounts;
  droppedLinkCount: number;
  /** False on first run, when Merge and Replace have the same result. */
  hasLocalData: boolean;
  /** Unsaved edits of notes that Replace would remove. The safety copy keeps them. */
  orphanedDraftCount: number;
  merge: ImportSummary;
};

/** Describes the backup and the effect of importing it. It writes nothing. */
export const previewImport = (
  { clock, database }: CoreContext,
  backup: Backup,
): Promise<ImportPreview> =>
  database.transaction().execute(async (transaction) => ({
    systemName: backup.profile.name,
    exportedAt: backup.exportedAt,
    size: backup.size,
    counts: getRecordCounts(backup),
    droppedLinkCount: backup.droppedLinkCount,
    hasLocalData: (await findProfile(transaction)) !== null,
    orphanedDraftCount: await countOrphanedDrafts(transaction, backup),
    merge: (await planMerge(transaction, backup, clock.getTime())).summary,
  }));
