import {
  createContextFromFile,
  exportAndReadBackup,
} from '@withal/test/factories/backupDevice';
import {
  createBackupFile,
  importBackupFile,
} from '@withal/test/factories/backupFile';
import { createTestContext } from '@withal/test/support/context';
import { expect, it } from 'vitest';
import { loadDemoData } from '.';
import { importBackup } from '../backup';
import { findProfile } from '../profile';

const createDemoContext = async () => {
  const context = await createTestContext();
  await loadDemoData(context);
  return context;
};

it('is replaced by the profile of an older merged backup', async () => {
  const context = await createDemoContext();

  await importBackupFile(context, createBackupFile(), 'merge');

  expect((await findProfile(context.database)).name).toBe('Harbor');
});

it("does not replace the user's profile when it is merged in", async () => {
  const context = await createContextFromFile(createBackupFile());
  const demoBackup = await exportAndReadBackup(await createDemoContext());

  await importBackup(context, demoBackup, { mode: 'merge' });

  expect((await findProfile(context.database)).name).toBe('Harbor');
});
