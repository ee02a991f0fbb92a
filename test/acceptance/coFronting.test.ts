import { screen } from '@testing-library/react-native';
import { listOpenSessions } from '@withal/core/sessions';
import { createMemberFixture } from '../factories/members';
import { pressControl, renderApp } from '../support/app';
import { createDevice } from '../support/device';

it('lets two members front at once', async () => {
  const device = await createDevice();
  await createMemberFixture(device, { name: 'Ash' });
  await createMemberFixture(device, { name: 'Bo' });
  await renderApp(device);

  await pressControl('switch', 'Ash');
  await pressControl('switch', 'Bo');

  expect(screen.getByRole('switch', { name: 'Ash is fronting' })).toBeChecked();
  expect(screen.getByRole('switch', { name: 'Bo is fronting' })).toBeChecked();
  expect(await listOpenSessions(device.database)).toHaveLength(2);
});
