import { sql } from './kysely.cjs';
import type { Database } from './tables';

/** One SQL statement per element: the device runs only the first of a string. */
export type Migration = readonly string[];

export class DatabaseVersionError extends Error {
  constructor(schemaVersion: number, supportedVersion: number) {
    super(
      `schemaVersion (${schemaVersion}) is greater than supportedVersion (${supportedVersion})`,
    );
    this.name = 'DatabaseVersionError';
  }
}

/** Returns the number of applied migrations. */
export const getSchemaVersion = async (database: Database): Promise<number> => {
  const { rows } = await sql<{
    user_version: number;
  }>`PRAGMA user_version`.execute(database);
  const [row] = rows;
  if (!row) throw new Error('PRAGMA user_version returned no row');
  return row.user_version;
};

export const runMigrations = async (
  database: Database,
  migrations: readonly Migration[],
): Promise<void> => {
  const schemaVersion = await getSchemaVersion(database);
  if (schemaVersion > migrations.length) {
    throw new DatabaseVersionError(schemaVersion, migrations.length);
  }
  for (const [index, statements] of migrations.entries()) {
    if (index < schemaVersion) continue;
    await database.transaction().execute(async (transaction) => {
      for (const statement of statements) {
        await sql.raw(statement).execute(transaction);
      }
      await sql`PRAGMA user_version = ${sql.lit(index + 1)}`.execute(
        transaction,
      );
    });
  }
};
