import { screen } from '@testing-library/react-native';
import { MINUTE_MS } from '@withal/common';
import { archiveMember, deleteMemberPermanently } from '@withal/core/members';
import { listOpenSessions } from '@withal/core/sessions';
import { createGroupFixture } from '@withal/test/factories/groups';
import { createMemberFixture } from '@withal/test/factories/members';
import { createNoteFixture } from '@withal/test/factories/notes';
import {
  createSessionFixture,
  getHourInterval,
} from '@withal/test/factories/sessions';
import {
  advanceTimers,
  pressButton,
  pressControl,
} from '@withal/test/support/app';
import { createDevice } from '@withal/test/support/device';
import {
  launchMemberDetail,
  launchMembersTab,
} from '@withal/test/support/memberScreens';

const createDeviceWithMember = async (fields = {}) => {
  const device = await createDevice();
  const member = await createMemberFixture(device, { name: 'Wren', ...fields });
  return { device, memberId: member.id };
};

it('shows the profile', async () => {
  const { device, memberId } = await createDeviceWithMember({
    pronouns: 'they/them',
    role: 'Host',
    description: 'Likes mint tea.',
  });
  await createGroupFixture(device, {
    name: 'Daily life',
    memberIds: [memberId],
  });

  await launchMemberDetail(device, 'Wren');

  expect(screen.getByText('they/them · Host')).toBeOnTheScreen();
  expect(screen.getByText('Likes mint tea.')).toBeOnTheScreen();
  expect(screen.getByText('Daily life')).toBeOnTheScreen();
});

it('expands a long description', async () => {
  const { device } = await createDeviceWithMember({
    description: 'Likes mint tea. '.repeat(50),
  });
  await launchMemberDetail(device, 'Wren');

  await pressButton('Show more');

  expect(
    screen.getByText(/Likes mint tea/).props.numberOfLines,
  ).toBeUndefined();
});

it('shows the totals', async () => {
  const { device, memberId } = await createDeviceWithMember();
  await createSessionFixture(device, { memberId, ...getHourInterval(9, 11) });
  await createSessionFixture(device, {
    memberId,
    ...getHourInterval(14, null),
  });
  await createNoteFixture(device, { memberIds: [memberId] });

  await launchMemberDetail(device, 'Wren');

  expect(screen.getByLabelText('Total front: 3h')).toBeOnTheScreen();
  expect(screen.getByLabelText('Sessions: 2')).toBeOnTheScreen();
  expect(screen.getByLabelText('Note: 1')).toBeOnTheScreen();
});

it('starts a session from the toggle', async () => {
  const { device, memberId } = await createDeviceWithMember();
  await launchMemberDetail(device, 'Wren');

  await pressControl('switch', 'Wren is fronting');

  expect(await listOpenSessions(device.database)).toMatchObject([{ memberId }]);
  expect(screen.getByRole('switch')).toBeChecked();
});

it('updates the durations while the member is fronting', async () => {
  const { device, memberId } = await createDeviceWithMember();
  await createSessionFixture(device, {
    memberId,
    ...getHourInterval(14, null),
  });
  await launchMemberDetail(device, 'Wren');

  device.clock.advanceTime(5 * MINUTE_MS);
  await advanceTimers(1_000);

  expect(screen.getByText('Fronting for 1h 5m')).toBeOnTheScreen();
  expect(screen.getByLabelText('Total front: 1h 5m')).toBeOnTheScreen();
});

it('says so when the member no longer exists', async () => {
  const { device, memberId } = await createDeviceWithMember();
  await launchMembersTab(device);
  await archiveMember(device, memberId);
  await deleteMemberPermanently(device, memberId);

  await pressButton(/Wren/);

  expect(screen.getByText('This is no longer here')).toBeOnTheScreen();
});

describe('an archived member', () => {
  const openArchivedMember = async () => {
    const { device, memberId } = await createDeviceWithMember();
    await launchMembersTab(device);
    // The list has already loaded, so it still shows the member's row.
    await archiveMember(device, memberId);
    await pressButton(/Wren/);
  };

  it('shows the deletion date', async () => {
    await openArchivedMember();

    expect(screen.getByText(/for good on February 7, 2027/)).toBeOnTheScreen();
  });

  it.each([
    ['button', 'Edit'],
    ['button', 'Add relationship'],
    ['switch', 'Wren is fronting'],
  ])('has no %s "%s"', async (role, name) => {
    await openArchivedMember();

    expect(screen.queryByRole(role, { name })).toBeNull();
  });

  it('is editable again after Restore', async () => {
    await openArchivedMember();

    await pressButton('Restore');

    expect(screen.getByRole('button', { name: 'Edit' })).toBeOnTheScreen();
  });
});
