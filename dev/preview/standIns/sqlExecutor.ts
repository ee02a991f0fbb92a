import type {
  FileStore,
  SqlExecutor,
  SqlRow,
  SqlValue,
} from '@withal/core/services';
import { assertDeviceStatement } from '@withal/test/fakes/assertDeviceStatement';
import type { Database, SqlJsStatic } from 'sql.js';
import { getPreviewSetting, type PreviewSetting } from '../previewSettings';

declare const initSqlJs: () => Promise<SqlJsStatic>;

const CONNECTION_PRAGMAS = ['foreign_keys', 'secure_delete', 'cache_size'];
const WRITE_STATEMENT = /^\s*(insert|update|delete|create|alter|drop)\b/i;

const matchesSetting = (sql: string, setting: PreviewSetting): boolean => {
  const pattern = getPreviewSetting(setting);
  return pattern !== null && new RegExp(pattern, 'i').test(sql);
};

const runStatement = (
  database: Database,
  sql: string,
  parameters: readonly SqlValue[] = [],
): SqlRow[] => {
  const statement = database.prepare(sql, [...parameters]);
  try {
    const rows: SqlRow[] = [];
    while (statement.step()) rows.push(statement.getAsObject() as SqlRow);
    return rows;
  } finally {
    statement.free();
  }
};

/** export() reopens the connection, which resets its pragmas. */
const exportDatabase = (database: Database): Uint8Array => {
  const pragmaStatements = CONNECTION_PRAGMAS.map(
    (name) =>
      `PRAGMA ${name} = ${runStatement(database, `PRAGMA ${name}`)[0]?.[name]}`,
  );
  const bytes = database.export();
  for (const statement of pragmaStatements) database.run(statement);
  return bytes;
};

/** SQLite in WebAssembly. Each commit rewrites the database file in fileStore. */
export const createSqlExecutor = async (
  fileStore: FileStore,
): Promise<SqlExecutor> => {
  const sqlJs = await initSqlJs();
  const databasePath = `${fileStore.privateDirectory}/withal.sqlite`;
  let database: Database | null = null;
  let isInTransaction = false;
  let hasUnsavedWrites = false;

  return {
    open: async () => {
      if (database) return;
      const files = await fileStore.listDirectory(fileStore.privateDirectory);
      const hasFile = files.some(({ path }) => path === databasePath);
      database = new sqlJs.Database(
        hasFile ? await fileStore.readFile(databasePath) : null,
      );
    },
    execute: async (sql, parameters) => {
      if (!database) throw new Error('the database connection is closed');
      assertDeviceStatement(sql, parameters);
      if (matchesSetting(sql, 'failingSql'))
        throw new Error('sql matches preview.failingSql');
      if (matchesSetting(sql, 'pendingSql')) await new Promise(() => undefined);

      const rows = runStatement(database, sql, parameters);
      if (['BEGIN', 'COMMIT', 'ROLLBACK'].includes(sql))
        isInTransaction = sql === 'BEGIN';
      if (getPreviewSetting('isPersistenceDisabled')) return rows;
      hasUnsavedWrites ||= WRITE_STATEMENT.test(sql);
      if (hasUnsavedWrites && !isInTransaction) {
        hasUnsavedWrites = false;
        await fileStore.writeFile(databasePath, exportDatabase(database));
      }
      return rows;
    },
    close: async () => {
      database?.close();
      database = null;
    },
  };
};
