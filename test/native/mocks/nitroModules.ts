// Replaces react-native-nitro-modules, so that the JavaScript layer of
// react-native-nitro-sqlite runs unchanged on a model of its C++ layer.
import type { SqlExecutor, SqlValue } from '@withal/core/services';
import { createSqlExecutor } from '../../fakes/sqlExecutor';
import { deviceDirectories } from './deviceDirectories';

const connections = new Map<string, SqlExecutor>();

const getConnection = (name: string) => {
  const connection = connections.get(name);
  if (!connection) throw new Error(`${name} is not open`);
  return connection;
};

export const nativeSqlite = {
  open: (name: string, location: string) => {
    if (connections.has(name)) {
      throw new Error(`Database ${name} is already open.`);
    }
    const path = `${deviceDirectories.documents}/${location}/${name}`;
    connections.set(name, createSqlExecutor(path));
    void getConnection(name).open();
  },
  executeAsync: async (name: string, sql: string, parameters: SqlValue[]) => ({
    results: await getConnection(name).execute(sql, parameters),
  }),
  close: (name: string) => {
    void getConnection(name).close();
    connections.delete(name);
  },
};

export const NitroModules = { createHybridObject: () => nativeSqlite };
