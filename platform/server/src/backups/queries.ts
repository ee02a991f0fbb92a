import { eq } from 'drizzle-orm';
import type { FileHandle } from 'node:fs/promises';
import type { Pool } from 'pg';
import {
  backupObjects,
  runTransaction,
  type BackupObject,
  type Transaction,
} from '../database';
import { copyChunksToFile } from './chunks';
import { getObjectName } from './objectName';
import { scheduleTransfer } from './transferQueue';

const findObject = async (transaction: Transaction, backupId: string) => {
  const [object] = await transaction
    .select()
    .from(backupObjects)
    .where(eq(backupObjects.name, getObjectName(backupId)));
  return object;
};

/** Reads all rows in one snapshot, so a concurrent write cannot mix bodies. */
const copySnapshotToFile = (pool: Pool, backupId: string, file: FileHandle) =>
  runTransaction(
    pool,
    async (transaction) => {
      const object = await findObject(transaction, backupId);
      if (object) {
        await copyChunksToFile(transaction, object, file);
      }
      return object;
    },
    'repeatable read',
  );

/** Resolves with the object that was copied, or undefined if there is none. */
export const copyBackupToFile = async (
  pool: Pool,
  backupId: string,
  file: FileHandle,
): Promise<BackupObject | undefined> => {
  const object = await runTransaction(pool, (transaction) =>
    findObject(transaction, backupId),
  );
  if (!object) {
    return undefined;
  }
  return scheduleTransfer(object.size, () =>
    copySnapshotToFile(pool, backupId, file),
  );
};
