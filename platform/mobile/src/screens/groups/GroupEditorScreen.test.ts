import { screen } from '@testing-library/react-native';
import { PALETTE } from '@withal/common';
import { listGroups } from '@withal/core/groups';
import { createGroupFixture } from '@withal/test/factories/groups';
import { createMemberFixture } from '@withal/test/factories/members';
import {
  advanceTimers,
  enterText,
  pressButton,
  pressControl,
} from '@withal/test/support/app';
import { createDevice } from '@withal/test/support/device';
import { launchMembersTab } from '@withal/test/support/memberScreens';
import {
  delayStatements,
  failStatements,
} from '@withal/test/support/sqlFaults';

const launchGroupList = async (device) => {
  await launchMembersTab(device);
  await pressControl('radio', 'Groups');
};

describe('a new group', () => {
  const openEditorWithName = async (name) => {
    const device = await createDevice();
    const member = await createMemberFixture(device, { name: 'Pip' });
    await launchGroupList(device);
    await pressButton('New group');
    await enterText('Name', name);
    return { device, member };
  };

  it('is saved with its name, colour and members', async () => {
    const { device, member } = await openEditorWithName('Littles');

    await pressControl('radio', 'Amber');
    await pressButton('Add members');
    await pressControl('checkbox', /Pip/);
    await pressButton('Done');
    await pressButton('Save');

    expect(await listGroups(device.database)).toMatchObject([
      { name: 'Littles', color: PALETTE.amber, memberIds: [member.id] },
    ]);
  });

  it.each([
    [' ', 'This can’t be empty.'],
    ['a'.repeat(61), 'Use 60 characters or fewer.'],
  ])('is refused with the name "%s"', async (name, expectedMessage) => {
    await openEditorWithName(name);

    await pressButton('Save');

    expect(screen.getByRole('alert')).toHaveTextContent(expectedMessage);
  });

  it('is created once when Save is pressed twice', async () => {
    const { device } = await openEditorWithName('Littles');
    delayStatements(device, /insert into "groups"/, 500);

    await pressButton('Save');
    await pressButton('Save');
    await advanceTimers(1_000);

    expect(await listGroups(device.database)).toHaveLength(1);
  });

  it('keeps the typed name after a failed write', async () => {
    const { device } = await openEditorWithName('Littles');
    failStatements(device, /insert/i);

    await pressButton('Save');

    expect(screen.getByText(/couldn’t be saved/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Littles');
  });
});

describe('an existing group', () => {
  const openEditor = async () => {
    const device = await createDevice();
    const pip = await createMemberFixture(device, { name: 'Pip' });
    const bo = await createMemberFixture(device, { name: 'Bo' });
    await createGroupFixture(device, {
      name: 'Littles',
      memberIds: [pip.id, bo.id],
    });
    await launchGroupList(device);
    await pressButton(/Littles/);
  };

  it('shows its new member count after a member is removed', async () => {
    await openEditor();

    await pressButton('Remove Pip');
    await pressButton('Save');

    expect(screen.getByRole('button', { name: /1 member/ })).toBeOnTheScreen();
  });

  it('asks before discarding a change of members', async () => {
    await openEditor();
    await pressButton('Remove Pip');

    await pressButton('Close');

    expect(screen.getByText('Discard changes?')).toBeOnTheScreen();
  });

  it('leaves the list once it is archived', async () => {
    await openEditor();

    await pressButton('Archive');
    await pressButton('Archive');

    expect(screen.getByText('No groups yet')).toBeOnTheScreen();
  });

  it('is restored with its members on Undo', async () => {
    await openEditor();
    await pressButton('Archive');
    await pressButton('Archive');

    await pressButton('Undo');

    expect(screen.getByRole('button', { name: /2 members/ })).toBeOnTheScreen();
  });
});
