import { screen } from '@testing-library/react-native';
import { MINUTE_MS } from '@withal/common';
import { pressButton, renderApp } from '@withal/test/support/app';
import { backgroundApp } from '@withal/test/support/appState';
import { createDevice } from '@withal/test/support/device';
import {
  createLockedDevice,
  renderUnlockedApp,
  resolvePrompt,
} from '@withal/test/support/lock';

const queryClearAllScreen = () =>
  screen.queryByText('Erase everything on this phone?');

const requestClearAll = async (result) => {
  const device = await createLockedDevice(60);
  await renderUnlockedApp(device);
  await pressButton('Settings');
  device.authenticator.result = result;
  await pressButton('Clear all local data');
  return device;
};

it('runs the action without a prompt when the lock is off', async () => {
  const device = await createDevice();
  await renderApp(device);
  await pressButton('Settings');

  await pressButton('Clear all local data');

  expect(queryClearAllScreen()).toBeVisible();
  expect(device.authenticator.promptCount).toBe(0);
});

it('runs the action after a successful authentication', async () => {
  await requestClearAll('success');

  expect(queryClearAllScreen()).toBeVisible();
});

it.each(['pending', 'cancelled', 'failed', 'lockedOut', 'noPasscode'])(
  'does not run the action for the result %s',
  async (result) => {
    await requestClearAll(result);

    expect(queryClearAllScreen()).toBeNull();
  },
);

it.each([
  ['failed', /couldn’t confirm it’s you/],
  ['lockedOut', /^Too many tries/],
  ['noPasscode', /^This phone has no passcode/],
])('reports the result %s', async (result, expectedMessage) => {
  await requestClearAll(result);

  expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
});

it('does not run the action for a success that has expired', async () => {
  const device = await requestClearAll('pending');
  await backgroundApp(device, 10 * MINUTE_MS);

  await resolvePrompt(device, 'success');
  device.authenticator.result = 'success';
  await pressButton('Unlock');

  expect(queryClearAllScreen()).toBeNull();
});

it('asks for a restart while a dropped prompt blocks new ones', async () => {
  const device = await requestClearAll('pending');
  await backgroundApp(device);

  await pressButton('Clear all local data');

  expect(screen.getByText(/Close Withal completely/)).toBeOnTheScreen();
});
