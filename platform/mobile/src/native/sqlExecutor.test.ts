import { mkdirSync } from 'node:fs';
import { openDatabase } from '@withal/core/database';
import {
  deviceDirectories,
  listDeviceFiles,
  resetDeviceDirectories,
} from '@withal/test/native/mocks/deviceDirectories';
import { nativeSqlite } from '@withal/test/native/mocks/nitroModules';
import { createSqlExecutor } from './sqlExecutor';

jest.mock('react-native-nitro-modules', () =>
  jest.requireActual('@withal/test/native/mocks/nitroModules'),
);

const executor = createSqlExecutor();

beforeEach(() => {
  resetDeviceDirectories();
  mkdirSync(`${deviceDirectories.documents}/private`);
});

afterEach(async () => {
  jest.restoreAllMocks();
  await executor.close();
});

it('creates withal.sqlite in the private directory', async () => {
  await openDatabase(executor);

  expect(listDeviceFiles()).toEqual([
    `${deviceDirectories.documents}/private/withal.sqlite`,
  ]);
});

it('returns rows keyed by column name', async () => {
  await executor.open();

  const rows = await executor.execute(
    'SELECT ? AS name, ? AS mood, ? AS role',
    ['Wren', 4, null],
  );

  expect(rows).toEqual([{ name: 'Wren', mood: 4, role: null }]);
});

it('rolls back a transaction that is issued as separate statements', async () => {
  await executor.open();
  await executor.execute('CREATE TABLE items (id INTEGER)', []);

  await executor.execute('BEGIN', []);
  await executor.execute('INSERT INTO items VALUES (1)', []);
  await executor.execute('ROLLBACK', []);

  expect(await executor.execute('SELECT id FROM items', [])).toEqual([]);
});

it('keeps the connection when opened twice', async () => {
  await executor.open();
  await executor.execute('PRAGMA foreign_keys = ON', []);

  await executor.open();

  expect(await executor.execute('PRAGMA foreign_keys', [])).toEqual([
    { foreign_keys: 1 },
  ]);
});

it('replaces a native connection left open by a JavaScript reload', async () => {
  nativeSqlite.open('withal.sqlite', 'private');

  await executor.open();

  expect(await executor.execute('SELECT 1 AS id', [])).toEqual([{ id: 1 }]);
});

it('does not retry after any other open error', async () => {
  jest.spyOn(nativeSqlite, 'open').mockImplementationOnce(() => {
    throw new Error('unable to open database file');
  });

  await expect(executor.open()).rejects.toThrow('unable to open database file');
});

it('rejects a statement after close', async () => {
  await executor.open();

  await executor.close();

  await expect(executor.execute('SELECT 1', [])).rejects.toThrow(
    'the database connection is closed',
  );
});

it('opens again after close', async () => {
  await executor.open();
  await executor.execute('PRAGMA user_version = 7', []);
  await executor.close();

  await executor.open();

  expect(await executor.execute('PRAGMA user_version', [])).toEqual([
    { user_version: 7 },
  ]);
});
