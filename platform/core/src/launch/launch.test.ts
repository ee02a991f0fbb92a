import { existsSync } from 'node:fs';
import { DAY_MS } from '@withal/common';
import { createContextFromFile } from '@withal/test/factories/backupDevice';
import {
  createBackupFile,
  createNoteRecord,
} from '@withal/test/factories/backupFile';
import { createCoreServices, launchCore } from '@withal/test/support/context';
import { expect, it, vi } from 'vitest';
import { exportBackup } from '../backup';
import { sql } from '../database';
import { findNote } from '../notes';
import { findProfile } from '../profile';

const deletedNote = createNoteRecord({ deletedAt: '2020-01-01T00:00:00Z' });

const createContext = () =>
  createContextFromFile(createBackupFile({ notes: [deletedNote] }));

it('purges nothing right after an old backup was imported', async () => {
  const { database } = await launchCore(await createContext());

  expect(await findNote(database, deletedNote.id)).not.toBeNull();
});

it('purges expired records', async () => {
  const context = await createContext();
  context.clock.advanceTime(30 * DAY_MS);

  const { database } = await launchCore(context);

  expect(await findNote(database, deletedNote.id)).toBeNull();
});

it('deletes the cache directory', async () => {
  const context = await createContext();
  await exportBackup(context, { includeDemo: false });

  await launchCore(context);

  expect(existsSync(context.fileStore.cacheDirectory)).toBe(false);
});

it('deletes the Cloud Save key of a previous installation', async () => {
  const services = await createCoreServices();
  await services.secureStore.setCloudKey('ab'.repeat(32));

  await launchCore(services);

  expect(await services.secureStore.getCloudKey()).toBeNull();
});

it.each([
  ['fileStore', 'deletePath'],
  ['fileStore', 'listDirectory'],
  ['flagStore', 'getFlag'],
])(
  'opens the database although %s.%s fails',
  async (serviceName, methodName) => {
    const context = await createContext();
    vi.spyOn(context[serviceName], methodName).mockRejectedValue(
      new Error('EIO'),
    );

    const { database } = await launchCore(context);

    expect(await findProfile(database)).toMatchObject({ name: 'Harbor' });
  },
);

it('opens a read-only database', async () => {
  const context = await createContext();
  context.clock.advanceTime(30 * DAY_MS);
  await sql`PRAGMA query_only = ON`.execute(context.database);

  const { database } = await launchCore(context);

  expect(await findProfile(database)).toMatchObject({ name: 'Harbor' });
});
