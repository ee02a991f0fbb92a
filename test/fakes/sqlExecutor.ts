import type { SqlExecutor, SqlRow } from '@withal/core/services';
import Sqlite from 'better-sqlite3';
import { assertDeviceStatement } from './assertDeviceStatement';

/** Real SQLite with the device's defaults and restrictions. */
export const createSqlExecutor = (databasePath: string): SqlExecutor => {
  let connection: Sqlite.Database | undefined;
  return {
    open: async () => {
      if (connection) return;
      connection = new Sqlite(databasePath);
      connection.pragma('foreign_keys = OFF');
    },
    execute: async (sql, parameters) => {
      if (!connection) throw new Error('the database connection is closed');
      assertDeviceStatement(sql, parameters);
      const statement = connection.prepare(sql);
      if (statement.reader) return statement.all(parameters) as SqlRow[];
      statement.run(parameters);
      return [];
    },
    close: async () => {
      connection?.close();
      connection = undefined;
    },
  };
};
