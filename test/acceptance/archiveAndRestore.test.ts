import { screen } from '@testing-library/react-native';
import { findSession } from '@withal/core/sessions';
import { createMemberFixture } from '../factories/members';
import { createSessionFixture } from '../factories/sessions';
import { openTab, pressButton } from '../support/app';
import { createDevice } from '../support/device';
import {
  openRecentlyDeleted,
  renderMemberDetail,
} from '../support/sessionScreens';

const archiveFrontingMember = async () => {
  const device = await createDevice();
  const { id: memberId } = await createMemberFixture(device, { name: 'Wren' });
  const session = await createSessionFixture(device, { memberId, endAt: null });
  await renderMemberDetail(device);
  await pressButton(/^Edit/);
  await pressButton('Archive');
  // The confirmation's button has the same label.
  await pressButton('Archive');
  return { device, session };
};

it('ends the session of a fronting member who is archived', async () => {
  const { device, session } = await archiveFrontingMember();

  expect(await findSession(device.database, session.id)).toMatchObject({
    endAt: device.clock.getTime(),
  });
});

it('lists a restored member again, not fronting', async () => {
  await archiveFrontingMember();
  await openTab('Home');
  await openRecentlyDeleted();

  await pressButton('Restore Wren');
  await pressButton('Back');
  await pressButton('Back');

  expect(screen.getByRole('switch', { name: 'Wren' })).not.toBeChecked();
  await openTab('Members');
  expect(screen.getByRole('button', { name: /^Wren/ })).toBeOnTheScreen();
});
