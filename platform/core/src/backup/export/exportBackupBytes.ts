import type { CoreContext } from '../../services';
import { getTotalRecordCount } from '../backup';
import { concatenateBytes } from './chunks';
import type { ExportOptions } from './exportBackup';
import { serializeSnapshot } from './serializeSnapshot';
import { readSnapshot } from './snapshot';

export type ExportBytesResult =
  | { status: 'exported'; bytes: Uint8Array; recordCount: number }
  | { status: 'tooLarge' };

/**
 * Returns the backup as one file in memory, for Cloud Save. It stops at the
 * first batch that would exceed MAX_BACKUP_BYTES.
 */
export const exportBackupBytes = (
  { clock, database, fileStore }: CoreContext,
  { includeDemo, onProgress }: ExportOptions,
): Promise<ExportBytesResult> =>
  database.transaction().execute(async (transaction) => {
    const snapshot = await readSnapshot(transaction, {
      exportedAt: clock.getTime(),
      includeDemo,
    });
    const byteArrays: Uint8Array[] = [];
    const chunks = serializeSnapshot(fileStore, snapshot, { onProgress });
    for await (const { volumeIndex, bytes } of chunks) {
      if (volumeIndex > 1) return { status: 'tooLarge' };
      byteArrays.push(bytes);
    }
    return {
      status: 'exported',
      bytes: concatenateBytes(byteArrays),
      recordCount: getTotalRecordCount(snapshot),
    };
  });
