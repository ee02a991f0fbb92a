import { screen } from '@testing-library/react-native';
import { createMemberFixture } from '@withal/test/factories/members';
import { enterText, pressButton, renderApp } from '@withal/test/support/app';
import { createDevice } from '@withal/test/support/device';
import { failStatements } from '@withal/test/support/sqlFaults';

const openClearAllAndType = async (text) => {
  const device = await createDevice();
  await createMemberFixture(device);
  await renderApp(device);
  await pressButton('Settings');
  await pressButton('Clear all local data');
  await enterText('Type DELETE to confirm', text);
  return device;
};

const listMemberRows = (device) =>
  device.sqlExecutor.execute('SELECT name FROM members', []);

it.each(['', 'DELET'])('erases nothing with the text "%s"', async (text) => {
  const device = await openClearAllAndType(text);

  await pressButton('Clear all local data');

  expect(await listMemberRows(device)).toEqual([{ name: 'Wren' }]);
});

it.each(['DELETE', 'Delete '])(
  'erases the data and returns to Welcome with the text "%s"',
  async (text) => {
    const device = await openClearAllAndType(text);

    await pressButton('Clear all local data');

    expect(screen.getByText('Start fresh')).toBeOnTheScreen();
    expect(await listMemberRows(device)).toEqual([]);
  },
);

it('reports a failure', async () => {
  const device = await openClearAllAndType('DELETE');
  failStatements(device, /update "profile"/);

  await pressButton('Clear all local data');

  expect(screen.getByText('Not everything was erased')).toBeOnTheScreen();
});
