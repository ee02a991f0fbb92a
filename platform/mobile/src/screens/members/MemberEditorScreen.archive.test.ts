import { screen } from '@testing-library/react-native';
import { listMembers } from '@withal/core/members';
import { createMemberFixture } from '@withal/test/factories/members';
import {
  createSessionFixture,
  getHourInterval,
} from '@withal/test/factories/sessions';
import { enterText, pressButton } from '@withal/test/support/app';
import { createDevice } from '@withal/test/support/device';
import { launchMemberEditor } from '@withal/test/support/memberScreens';

const openEditorWithTwoSessions = async (fields = {}) => {
  const device = await createDevice();
  const { id: memberId } = await createMemberFixture(device, {
    name: 'Wren',
    ...fields,
  });
  await createSessionFixture(device, { memberId, ...getHourInterval(9, 10) });
  await createSessionFixture(device, { memberId, ...getHourInterval(11, 12) });
  await launchMemberEditor(device, 'Wren');
  return device;
};

it('gives the session count and the deletion date before archiving', async () => {
  await openEditorWithTwoSessions();

  await pressButton('Archive');

  expect(
    screen.getByText(/2 sessions .* deleted for good on February 7, 2027/),
  ).toBeOnTheScreen();
});

it('returns to the list, without the member, after archiving', async () => {
  await openEditorWithTwoSessions();

  await pressButton('Archive');
  await pressButton('Archive');

  expect(screen.getByText('No members yet')).toBeOnTheScreen();
});

it('restores the member on Undo', async () => {
  await openEditorWithTwoSessions();
  await pressButton('Archive');
  await pressButton('Archive');

  await pressButton('Undo');

  expect(screen.getByRole('button', { name: /Wren/ })).toBeOnTheScreen();
});

it('warns that archiving discards unsaved changes', async () => {
  await openEditorWithTwoSessions();
  await enterText('Role', 'Host');

  await pressButton('Archive');

  expect(screen.getByText(/discards the changes/)).toBeOnTheScreen();
});

it('saves the changes with isDormant on Mark as resting', async () => {
  const device = await openEditorWithTwoSessions();
  await enterText('Role', 'Host');

  await pressButton('Archive');
  await pressButton('Mark as resting');

  expect(await listMembers(device.database)).toMatchObject([
    { role: 'Host', isDormant: true, archivedAt: null },
  ]);
});

it('does not offer Mark as resting for a dormant member', async () => {
  await openEditorWithTwoSessions({ isDormant: true });

  await pressButton('Archive');

  expect(screen.getByText('Archive Wren?')).toBeOnTheScreen();
  expect(screen.queryByText('Mark as resting')).toBeNull();
});
