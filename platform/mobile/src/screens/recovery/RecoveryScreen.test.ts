import { screen } from '@testing-library/react-native';
import { sql } from '@withal/core/database';
import { pressButton, renderApp } from '@withal/test/support/app';
import { createDevice } from '@withal/test/support/device';
import { failStatements } from '@withal/test/support/sqlFaults';

afterEach(() => jest.restoreAllMocks());

it('explains a database that cannot be opened', async () => {
  const device = await createDevice();
  failStatements(device, /user_version/);

  await renderApp(device);

  expect(screen.getByText('Withal couldn’t open your data')).toBeOnTheScreen();
});

it('opens the unchanged data on a retry', async () => {
  const device = await createDevice();
  const stopFailing = failStatements(device, /user_version/);
  await renderApp(device);
  stopFailing();

  await pressButton('Try again');

  expect(screen.getByRole('heading', { name: 'Harbor' })).toBeOnTheScreen();
});

it('asks for an update when the database is newer than the app', async () => {
  const device = await createDevice();
  await sql`PRAGMA user_version = 99`.execute(device.database);

  await renderApp(device);

  expect(screen.getByText('Withal needs an update')).toBeOnTheScreen();
});

it('opens the unchanged data after a render error', async () => {
  // React logs the error that the boundary catches.
  jest.spyOn(console, 'error').mockImplementation(() => undefined);
  const device = await createDevice();
  const settingSpy = jest
    .spyOn(device.systemSettings, 'uses24HourClock')
    .mockImplementation(() => {
      throw new Error('injected render failure');
    });
  await renderApp(device);
  settingSpy.mockRestore();

  await pressButton('Try again');

  expect(screen.getByRole('heading', { name: 'Harbor' })).toBeOnTheScreen();
});
