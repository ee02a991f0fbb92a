import { screen } from '@testing-library/react-native';
import { MINUTE_MS } from '@withal/common';
import { findSession } from '@withal/core/sessions';
import { createMemberFixture } from '../factories/members';
import { createSessionFixture } from '../factories/sessions';
import { openTab, pressButton, pressControl, renderApp } from '../support/app';
import { createDevice } from '../support/device';

it('ends a session and shows its length in Member detail', async () => {
  const device = await createDevice();
  const now = device.clock.getTime();
  const member = await createMemberFixture(device, { name: 'Ash' });
  const session = await createSessionFixture(device, {
    memberId: member.id,
    startAt: now - 5 * MINUTE_MS,
    endAt: null,
  });
  await renderApp(device);

  await pressControl('switch', 'Ash is fronting');
  await openTab('Members');
  await pressButton(/Ash/);

  expect(await findSession(device.database, session.id)).toMatchObject({
    endAt: now,
  });
  expect(screen.getByLabelText('Total front: 5m')).toBeOnTheScreen();
});
