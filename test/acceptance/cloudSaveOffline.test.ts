import { screen } from '@testing-library/react-native';
import { findCloudObject, saveBackupFixture } from '../factories/cloud';
import { advanceTimers, pressButton, relaunchApp } from '../support/app';
import { createCloudDevice, openCloudSave } from '../support/cloudScreens';

it('shows "No connection" and leaves the cloud copy unchanged', async () => {
  const device = await createCloudDevice();
  await saveBackupFixture(device);
  const expectedObject = findCloudObject(device);
  device.cloudStore.setOffline(true);
  await openCloudSave(device);

  await pressButton('Back up now');

  expect(screen.getByText('No connection')).toBeOnTheScreen();
  expect(findCloudObject(device)).toBe(expectedObject);
});

it('does not send the backup when the connection returns', async () => {
  const device = await createCloudDevice();
  device.cloudStore.setOffline(true);
  await openCloudSave(device);
  await pressButton('Back up now');

  device.cloudStore.setOffline(false);
  await advanceTimers(60_000);
  await relaunchApp(device);

  expect(device.cloudStore.getRequestCount()).toBe(1);
  expect(findCloudObject(device)).toBeUndefined();
});
