import { screen } from '@testing-library/react-native';
import { loadDemoData } from '@withal/core/demo';
import { listMembers } from '@withal/core/members';
import { createMemberFixture } from '../factories/members';
import { pressButton, renderApp } from '../support/app';
import { createNewDevice } from '../support/device';

it("leaves only the user's member after Remove demo data", async () => {
  const device = await createNewDevice();
  await loadDemoData(device);
  const ownMember = await createMemberFixture(device, { name: 'Robin' });
  await renderApp(device);

  await pressButton('Remove demo data');
  await pressButton('Remove');

  expect(screen.getByRole('switch')).toHaveAccessibleName('Robin');
  expect(await listMembers(device.database)).toEqual([ownMember]);
});
