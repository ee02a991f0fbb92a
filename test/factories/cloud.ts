import { saveCloudBackup, setUpCloudSave } from '@withal/core/cloud';
import { createProfile } from '@withal/core/profile';
import { createTestContext } from '../support/context';

export const CLOUD_ACCESS = {
  serverUrl: 'https://cloud.example',
  backupId: '7c1e4b52-9a0d-4f6e-b3c8-52d1e07a94f6',
  keyHex: '9f2c41abe07d5c381b64f9a2c83e07d56a19b4f02d7ce851f3a690cb48e2d17a',
};

export const OTHER_CLOUD_ACCESS = {
  serverUrl: 'https://cloud.example',
  backupId: '0b6f3c1d-52e7-4a98-8c41-d7e2a95f6b30',
  keyHex: 'ab'.repeat(32),
};

/** A system, "Harbor", with Cloud Save set up and nothing saved yet. */
export const createCloudContext = async (services = {}) => {
  const context = { ...(await createTestContext()), ...services };
  await createProfile(context, { name: 'Harbor' });
  await setUpCloudSave(context, CLOUD_ACCESS);
  return context;
};

/** Saves a cloud backup. By default it accepts every overwrite warning. */
export const saveBackupFixture = (context, options = {}) =>
  saveCloudBackup(context, {
    includeDemo: true,
    confirmOverwrite: async () => true,
    ...options,
  });

/** Returns the object that the fake CloudStore holds for CLOUD_ACCESS. */
export const findCloudObject = ({ cloudStore }) =>
  cloudStore.objects.get(CLOUD_ACCESS.backupId);
