import { screen } from '@testing-library/react-native';
import { MINUTE_MS, SECOND_MS } from '@withal/common';
import { listOpenSessions, toggleFronting } from '@withal/core/sessions';
import { createMemberFixture } from '@withal/test/factories/members';
import {
  advanceTimers,
  enterText,
  pressButton,
  pressControl,
  renderApp,
} from '@withal/test/support/app';
import { createDevice } from '@withal/test/support/device';
import { failStatements } from '@withal/test/support/sqlFaults';

/** Ash is fronting, Émile is not, and Moss is dormant. */
const createPopulatedDevice = async () => {
  const device = await createDevice();
  const ash = await createMemberFixture(device, { name: 'Ash' });
  await createMemberFixture(device, { name: 'Émile' });
  await createMemberFixture(device, { name: 'Moss', isDormant: true });
  await toggleFronting(device, ash.id);
  return device;
};

const openHome = async () => {
  const device = await createPopulatedDevice();
  await renderApp(device);
  return device;
};

const listSwitchLabels = () =>
  screen.queryAllByRole('switch').map(({ props }) => props.accessibilityLabel);

it('lists fronters, then the members that are not dormant', async () => {
  await openHome();

  expect(listSwitchLabels()).toEqual(['Ash is fronting', 'Ash', 'Émile']);
});

it('updates the duration as time passes', async () => {
  const device = await openHome();

  device.clock.advanceTime(48 * MINUTE_MS);
  await advanceTimers(SECOND_MS);

  expect(screen.getByText('48m since 3:00 PM')).toBeOnTheScreen();
});

it('ends a session from the fronter chip', async () => {
  await openHome();

  await pressControl('switch', 'Ash is fronting');

  expect(screen.getByText('No one is fronting')).toBeOnTheScreen();
});

it('reopens the same session on Undo', async () => {
  const device = await openHome();
  const expectedSessions = await listOpenSessions(device.database);
  await pressControl('switch', 'Ash is fronting');

  await pressButton('Undo');

  expect(await listOpenSessions(device.database)).toEqual(expectedSessions);
});

it('plays a haptic on a toggle', async () => {
  const device = await openHome();

  await pressControl('switch', 'Émile');

  expect(device.haptics.playLightImpact).toHaveBeenCalledTimes(1);
});

it('reports a toggle that could not be written', async () => {
  const device = await openHome();
  failStatements(device, /insert/i);

  await pressControl('switch', 'Émile');

  expect(screen.getByText(/couldn’t be saved/)).toBeOnTheScreen();
  expect(screen.getByRole('switch', { name: 'Émile' })).not.toBeChecked();
});

it('loads again after a failed read', async () => {
  const device = await createPopulatedDevice();
  const stopFailing = failStatements(device, /sessionsOpen/);
  await renderApp(device);
  stopFailing();

  await pressButton('Try again');

  expect(listSwitchLabels()).toContain('Ash is fronting');
});

describe('search', () => {
  it.each([
    ['emile', ['Émile']],
    ['moss', ['Moss']],
  ])('finds "%s"', async (query, expectedNames) => {
    await openHome();

    await enterText('Search members', query);

    expect(listSwitchLabels()).toEqual(expectedNames);
  });

  it('says when nobody matches', async () => {
    await openHome();

    await enterText('Search members', 'zz');

    expect(screen.getByText('No one found')).toBeOnTheScreen();
  });
});

describe('Switch', () => {
  const selectOnlyEmile = async () => {
    await pressButton('Switch');
    await pressButton('Clear');
    await pressControl('checkbox', 'Émile');
  };

  it('replaces the fronters', async () => {
    await openHome();
    await selectOnlyEmile();

    await pressButton('Switch');

    expect(listSwitchLabels()).toEqual(['Émile is fronting', 'Ash', 'Émile']);
  });

  it('restores the previous fronters on Undo', async () => {
    await openHome();
    await selectOnlyEmile();
    await pressButton('Switch');

    await pressButton('Undo');

    expect(listSwitchLabels()).toEqual(['Ash is fronting', 'Ash', 'Émile']);
  });

  it('changes nothing when the picker is closed', async () => {
    await openHome();
    await selectOnlyEmile();

    await pressButton('Close');

    expect(listSwitchLabels()).toEqual(['Ash is fronting', 'Ash', 'Émile']);
  });
});
