import { setUpCloudSave } from '@withal/core/cloud';
import { CLOUD_ACCESS } from '../factories/cloud';
import { enterText, pressButton, renderApp } from './app';
import { createDevice } from './device';

/** A device with Cloud Save set up and nothing saved yet. */
export const createCloudDevice = async (access = CLOUD_ACCESS) => {
  const device = await createDevice();
  await setUpCloudSave(device, access);
  return device;
};

export const openCloudSave = async (device) => {
  await renderApp(device);
  await pressButton('Settings');
  await pressButton(/^Cloud Save/);
};

export const submitRestoreForm = async ({ backupId, keyHex }) => {
  await enterText('Backup ID', backupId);
  await enterText('Recovery code', keyHex);
  await pressButton('Find my backup');
};
