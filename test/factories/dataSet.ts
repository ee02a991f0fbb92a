import { insertRows, type Tables } from '@withal/core/database';
import { createProfile, findProfile } from '@withal/core/profile';
import type { CoreContext } from '@withal/core/services';
import { generateDataSetRows, type DataSetSize } from './dataSetRows';

export const DEFAULT_SEED = 1;

export const DATA_SETS = {
  typical: {
    memberCount: 25,
    groupCount: 5,
    sessionCount: 5_000,
    noteCount: 1_000,
    yearCount: 2,
  },
  large: {
    memberCount: 500,
    groupCount: 30,
    sessionCount: 100_000,
    noteCount: 20_000,
    yearCount: 10,
  },
  /** The members of `large`, with the newest year of its history. */
  largeOneYear: {
    memberCount: 500,
    groupCount: 30,
    sessionCount: 10_000,
    noteCount: 2_000,
    yearCount: 1,
  },
} satisfies Record<string, DataSetSize>;

export type DataSetName = keyof typeof DATA_SETS;

/**
 * Inserts a history that ends at the clock's time, and a profile if none
 * exists. Omitted options are those of DATA_SETS.typical. Returns the rows by
 * table name; members[0] is fronting and has the most sessions and notes.
 */
export const insertDataSet = async (
  context: CoreContext,
  options: Partial<DataSetSize> & { seed?: number } = {},
) => {
  const rowsByTable = generateDataSetRows({
    ...DATA_SETS.typical,
    seed: DEFAULT_SEED,
    ...options,
    now: context.clock.getTime(),
  });
  if (!(await findProfile(context.database))) {
    await createProfile(context, { name: 'Harbor' });
  }
  await context.database.transaction().execute(async (transaction) => {
    for (const [tableName, rows] of Object.entries(rowsByTable)) {
      await insertRows(transaction, tableName as keyof Tables, rows);
    }
  });
  return rowsByTable;
};
