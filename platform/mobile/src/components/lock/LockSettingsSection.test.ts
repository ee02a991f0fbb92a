import { screen } from '@testing-library/react-native';
import { SECOND_MS } from '@withal/common';
import { getLockSettings } from '@withal/core/lock';
import { pressButton, pressControl, renderApp } from '@withal/test/support/app';
import { backgroundApp } from '@withal/test/support/appState';
import { createDevice } from '@withal/test/support/device';
import {
  createLockedDevice,
  queryLockScreen,
  renderUnlockedApp,
} from '@withal/test/support/lock';

const getLockSwitch = () => screen.getByRole('switch', { name: 'App lock' });

describe('with the lock off', () => {
  const openSettings = async (authenticatorState = {}) => {
    const device = await createDevice();
    Object.assign(device.authenticator, authenticatorState);
    await renderApp(device);
    await pressButton('Settings');
    return device;
  };

  it('enables the lock after one successful authentication', async () => {
    const device = await openSettings();

    await pressControl('switch', 'App lock');

    expect(getLockSwitch()).toBeChecked();
    expect(device.authenticator.promptCount).toBe(1);
  });

  it('applies the enabled lock without a restart', async () => {
    const device = await openSettings();
    await pressControl('switch', 'App lock');

    await backgroundApp(device);

    expect(queryLockScreen()).toBeVisible();
  });

  it('leaves the lock off after a failed authentication', async () => {
    await openSettings({ result: 'failed' });

    await pressControl('switch', 'App lock');

    expect(getLockSwitch()).not.toBeChecked();
    expect(screen.getByText(/couldn’t confirm it’s you/)).toBeOnTheScreen();
  });

  it('disables the switch and gives the reason without a passcode', async () => {
    await openSettings({ isPasscodeSet: false });

    expect(getLockSwitch()).toBeDisabled();
    expect(screen.getByText('Set a phone passcode first.')).toBeVisible();
  });

  it('enables the switch when the user returns with a passcode', async () => {
    const device = await openSettings({ isPasscodeSet: false });
    device.authenticator.isPasscodeSet = true;

    await backgroundApp(device);

    expect(getLockSwitch()).toBeEnabled();
  });
});

describe('with the lock on', () => {
  let device;

  const selectGracePeriod = async (label: string) => {
    await pressButton(/^Lock after/);
    await pressControl('radio', label);
  };

  beforeEach(async () => {
    device = await createLockedDevice();
    await renderUnlockedApp(device);
    await pressButton('Settings');
  });

  it('disables the lock after a successful authentication', async () => {
    await pressControl('switch', 'App lock');

    expect(getLockSwitch()).not.toBeChecked();
  });

  it('keeps the lock on after a cancelled authentication', async () => {
    device.authenticator.result = 'cancelled';

    await pressControl('switch', 'App lock');

    expect(getLockSwitch()).toBeChecked();
  });

  it('disables the lock after the passcode was removed', async () => {
    await selectGracePeriod('1 minute');
    device.authenticator.isPasscodeSet = false;
    await backgroundApp(device);

    await pressControl('switch', 'App lock');

    expect(getLockSwitch()).not.toBeChecked();
  });

  it('stores the selected grace period', async () => {
    await selectGracePeriod('5 minutes');

    expect((await getLockSettings(device.database)).lockGraceSec).toBe(300);
  });

  it('applies the selected grace period without a restart', async () => {
    await selectGracePeriod('1 minute');

    await backgroundApp(device, 30 * SECOND_MS);

    expect(queryLockScreen()).toBeNull();
  });

  it('keeps the grace period after a failed authentication', async () => {
    device.authenticator.result = 'failed';

    await selectGracePeriod('5 minutes');

    expect(screen.getByText('Immediately')).toBeVisible();
  });

  it('locks on Lock now', async () => {
    await pressButton('Lock now');

    expect(queryLockScreen()).toBeVisible();
  });
});
