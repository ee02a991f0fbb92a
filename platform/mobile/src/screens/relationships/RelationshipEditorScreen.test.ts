import { screen } from '@testing-library/react-native';
import { createMemberFixture } from '@withal/test/factories/members';
import { createRelationshipFixture } from '@withal/test/factories/relationships';
import { enterText, pressButton, pressControl } from '@withal/test/support/app';
import { createDevice } from '@withal/test/support/device';
import { launchMemberDetail } from '@withal/test/support/memberScreens';

/** Opens the detail of Wren, whom Ash protects. */
const openProtectedMember = async () => {
  const device = await createDevice();
  const wren = await createMemberFixture(device, { name: 'Wren' });
  const ash = await createMemberFixture(device, { name: 'Ash' });
  await createRelationshipFixture(device, {
    sourceMemberId: ash.id,
    targetMemberId: wren.id,
    type: 'protects',
  });
  await launchMemberDetail(device, 'Wren');
};

const startRelationshipWithAsh = async (typeLabel) => {
  await pressButton('Add relationship');
  await pressControl('radio', typeLabel);
  await pressButton('Choose a member');
  await pressControl('radio', /Ash/);
};

const openExistingRelationship = async () => {
  await pressButton('Protected by Ash');
  await pressButton('Edit relationship');
};

it.each(['Protects', 'Cared for by', 'Friend of'])(
  'adds the relationship "%s"',
  async (typeLabel) => {
    await openProtectedMember();
    await startRelationshipWithAsh(typeLabel);

    await pressButton('Save');

    expect(
      screen.getByRole('button', { name: `${typeLabel} Ash` }),
    ).toBeOnTheScreen();
  },
);

it('adds a relationship with a custom label', async () => {
  await openProtectedMember();
  await startRelationshipWithAsh('Something else');

  await enterText('In your own words', 'Twin');
  await pressButton('Save');

  expect(screen.getByRole('button', { name: 'Twin Ash' })).toBeOnTheScreen();
});

it('requires the custom label', async () => {
  await openProtectedMember();
  await startRelationshipWithAsh('Something else');

  await pressButton('Save');

  expect(screen.getByRole('alert')).toHaveTextContent('This can’t be empty.');
});

it('requires the other member', async () => {
  await openProtectedMember();
  await pressButton('Add relationship');

  await pressButton('Save');

  expect(screen.getByRole('alert')).toHaveTextContent(
    'Choose who this is with.',
  );
});

it('does not offer the member as their own relation', async () => {
  await openProtectedMember();
  await pressButton('Add relationship');

  await pressButton('Choose a member');

  expect(screen.getByRole('radio')).toHaveTextContent(/Ash/);
});

it('refuses a duplicate', async () => {
  await openProtectedMember();
  await startRelationshipWithAsh('Protected by');

  await pressButton('Save');

  expect(screen.getByRole('alert')).toHaveTextContent(/already have/);
});

it('clears the duplicate error when the type changes', async () => {
  await openProtectedMember();
  await startRelationshipWithAsh('Protected by');
  await pressButton('Save');

  await pressControl('radio', 'Friend of');

  expect(screen.queryByRole('alert')).toBeNull();
});

it('shows the inverse on the detail of the other member', async () => {
  await openProtectedMember();

  await pressButton('Protected by Ash');
  await pressButton('View Ash');

  expect(
    screen.getByRole('button', { name: 'Protects Wren' }),
  ).toBeOnTheScreen();
});

it('keeps the direction of a relationship that is saved unchanged', async () => {
  await openProtectedMember();
  await openExistingRelationship();

  await pressButton('Save');

  expect(
    screen.getByRole('button', { name: 'Protected by Ash' }),
  ).toBeOnTheScreen();
});

it('changes the type', async () => {
  await openProtectedMember();
  await openExistingRelationship();

  await pressControl('radio', 'Works with');
  await pressButton('Save');

  expect(screen.getByRole('button', { name: /Ash/ })).toHaveAccessibleName(
    'Works with Ash',
  );
});

it('removes a relationship after a confirmation', async () => {
  await openProtectedMember();
  await openExistingRelationship();

  await pressButton('Remove relationship');
  await pressButton('Remove');

  expect(screen.getByText('No relationships yet')).toBeOnTheScreen();
});
