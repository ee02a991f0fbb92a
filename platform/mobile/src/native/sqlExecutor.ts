import type { SqlExecutor, SqlRow } from '@withal/core/services';
import {
  NitroSQLite,
  type NitroSQLiteConnection,
} from 'react-native-nitro-sqlite';
import { PRIVATE_DIRECTORY_NAME } from './paths';

// location is relative to the document directory.
const DATABASE = { name: 'withal.sqlite', location: PRIVATE_DIRECTORY_NAME };

const isAlreadyOpenError = (error: unknown): boolean =>
  error instanceof Error && error.message.includes('is already open');

const openConnection = (): NitroSQLiteConnection => {
  try {
    return NitroSQLite.open(DATABASE);
  } catch (error) {
    if (!isAlreadyOpenError(error)) throw error;
    // The native connection stays open across a JavaScript reload.
    NitroSQLite.native.close(DATABASE.name);
    return NitroSQLite.open(DATABASE);
  }
};

export const createSqlExecutor = (): SqlExecutor => {
  let connection: NitroSQLiteConnection | undefined;
  return {
    open: async () => {
      connection ??= openConnection();
    },
    // Core issues BEGIN, COMMIT and ROLLBACK as statements, because the
    // library's transaction() does not roll back after a failed COMMIT.
    execute: async (sql, parameters) => {
      if (!connection) throw new Error('the database connection is closed');
      const { rows } = await connection.executeAsync<SqlRow>(sql, [
        ...parameters,
      ]);
      return rows._array;
    },
    close: async () => {
      connection?.close();
      connection = undefined;
    },
  };
};
