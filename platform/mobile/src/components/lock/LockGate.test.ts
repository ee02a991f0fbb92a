import { screen } from '@testing-library/react-native';
import { enterText, pressButton } from '@withal/test/support/app';
import { backgroundApp } from '@withal/test/support/appState';
import {
  createLockedDevice,
  queryLockScreen,
  renderUnlockedApp,
} from '@withal/test/support/lock';
import { failStatements } from '@withal/test/support/sqlFaults';

const confirmClearAll = async () => {
  await pressButton('Settings');
  await pressButton('Clear all local data');
  await enterText('Type DELETE to confirm', 'DELETE');
  await pressButton('Clear all local data');
};

it('no longer locks after Clear all', async () => {
  const device = await createLockedDevice();
  await renderUnlockedApp(device);
  await confirmClearAll();

  await backgroundApp(device);

  expect(screen.getByRole('button', { name: /Start fresh/ })).toBeOnTheScreen();
});

it('locks after a Clear all that failed', async () => {
  const device = await createLockedDevice();
  await renderUnlockedApp(device);
  failStatements(device, /^update "profile"/);
  await confirmClearAll();

  await pressButton('Close');

  expect(queryLockScreen()).toBeVisible();
});

it('stays locked after a render error beneath the lock screen', async () => {
  const consoleError = jest.spyOn(console, 'error').mockImplementation();
  const device = await createLockedDevice();
  const uses24HourClock = jest.spyOn(device.systemSettings, 'uses24HourClock');
  await renderUnlockedApp(device);
  uses24HourClock.mockImplementation(() => {
    throw new Error('injected render error');
  });
  await backgroundApp(device);
  uses24HourClock.mockRestore();
  consoleError.mockRestore();

  await pressButton('Try again');

  expect(queryLockScreen()).toBeVisible();
});
