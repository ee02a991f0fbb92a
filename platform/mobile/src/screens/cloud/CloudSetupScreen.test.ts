import { screen } from '@testing-library/react-native';
import { getCloudStatus, getStoredCloudAccess } from '@withal/core/cloud';
import { enterText, pressButton } from '@withal/test/support/app';
import { openCloudSave } from '@withal/test/support/cloudScreens';
import { createDevice } from '@withal/test/support/device';

const openSetup = async (buildConfig = {}) => {
  const device = await createDevice();
  Object.assign(device.buildConfig, buildConfig);
  await openCloudSave(device);
  await pressButton('Set up Cloud Save');
  return device;
};

const copyValue = async (device, name: string) => {
  await pressButton(`Copy ${name}`);
  return device.clipboard.copyText.mock.lastCall[0];
};

const submitSuffix = async (suffix: string) => {
  await pressButton('I’ve saved both');
  await enterText('Last 8 characters', suffix);
  await pressButton('Turn on Cloud Save');
};

it('stores the displayed ID and code once the last 8 characters match', async () => {
  const device = await openSetup();
  await pressButton('Continue');
  const backupId = await copyValue(device, 'backup ID');
  const recoveryCode = await copyValue(device, 'recovery code');

  await submitSuffix(recoveryCode.slice(-8));

  expect(screen.getByText('No backup yet')).toBeOnTheScreen();
  expect(await getStoredCloudAccess(device)).toEqual({
    serverUrl: 'https://cloud.example',
    backupId,
    keyHex: recoveryCode.replaceAll(' ', ''),
  });
});

it('makes no request', async () => {
  const device = await openSetup();
  await pressButton('Continue');

  await submitSuffix((await copyValue(device, 'recovery code')).slice(-8));

  expect(device.cloudStore.getRequestCount()).toBe(0);
});

it('stores nothing when the last 8 characters do not match', async () => {
  const device = await openSetup();
  await pressButton('Continue');

  await submitSuffix('zzzzzzzz');

  expect(screen.getByText(/doesn’t match the end/)).toBeOnTheScreen();
  expect(await getCloudStatus(device)).toEqual({ status: 'off' });
  expect(await device.secureStore.getCloudKey()).toBeNull();
});

it('shows the same code after going back from the confirmation', async () => {
  const device = await openSetup();
  await pressButton('Continue');
  const expectedCode = await copyValue(device, 'recovery code');
  await pressButton('I’ve saved both');

  await pressButton('Back');

  expect(await copyValue(device, 'recovery code')).toBe(expectedCode);
});

it('stores a changed server address', async () => {
  const device = await openSetup();

  await enterText('Server address', 'backup.example:8443');
  await pressButton('Continue');
  await submitSuffix((await copyValue(device, 'recovery code')).slice(-8));

  expect((await getStoredCloudAccess(device)).serverUrl).toBe(
    'https://backup.example:8443',
  );
});

it('refuses an HTTP address in a release build', async () => {
  await openSetup({ allowsHttp: false });

  await enterText('Server address', 'http://backup.example');
  await pressButton('Continue');

  expect(screen.getByText(/has to start with https/)).toBeOnTheScreen();
});

it('requires an address when the build has no default server', async () => {
  await openSetup({ cloudSaveUrl: null });

  await pressButton('Continue');

  expect(screen.getByText('This can’t be empty.')).toBeOnTheScreen();
});
