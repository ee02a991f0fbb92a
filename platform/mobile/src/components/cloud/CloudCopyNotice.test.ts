import { screen } from '@testing-library/react-native';
import {
  findCloudObject,
  saveBackupFixture,
} from '@withal/test/factories/cloud';
import { pressButton, renderApp } from '@withal/test/support/app';
import { createCloudDevice } from '@withal/test/support/cloudScreens';
import { createDevice } from '@withal/test/support/device';

const openClearAll = async (device) => {
  await renderApp(device);
  await pressButton('Settings');
  await pressButton('Clear all local data');
};

it('says that the cloud copy stays', async () => {
  await openClearAll(await createCloudDevice());

  expect(screen.getByText('Your cloud backup stays')).toBeOnTheScreen();
});

it('is absent while Cloud Save is off', async () => {
  await openClearAll(await createDevice());

  expect(screen.queryByText('Your cloud backup stays')).toBeNull();
});

it('deletes the cloud copy after confirmation', async () => {
  const device = await createCloudDevice();
  await saveBackupFixture(device);
  await openClearAll(device);

  await pressButton('Forget and delete cloud backup');
  await pressButton('Forget and delete');

  expect(findCloudObject(device)).toBeUndefined();
});
