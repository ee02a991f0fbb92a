import { screen } from '@testing-library/react-native';
import { findProfile } from '@withal/core/profile';
import {
  enterText,
  pressButton,
  relaunchApp,
  renderApp,
} from '@withal/test/support/app';
import { createNewDevice } from '@withal/test/support/device';
import { failStatements } from '@withal/test/support/sqlFaults';

const openSetupWithName = async (name) => {
  const device = await createNewDevice();
  await renderApp(device);
  await pressButton('Start fresh');
  await enterText('System name', name);
  return device;
};

it.each([
  [' ', 'This can’t be empty.'],
  ['a'.repeat(61), 'Use 60 characters or fewer.'],
])('refuses the name "%s" with a message', async (name, expectedMessage) => {
  const device = await openSetupWithName(name);

  await pressButton('Save');

  expect(screen.getByRole('alert')).toHaveTextContent(expectedMessage);
  expect(await findProfile(device.database)).toBeNull();
});

it('reports a failed write and keeps the typed name', async () => {
  const device = await openSetupWithName('Harbor');
  failStatements(device, /insert/i);

  await pressButton('Save');

  expect(screen.getByText(/couldn’t be saved/)).toBeOnTheScreen();
  expect(screen.getByLabelText('System name')).toHaveDisplayValue('Harbor');
});

it('asks before discarding a typed name', async () => {
  await openSetupWithName('Harbor');

  await pressButton('Close');

  expect(screen.getByText('Discard changes?')).toBeOnTheScreen();
});

it('mirrors the completed setup in the setup flag', async () => {
  const device = await openSetupWithName('Harbor');

  await pressButton('Save');

  expect(await device.flagStore.getFlag('setupComplete')).toBe('true');
});

it('opens Home after a restart even when the setup flag is lost', async () => {
  const device = await openSetupWithName('Harbor');
  await pressButton('Save');
  await device.flagStore.clearFlags();

  await relaunchApp(device);

  expect(screen.getByRole('heading', { name: 'Harbor' })).toBeOnTheScreen();
});
