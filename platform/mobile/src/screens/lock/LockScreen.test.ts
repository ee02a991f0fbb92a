import { screen } from '@testing-library/react-native';
import { getLockSettings, PROMPT_RESULT_TIMEOUT_MS } from '@withal/core/lock';
import { LOCK_SETTINGS_QUERY } from '@withal/test/factories/lock';
import {
  advanceTimers,
  pressButton,
  renderApp,
} from '@withal/test/support/app';
import { backgroundApp } from '@withal/test/support/appState';
import {
  createLockedDevice,
  queryLockScreen,
  resolvePrompt,
} from '@withal/test/support/lock';
import { failStatements } from '@withal/test/support/sqlFaults';

it('does not prompt until Unlock is pressed', async () => {
  const device = await createLockedDevice();

  await renderApp(device);

  expect(device.authenticator.promptCount).toBe(0);
});

it.each([
  ['cancelled', 'Unlock was cancelled'],
  ['failed', 'That didn’t work'],
  ['lockedOut', 'Too many tries'],
] as const)(
  'explains the result %s and offers Unlock again',
  async (result, expectedTitle) => {
    const device = await createLockedDevice();
    device.authenticator.result = result;
    await renderApp(device);

    await pressButton('Unlock');

    expect(screen.getByText(expectedTitle)).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Unlock' })).toBeEnabled();
  },
);

it('still requires authentication after retrying a failed read', async () => {
  const device = await createLockedDevice();
  const restoreStatements = failStatements(device, LOCK_SETTINGS_QUERY);
  await renderApp(device);
  restoreStatements();

  await pressButton('Try again');

  expect(screen.getByRole('button', { name: 'Unlock' })).toBeVisible();
});

describe('after the passcode was removed', () => {
  let device;

  beforeEach(async () => {
    device = await createLockedDevice();
    device.authenticator.isPasscodeSet = false;
    await renderApp(device);
    await pressButton('Unlock');
  });

  it('explains the cause and stays locked', () => {
    expect(screen.getByText('This phone has no passcode')).toBeOnTheScreen();
    expect(queryLockScreen()).toBeVisible();
  });

  it('continues with the lock off', async () => {
    await pressButton('Continue without lock');

    expect(screen.getByRole('heading', { name: 'Harbor' })).toBeVisible();
    expect((await getLockSettings(device.database)).appLock).toBe(false);
  });

  it('does not continue without authentication once a passcode is set', async () => {
    device.authenticator.isPasscodeSet = true;
    device.authenticator.result = 'failed';

    await pressButton('Continue without lock');

    expect(queryLockScreen()).toBeVisible();
  });

  it('keeps the lock on when a new passcode unlocks', async () => {
    device.authenticator.isPasscodeSet = true;

    await pressButton('Try again');

    expect(screen.getByRole('heading', { name: 'Harbor' })).toBeVisible();
    expect((await getLockSettings(device.database)).appLock).toBe(true);
  });

  it('reports a failed write of the setting', async () => {
    failStatements(device, /^update "profile"/);

    await pressButton('Continue without lock');

    expect(
      screen.getByText('The lock couldn’t be turned off'),
    ).toBeOnTheScreen();
  });
});

describe('a prompt that is still pending after a return', () => {
  let device;

  beforeEach(async () => {
    device = await createLockedDevice();
    device.authenticator.result = 'pending';
    await renderApp(device);
    await pressButton('Unlock');
    await backgroundApp(device);
  });

  it('shows Unlock as busy before the timeout', () => {
    expect(screen.getByRole('button', { name: 'Unlock' })).toBeBusy();
  });

  it('asks for a restart after the timeout', async () => {
    await advanceTimers(PROMPT_RESULT_TIMEOUT_MS);

    expect(screen.getByText(/^Close Withal completely/)).toBeOnTheScreen();
  });

  it('offers Unlock again when a result arrives after the timeout', async () => {
    await advanceTimers(PROMPT_RESULT_TIMEOUT_MS);

    await resolvePrompt(device, 'cancelled');

    expect(screen.getByRole('button', { name: 'Unlock' })).toBeEnabled();
  });
});
