import type { SqlExecutor } from '../services';
import { createDialect } from './createDialect';
import { Kysely } from './kysely.cjs';
import { MIGRATIONS } from './migrations';
import { getSchemaVersion, runMigrations } from './runMigrations';
import type { Database, Tables } from './tables';

type OpenOptions = {
  /** Runs before the first migration of a new, empty database. */
  onCreate?: () => Promise<void>;
};

/** Opens and migrates the database. On failure the file is left as it was. */
export const openDatabase = async (
  executor: SqlExecutor,
  { onCreate }: OpenOptions = {},
): Promise<Database> => {
  const database = new Kysely<Tables>({ dialect: createDialect(executor) });
  try {
    if ((await getSchemaVersion(database)) === 0) await onCreate?.();
    await runMigrations(database, MIGRATIONS);
    return database;
  } catch (error) {
    await executor.close();
    throw error;
  }
};
