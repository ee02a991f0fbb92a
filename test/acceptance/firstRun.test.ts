import { screen } from '@testing-library/react-native';
import { listMembers } from '@withal/core/members';
import { enterText, pressButton, renderApp } from '../support/app';
import { createNewDevice } from '../support/device';

it('starts empty with the entered system name', async () => {
  const device = await createNewDevice();
  await renderApp(device);

  await pressButton('Start fresh');
  await enterText('System name', 'Harbor');
  await pressButton('Save');

  expect(screen.getByRole('heading', { name: 'Harbor' })).toBeOnTheScreen();
  expect(screen.getByText('Add your first member')).toBeOnTheScreen();
  expect(await listMembers(device.database)).toEqual([]);
});
