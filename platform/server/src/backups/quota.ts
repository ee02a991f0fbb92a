import { sql, sum } from 'drizzle-orm';
import {
  ADVISORY_LOCK_KEY,
  backupObjects,
  type Transaction,
} from '../database';
import { QuotaExceededError } from './errors';

/** Counts the committed objects and the transaction's own write. */
export const assertWithinQuota = async (
  transaction: Transaction,
  quotaBytes: number,
): Promise<void> => {
  const [usage] = await transaction
    .select({ byteCount: sum(backupObjects.size).mapWith(Number) })
    .from(backupObjects);
  if (usage && usage.byteCount > quotaBytes) {
    throw new QuotaExceededError();
  }
};

/** The lock is held until the transaction ends. */
export const acquireQuotaLock = async (
  transaction: Transaction,
): Promise<void> => {
  await transaction.execute(
    sql`SELECT pg_advisory_xact_lock(${ADVISORY_LOCK_KEY.storageQuota})`,
  );
};
