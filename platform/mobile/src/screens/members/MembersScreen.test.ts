import { screen, within } from '@testing-library/react-native';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '@withal/common';
import { toggleFronting } from '@withal/core/sessions';
import { createGroupFixture } from '@withal/test/factories/groups';
import { createMemberFixture } from '@withal/test/factories/members';
import { createSessionFixture } from '@withal/test/factories/sessions';
import { enterText, pressButton, pressControl } from '@withal/test/support/app';
import { createDevice } from '@withal/test/support/device';
import { launchMembersTab } from '@withal/test/support/memberScreens';
import { failStatements } from '@withal/test/support/sqlFaults';

const createDeviceWithMembers = async (names) => {
  const device = await createDevice();
  const members = [];
  for (const name of names) {
    members.push(await createMemberFixture(device, { name }));
  }
  return { device, members };
};

const getRowIndex = (element) =>
  element.props.index ?? getRowIndex(element.parent);

/** FlashList positions recycled rows by index, not by their order in the tree. */
const getRowTexts = (pattern) =>
  screen
    .queryAllByText(pattern)
    .sort((left, right) => getRowIndex(left) - getRowIndex(right))
    .map(({ props }) => props.children);

it('sorts names naturally, ignoring case and accents', async () => {
  const { device } = await createDeviceWithMembers([
    'Part 10',
    'Part 2',
    'ash',
    'Émile',
  ]);

  await launchMembersTab(device);

  expect(getRowTexts(/Part|ash|Émile/)).toEqual([
    'ash',
    'Émile',
    'Part 2',
    'Part 10',
  ]);
});

it('finds an accented name without typing the accent', async () => {
  const { device } = await createDeviceWithMembers(['ash', 'Émile']);
  await launchMembersTab(device);

  await enterText('Search members', 'emile');

  expect(getRowTexts(/ash|Émile/)).toEqual(['Émile']);
});

it('uses a whole leading emoji as the initial', async () => {
  const { device } = await createDeviceWithMembers(['🦊 Kit']);

  await launchMembersTab(device);

  const row = within(screen.getByRole('button', { name: /Kit/ }));
  expect(
    row.getByText('🦊', { includeHiddenElements: true }),
  ).toBeOnTheScreen();
});

it('sorts by last fronted', async () => {
  const {
    device,
    members: [, bo, juno],
  } = await createDeviceWithMembers(['Ash', 'Bo', 'Juno']);
  await createSessionFixture(device, { memberId: bo.id });
  await toggleFronting(device, juno.id);
  await launchMembersTab(device);

  await pressButton('Sort members');
  await pressControl('radio', 'Last fronted');

  expect(getRowTexts(/Ash|Bo|Juno/)).toEqual(['Juno', 'Bo', 'Ash']);
});

it('marks a member who is fronting', async () => {
  const { device, members } = await createDeviceWithMembers(['Ash']);
  await toggleFronting(device, members[0].id);

  await launchMembersTab(device);

  expect(screen.getByRole('button', { name: /Ash/ })).toHaveTextContent(
    /Fronting/,
  );
});

it.each([
  ['Just now', 0],
  ['12m ago', 12 * MINUTE_MS],
  ['3h ago', 3 * HOUR_MS],
  ['Yesterday', 16 * HOUR_MS],
  ['Dec 9, 2026', 30 * DAY_MS],
])(
  'shows the end of the last session as "%s"',
  async (expectedText, elapsedMs) => {
    const { device, members } = await createDeviceWithMembers(['Ash']);
    const endAt = device.clock.getTime() - elapsedMs;
    await createSessionFixture(device, {
      memberId: members[0].id,
      startAt: endAt - HOUR_MS,
      endAt,
    });

    await launchMembersTab(device);

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  },
);

it('lists dormant members last, under their own heading', async () => {
  const { device } = await createDeviceWithMembers(['Wren']);
  await createMemberFixture(device, { name: 'Ash', isDormant: true });

  await launchMembersTab(device);

  expect(getRowTexts(/Ash|Wren|Resting/)).toEqual(['Wren', 'Resting', 'Ash']);
});

it('loads the list on retry after a failed read', async () => {
  const { device } = await createDeviceWithMembers(['Ash']);
  const removeFailure = failStatements(device, /AS lastEndAt/);
  await launchMembersTab(device);
  removeFailure();

  await pressButton('Try again');

  expect(screen.getByText('Ash')).toBeOnTheScreen();
});

describe('the group filter', () => {
  const filterByLittles = async () => {
    const {
      device,
      members: [, bo],
    } = await createDeviceWithMembers(['Ash', 'Bo']);
    await createGroupFixture(device, { name: 'Littles', memberIds: [bo.id] });
    await launchMembersTab(device);
    await pressControl('radio', 'Littles');
  };

  it('lists only the members of the group', async () => {
    await filterByLittles();

    expect(getRowTexts(/Ash|Bo/)).toEqual(['Bo']);
  });

  it('can be cleared from a search without results', async () => {
    await filterByLittles();
    await enterText('Search members', 'ash');

    await pressButton('Search everyone');

    expect(getRowTexts(/Ash|Bo/)).toEqual(['Ash']);
  });

  it('stops applying once the group is archived', async () => {
    await filterByLittles();
    await pressControl('radio', 'Groups');
    await pressButton(/Littles/);

    await pressButton('Archive');
    await pressButton('Archive');
    await pressControl('radio', 'Members');

    expect(getRowTexts(/Ash|Bo/)).toEqual(['Ash', 'Bo']);
  });
});
