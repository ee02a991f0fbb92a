import { OBJECT_VERSION } from '@withal/common/cloud';
import { eq } from 'drizzle-orm';
import { randomUUID } from 'node:crypto';
import type { FileHandle } from 'node:fs/promises';
import type { Pool } from 'pg';
import {
  backupObjects,
  runTransaction,
  type BackupObject,
  type Transaction,
} from '../database';
import { replaceChunks } from './chunks';
import { EtagMismatchError } from './errors';
import { getObjectName } from './objectName';
import { acquireQuotaLock, assertWithinQuota } from './quota';
import { scheduleTransfer } from './transferQueue';

type BackupUpload = {
  backupId: string;
  file: FileHandle;
  size: number;
  /** The If-Match header: `*`, or ETags separated by commas. */
  ifMatch: string | undefined;
};

const matchesEtag = (ifMatch: string, etag: string | undefined) =>
  etag !== undefined &&
  (ifMatch === '*' || ifMatch.split(',').some((item) => item.trim() === etag));

const upsertObject = async (
  transaction: Transaction,
  { backupId, file, size, ifMatch }: BackupUpload,
  quotaBytes: number,
) => {
  const name = getObjectName(backupId);
  const [previousObject] = await transaction
    .select()
    .from(backupObjects)
    .where(eq(backupObjects.name, name))
    .for('update');
  if (ifMatch !== undefined && !matchesEtag(ifMatch, previousObject?.etag)) {
    throw new EtagMismatchError();
  }

  const object = {
    name,
    etag: `"${randomUUID()}"`,
    version: OBJECT_VERSION,
    size,
    createdAt: new Date(),
  };
  await transaction
    .insert(backupObjects)
    .values(object)
    .onConflictDoUpdate({ target: backupObjects.name, set: object });

  // The first check avoids writing a body that cannot fit. The second counts
  // the uploads that committed meanwhile, and holds the lock only briefly.
  const increasesUsage = size > (previousObject?.size ?? 0);
  if (increasesUsage) {
    await assertWithinQuota(transaction, quotaBytes);
  }
  await replaceChunks(transaction, object, file);
  if (increasesUsage) {
    await acquireQuotaLock(transaction);
    await assertWithinQuota(transaction, quotaBytes);
  }
  return object;
};

/** Creates or replaces the backup. On any failure the previous one remains. */
export const upsertBackup = (
  pool: Pool,
  upload: BackupUpload,
  quotaBytes: number,
): Promise<BackupObject> =>
  scheduleTransfer(upload.size, () =>
    runTransaction(pool, (transaction) =>
      upsertObject(transaction, upload, quotaBytes),
    ),
  );

export const deleteBackup = (pool: Pool, backupId: string): Promise<void> =>
  runTransaction(pool, async (transaction) => {
    await transaction
      .delete(backupObjects)
      .where(eq(backupObjects.name, getObjectName(backupId)));
  });
