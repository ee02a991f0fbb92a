import { Mutex } from 'async-mutex';
import type { SqlExecutor, SqlValue } from '../services';
import {
  SqliteAdapter,
  SqliteIntrospector,
  SqliteQueryCompiler,
  type CompiledQuery,
  type DatabaseConnection,
  type Dialect,
  type Driver,
} from './kysely.cjs';

// Android can mount the app again while a transaction is open, so the mutex
// belongs to the connection instead of to one Kysely instance.
const mutexByExecutor = new WeakMap<SqlExecutor, Mutex>();

const createDriver = (executor: SqlExecutor): Driver => {
  // Keeps other callers' statements out of an open transaction. Not reentrant.
  const mutex = mutexByExecutor.get(executor) ?? new Mutex();
  mutexByExecutor.set(executor, mutex);

  const connection: DatabaseConnection = {
    executeQuery: async <Row>({ sql, parameters }: CompiledQuery) => ({
      rows: (await executor.execute(sql, parameters as SqlValue[])) as Row[],
    }),
    streamQuery: () => {
      throw new Error('SqlExecutor does not support streaming queries');
    },
  };

  const executeStatement = async (sql: string): Promise<void> => {
    await executor.execute(sql, []);
  };

  return {
    init: async () => {
      await executor.open();
      await executeStatement('PRAGMA foreign_keys = ON');
      await executeStatement('PRAGMA secure_delete = ON');
      // 16 MiB. With the default of 2 MiB, a large import rereads its indexes.
      await executeStatement('PRAGMA cache_size = -16384');
    },
    acquireConnection: async () => {
      await mutex.acquire();
      return connection;
    },
    releaseConnection: async () => mutex.release(),
    beginTransaction: () => executeStatement('BEGIN'),
    commitTransaction: () => executeStatement('COMMIT'),
    rollbackTransaction: () => executeStatement('ROLLBACK'),
    destroy: () => mutex.runExclusive(() => executor.close()),
  };
};

export const createDialect = (executor: SqlExecutor): Dialect => ({
  createAdapter: () => new SqliteAdapter(),
  createDriver: () => createDriver(executor),
  createIntrospector: (database) => new SqliteIntrospector(database),
  createQueryCompiler: () => new SqliteQueryCompiler(),
});
