import { screen } from '@testing-library/react-native';
import { PALETTE } from '@withal/common';
import { listMembers } from '@withal/core/members';
import { createGroupFixture } from '@withal/test/factories/groups';
import {
  createDemoMemberFixture,
  createMemberFixture,
} from '@withal/test/factories/members';
import {
  advanceTimers,
  enterText,
  pressButton,
  pressControl,
} from '@withal/test/support/app';
import { createDevice } from '@withal/test/support/device';
import {
  launchMemberEditor,
  launchNewMemberEditor,
} from '@withal/test/support/memberScreens';
import {
  delayStatements,
  failStatements,
} from '@withal/test/support/sqlFaults';

describe('a new member', () => {
  const openEditorWithName = async (name) => {
    const device = await createDevice();
    await launchNewMemberEditor(device);
    await enterText('Name', name);
    return device;
  };

  it('is saved with every field', async () => {
    const device = await createDevice();
    const group = await createGroupFixture(device, { name: 'Protectors' });
    await launchNewMemberEditor(device);

    await enterText('Name', 'Ash');
    await enterText('Pronouns', 'he/him');
    await enterText('Role', 'Protector');
    await enterText('Description', 'Steps in when things get loud.');
    await pressControl('radio', 'Indigo');
    await pressButton('Emoji');
    await pressControl('radio', '🦊');
    await pressControl('checkbox', 'Protectors');
    await pressControl('switch', 'Resting');
    await pressButton('Save');

    expect(await listMembers(device.database)).toMatchObject([
      {
        name: 'Ash',
        pronouns: 'he/him',
        role: 'Protector',
        description: 'Steps in when things get loud.',
        color: PALETTE.indigo,
        emoji: '🦊',
        groupIds: [group.id],
        isDormant: true,
      },
    ]);
  });

  it('starts with the least used colour', async () => {
    const device = await createDevice();
    await createMemberFixture(device, { color: PALETTE.coral });

    await launchNewMemberEditor(device);

    expect(screen.getByRole('radio', { name: 'Amber' })).toBeChecked();
  });

  it('is created once, one step from the list, when Save is pressed twice', async () => {
    const device = await openEditorWithName('Ash');
    delayStatements(device, /insert into "members"/, 500);

    await pressButton('Save');
    await pressButton('Save');
    await advanceTimers(1_000);
    await pressButton('Back');

    expect(await listMembers(device.database)).toHaveLength(1);
    expect(screen.getByRole('heading', { name: 'Members' })).toBeOnTheScreen();
  });

  it.each([
    [' ', 'This can’t be empty.'],
    ['a'.repeat(61), 'Use 60 characters or fewer.'],
  ])('is refused with the name "%s"', async (name, expectedMessage) => {
    const device = await openEditorWithName(name);

    await pressButton('Save');

    expect(screen.getByRole('alert')).toHaveTextContent(expectedMessage);
    expect(await listMembers(device.database)).toEqual([]);
  });

  it('is accepted with a name of 60 emoji', async () => {
    const name = '🦊'.repeat(60);
    await openEditorWithName(name);

    await pressButton('Save');

    expect(screen.getByRole('heading', { name })).toBeOnTheScreen();
  });

  it('is refused with an incomplete hex code', async () => {
    await openEditorWithName('Ash');
    await pressControl('radio', 'Custom colour');
    await enterText('Hex code', '#12');

    await pressButton('Save');

    expect(screen.getByRole('alert')).toHaveTextContent(/Use a hex code/);
  });

  it('keeps the typed name after a failed write', async () => {
    const device = await openEditorWithName('Ash');
    failStatements(device, /insert/i);

    await pressButton('Save');

    expect(screen.getByText(/couldn’t be saved/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Ash');
  });

  it('is not discarded without a confirmation', async () => {
    await openEditorWithName('Ash');

    await pressButton('Close');

    expect(screen.getByText('Discard changes?')).toBeOnTheScreen();
  });
});

describe('an existing member', () => {
  const openEditor = async (fields = {}) => {
    const device = await createDevice();
    await createMemberFixture(device, { name: 'Wren', ...fields });
    await launchMemberEditor(device, 'Wren');
    return device;
  };

  it('shows a saved change in Member detail', async () => {
    await openEditor();

    await enterText('Name', 'Robin');
    await pressButton('Save');

    expect(screen.getByRole('heading', { name: 'Robin' })).toBeOnTheScreen();
  });

  it('goes back one step when Save is pressed twice', async () => {
    const device = await openEditor();
    delayStatements(device, /update "members"/, 500);

    await pressButton('Save');
    await pressButton('Save');
    await advanceTimers(1_000);

    expect(screen.getByRole('heading', { name: 'Wren' })).toBeOnTheScreen();
  });

  it('closes without a confirmation when nothing changed', async () => {
    await openEditor();

    await pressButton('Close');

    expect(screen.getByRole('heading', { name: 'Wren' })).toBeOnTheScreen();
  });

  it.each([
    ['Pronouns', 'pronouns'],
    ['Role', 'role'],
    ['Description', 'description'],
  ])('keeps %s empty once it is cleared', async (label, fieldName) => {
    await openEditor({ [fieldName]: 'any' });

    await enterText(label, '');
    await pressButton('Save');
    await pressButton('Edit');

    expect(screen.getByLabelText(label)).toHaveDisplayValue('');
  });

  it('takes a typed emoji', async () => {
    const device = await openEditor();

    await pressButton('Emoji');
    await enterText('Or type any emoji', '🧑🏽‍🚀');
    await pressButton('Save');

    expect(await listMembers(device.database)).toMatchObject([{ emoji: '🧑🏽‍🚀' }]);
  });

  it('has no emoji once it is removed', async () => {
    const device = await openEditor({ emoji: '🌿' });

    await pressButton('Emoji');
    await pressButton('Remove emoji');
    await pressButton('Save');

    expect(await listMembers(device.database)).toMatchObject([{ emoji: null }]);
  });

  it('is identified as demo data', async () => {
    const device = await createDevice();
    await createDemoMemberFixture(device, { name: 'Wren' });

    await launchMemberEditor(device, 'Wren');

    expect(screen.getByText(/This is demo data/)).toBeOnTheScreen();
  });
});
