import type { CoreContext, FileEntry } from '../../services';
import { getRecordCounts, type RecordCounts } from '../backup';
import type { ProgressOptions } from '../progress';
import { readSnapshot } from './snapshot';
import { writeVolumes } from './writeVolumes';

export type ExportOptions = ProgressOptions & { includeDemo: boolean };

export type ExportResult = { files: FileEntry[]; counts: RecordCounts };

/** Writes the backup into cacheDirectory, in place of the previous export. */
export const exportBackup = (
  { clock, database, fileStore }: CoreContext,
  { includeDemo, onProgress }: ExportOptions,
): Promise<ExportResult> =>
  database.transaction().execute(async (transaction) => {
    const exportedAt = clock.getTime();
    const outputDirectory = `${fileStore.cacheDirectory}/export`;
    const snapshot = await readSnapshot(transaction, {
      exportedAt,
      includeDemo,
    });
    await fileStore.deletePath(outputDirectory);
    try {
      const files = await writeVolumes(fileStore, snapshot, outputDirectory, {
        onProgress,
      });
      return { files, counts: getRecordCounts(snapshot) };
    } catch (error) {
      await fileStore.deletePath(outputDirectory);
      throw error;
    }
  });

/** Call it once the files have been saved or passed to the share sheet. */
export const updateLastExportAt = async ({
  clock,
  database,
}: CoreContext): Promise<void> => {
  await database
    .updateTable('profile')
    .set({ lastExportAt: clock.getTime() })
    .execute();
};
