import { readFileSync, writeFileSync } from 'node:fs';
import { createSqlExecutor } from '@withal/test/fakes/sqlExecutor';
import { createTemporaryDirectory } from '@withal/test/support/temporaryDirectory';
import { expect, it, vi } from 'vitest';
import { DatabaseVersionError, openDatabase, sql } from '.';
import { MIGRATIONS } from './migrations';
import { runMigrations } from './runMigrations';

const createDatabasePath = () => `${createTemporaryDirectory()}/test.sqlite`;

it('rejects a database that is newer than the app', async () => {
  const executor = createSqlExecutor(createDatabasePath());
  await sql`PRAGMA user_version = 99`.execute(await openDatabase(executor));

  await expect(openDatabase(executor)).rejects.toThrow(DatabaseVersionError);
});

it('leaves a corrupt file unchanged', async () => {
  const path = createDatabasePath();
  const content = 'not a database '.repeat(100);
  writeFileSync(path, content);

  await expect(openDatabase(createSqlExecutor(path))).rejects.toThrow();

  expect(readFileSync(path, 'utf8')).toBe(content);
});

it('calls onCreate for a new database only', async () => {
  const executor = createSqlExecutor(createDatabasePath());
  const onCreate = vi.fn();

  await openDatabase(executor, { onCreate });
  await openDatabase(executor, { onCreate });

  expect(onCreate).toHaveBeenCalledTimes(1);
});

it('rolls back every statement of a failed migration', async () => {
  const database = await openDatabase(createSqlExecutor(':memory:'));
  const failingMigration = ['CREATE TABLE added (id TEXT)', 'INVALID SQL'];

  await expect(
    runMigrations(database, [...MIGRATIONS, failingMigration]),
  ).rejects.toThrow();

  await expect(sql`SELECT * FROM added`.execute(database)).rejects.toThrow(
    'no such table',
  );
});

it('keeps a concurrent write when a transaction rolls back', async () => {
  const database = await openDatabase(createSqlExecutor(':memory:'));
  await sql`CREATE TABLE items (name TEXT)`.execute(database);

  await Promise.allSettled([
    database.transaction().execute(async (transaction) => {
      await sql`INSERT INTO items VALUES ('rolled back')`.execute(transaction);
      throw new Error('injected failure');
    }),
    sql`INSERT INTO items VALUES ('kept')`.execute(database),
  ]);

  const { rows } = await sql`SELECT name FROM items`.execute(database);
  expect(rows).toEqual([{ name: 'kept' }]);
});

it('serializes the transactions of two instances on one connection', async () => {
  const executor = createSqlExecutor(':memory:');
  const databases = [
    await openDatabase(executor),
    await openDatabase(executor),
  ];

  const results = await Promise.all(
    databases.map((database) =>
      database.transaction().execute(async () => 'committed'),
    ),
  );

  expect(results).toEqual(['committed', 'committed']);
});
