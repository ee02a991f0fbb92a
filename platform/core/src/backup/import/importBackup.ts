import type { Transaction } from '../../database';
import { deleteUnreferencedAvatars } from '../../members';
import { findProfile, upsertProfile } from '../../profile';
import type { CoreContext } from '../../services';
import type { Backup } from '../backup';
import { createStepListener, type ProgressOptions } from '../progress';
import { listDraftRows } from '../queries';
import { createSafetyCopy } from '../safetyCopies';
import { restoreDrafts } from './drafts';
import { planMerge, type ImportSummary } from './planMerge';
import { restoreLinks } from './restoreLinks';
import { writeRecords } from './writeRecords';

export type ImportMode = 'merge' | 'replace';

export type ImportOptions = ProgressOptions & { mode: ImportMode };

export type ImportResult = ImportSummary & {
  /** False on first run, when there is no data to copy. */
  hasSafetyCopy: boolean;
};

// Child tables come first, which leaves the cascades nothing to do.
const RECORD_TABLES = [
  'noteMembers',
  'notes',
  'sessions',
  'relationships',
  'memberGroups',
  'members',
  'groups',
] as const;

const applyBackup = async (
  context: CoreContext,
  transaction: Transaction,
  backup: Backup,
  { mode, onProgress }: ImportOptions,
): Promise<ImportSummary> => {
  const importedAt = context.clock.getTime();
  const localDrafts = await listDraftRows(transaction);
  // Replace is a merge into empty tables.
  if (mode === 'replace') {
    for (const table of RECORD_TABLES) {
      await transaction.deleteFrom(table).execute();
    }
    await upsertProfile(transaction, backup.profile);
  }
  const plan = await planMerge(transaction, backup, importedAt);
  if (plan.profile) await upsertProfile(transaction, plan.profile);
  await writeRecords({ context, transaction, importedAt }, plan, {
    onProgress,
  });
  await restoreLinks(transaction, plan.tiedRecords, plan.addedIds);
  await restoreDrafts(transaction, [...localDrafts, ...backup.drafts]);
  return plan.summary;
};

/**
 * Writes a safety copy, then imports all of the backup or none of it. Both run
 * in one transaction, so no write can fall between them.
 */
export const importBackup = async (
  context: CoreContext,
  backup: Backup,
  { mode, onProgress }: ImportOptions,
): Promise<ImportResult> => {
  try {
    return await context.database.transaction().execute(async (transaction) => {
      const hasSafetyCopy = (await findProfile(transaction)) !== null;
      if (hasSafetyCopy) {
        await createSafetyCopy(context, transaction, {
          onProgress: createStepListener(onProgress, 0, 2),
        });
      }
      const summary = await applyBackup(context, transaction, backup, {
        mode,
        onProgress: hasSafetyCopy
          ? createStepListener(onProgress, 1, 2)
          : onProgress,
      });
      return { ...summary, hasSafetyCopy };
    });
  } finally {
    // Deletes the old files after a commit, and the new ones after a rollback.
    await deleteUnreferencedAvatars(context);
  }
};
