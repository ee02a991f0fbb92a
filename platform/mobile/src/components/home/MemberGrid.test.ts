import { createMemberFixture } from '@withal/test/factories/members';
import { pressControl, renderApp } from '@withal/test/support/app';
import { createDevice } from '@withal/test/support/device';
import * as memberAvatarModule from '../members/MemberAvatar';

it('re-renders no tile but the toggled one among 500 members', async () => {
  const device = await createDevice();
  for (let index = 1; index <= 500; index += 1) {
    await createMemberFixture(device, { name: `Part ${index}` });
  }
  // Each tile and fronter chip renders its MemberAvatar whenever it renders.
  const avatarSpy = jest.spyOn(memberAvatarModule, 'MemberAvatar');
  await renderApp(device);
  avatarSpy.mockClear();

  await pressControl('switch', 'Part 7');

  const renderedNames = avatarSpy.mock.calls.map(([{ member }]) => member.name);
  expect(new Set(renderedNames)).toEqual(new Set(['Part 7']));
});
