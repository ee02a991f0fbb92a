import type { Tables, Transaction } from './tables';

// 500 rows of the widest table stay below SQLite's limit of 32,766 parameters.
const BATCH_SIZE = 500;

/** Splits rows or ids into batches that fit into one statement each. */
export const splitIntoBatches = <Item>(items: readonly Item[]): Item[][] =>
  Array.from({ length: Math.ceil(items.length / BATCH_SIZE) }, (_, index) =>
    items.slice(index * BATCH_SIZE, (index + 1) * BATCH_SIZE),
  );

export const insertRows = async <TableName extends keyof Tables>(
  transaction: Transaction,
  tableName: TableName,
  rows: Tables[TableName][],
): Promise<void> => {
  for (const batch of splitIntoBatches(rows)) {
    await transaction
      .insertInto<keyof Tables>(tableName)
      .values(batch)
      .execute();
  }
};
