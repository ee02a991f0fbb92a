import type { RecordType } from '@withal/common/backup';
import { sql, type Tables, type Transaction } from '../../database';

/** INSERT OR REPLACE is not an option: it would cascade deletes to child rows. */
export const upsertBatch = async <Table extends RecordType>(
  transaction: Transaction,
  table: Table,
  batch: Tables[Table][],
): Promise<void> => {
  const assignments = Object.keys(batch[0] ?? {})
    .filter((column) => column !== 'id')
    .map((column) => [column, sql.ref(`excluded.${column}`)] as const);
  await transaction
    .insertInto<RecordType>(table)
    .values(batch)
    .onConflict((conflict) =>
      conflict.column('id').doUpdateSet(Object.fromEntries(assignments)),
    )
    .execute();
};
