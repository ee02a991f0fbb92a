import { act, screen } from '@testing-library/react-native';
import { MINUTE_MS, SECOND_MS } from '@withal/common';
import { AccessibilityInfo, Keyboard, Platform } from 'react-native';
import { confirmAction } from '../../platform/mobile/src/lib/dialogs';
import { showToast } from '../../platform/mobile/src/lib/toasts';
import { LOCK_SETTINGS_QUERY } from '../factories/lock';
import { createMemberFixture } from '../factories/members';
import { advanceTimers, pressButton, renderApp } from '../support/app';
import {
  backgroundApp,
  closeSystemScreen,
  openSystemScreen,
  pressAndroidBack,
} from '../support/appState';
import { createDevice } from '../support/device';
import {
  createLockedDevice,
  queryLockScreen,
  renderUnlockedApp,
  resolvePrompt,
} from '../support/lock';
import { delayStatements, failStatements } from '../support/sqlFaults';

const PRIVATE_TEXT = /Harbor|Wren/;

const createDeviceWithMember = async (lockGraceSec = 0) => {
  const device = await createLockedDevice(lockGraceSec);
  await createMemberFixture(device, { name: 'Wren' });
  return device;
};

const queryMountedPrivateText = () =>
  screen.queryAllByText(PRIVATE_TEXT, { includeHiddenElements: true });

const openConfirmation = () =>
  act(async () => {
    void confirmAction({ title: 'Archive Wren?', confirmLabel: 'Archive' });
  });

describe('returning from the background', () => {
  it('shows the lock screen without a grace period', async () => {
    const device = await createDeviceWithMember();
    await renderUnlockedApp(device);

    await backgroundApp(device);

    expect(queryLockScreen()).toBeVisible();
  });

  it('keeps the content hidden after a failed authentication', async () => {
    const device = await createDeviceWithMember();
    await renderUnlockedApp(device);
    await backgroundApp(device);
    device.authenticator.result = 'failed';

    await pressButton('Unlock');

    expect(queryLockScreen()).toBeVisible();
    expect(screen.queryAllByText(PRIVATE_TEXT)).toHaveLength(0);
  });

  it('shows the content after a successful authentication', async () => {
    const device = await createDeviceWithMember();
    await renderUnlockedApp(device);
    await backgroundApp(device);

    await pressButton('Unlock');

    expect(screen.getByRole('heading', { name: 'Harbor' })).toBeVisible();
  });

  it.each([
    { lockGraceSec: 60, elapsedSec: 59, isLocked: false },
    { lockGraceSec: 60, elapsedSec: 60, isLocked: true },
    { lockGraceSec: 300, elapsedSec: 299, isLocked: false },
    { lockGraceSec: 300, elapsedSec: -1, isLocked: true },
  ])(
    'applies a $lockGraceSec s grace period after $elapsedSec s',
    async ({ lockGraceSec, elapsedSec, isLocked }) => {
      const device = await createDeviceWithMember(lockGraceSec);
      await renderUnlockedApp(device);

      await backgroundApp(device, elapsedSec * SECOND_MS);

      expect(queryLockScreen() !== null).toBe(isLocked);
    },
  );

  it('hides the content before the return is reported', async () => {
    await renderUnlockedApp(await createDeviceWithMember(300));

    await openSystemScreen('homeScreen');

    expect(screen.queryAllByText(PRIVATE_TEXT)).toHaveLength(0);
  });

  it('stays open with the lock off', async () => {
    const device = await createDevice();
    await renderApp(device);

    await backgroundApp(device, 10 * MINUTE_MS);

    expect(screen.getByRole('heading', { name: 'Harbor' })).toBeVisible();
  });
});

describe('a cold start', () => {
  it('mounts nothing private before the first unlock', async () => {
    await renderApp(await createDeviceWithMember());

    expect(queryLockScreen()).toBeVisible();
    expect(queryMountedPrivateText()).toHaveLength(0);
  });

  it('mounts nothing private during a slow read of the setting', async () => {
    const device = await createDeviceWithMember();
    delayStatements(device, LOCK_SETTINGS_QUERY, SECOND_MS);
    await renderApp(device);
    expect(queryLockScreen()).toBeNull();

    for (let elapsedMs = 0; elapsedMs < SECOND_MS; elapsedMs += 16) {
      await act(() => jest.advanceTimersByTimeAsync(16));
      expect(queryMountedPrivateText()).toHaveLength(0);
    }

    expect(queryLockScreen()).toBeVisible();
  });

  it('mounts nothing private after a failed read of the setting', async () => {
    const device = await createDeviceWithMember();
    failStatements(device, LOCK_SETTINGS_QUERY);

    await renderApp(device);

    expect(screen.getByText('The lock setting didn’t load')).toBeOnTheScreen();
    expect(queryMountedPrivateText()).toHaveLength(0);
  });
});

describe('the unlock prompt', () => {
  const openPrompt = async () => {
    const device = await createDeviceWithMember();
    device.authenticator.result = 'pending';
    await renderApp(device);
    await pressButton('Unlock');
    await openSystemScreen('prompt');
    return device;
  };

  it('unlocks with one prompt when its result precedes the return', async () => {
    const device = await openPrompt();

    await resolvePrompt(device, 'success');
    await closeSystemScreen('prompt');

    expect(screen.getByRole('heading', { name: 'Harbor' })).toBeVisible();
    expect(device.authenticator.promptCount).toBe(1);
  });

  it('unlocks with one prompt when its result follows the return', async () => {
    const device = await openPrompt();

    await closeSystemScreen('prompt');
    await resolvePrompt(device, 'success');

    expect(screen.getByRole('heading', { name: 'Harbor' })).toBeVisible();
    expect(device.authenticator.promptCount).toBe(1);
  });

  it('does not prompt again after a cancellation', async () => {
    const device = await openPrompt();

    await resolvePrompt(device, 'cancelled');
    await closeSystemScreen('prompt');

    expect(device.authenticator.promptCount).toBe(1);
  });
});

describe('while locked', () => {
  let device;

  beforeEach(async () => {
    device = await createDeviceWithMember();
    await renderUnlockedApp(device);
  });

  it('exposes Unlock as the only control', async () => {
    await backgroundApp(device);

    expect(
      screen.getByRole(/button|tab|switch|searchbox/),
    ).toHaveAccessibleName('Unlock');
  });

  it('applies the style that excludes the content from keyboard focus', async () => {
    await backgroundApp(device);

    let [element] = queryMountedPrivateText();
    while (!element.props['aria-hidden']) element = element.parent;
    expect(element).toHaveStyle(
      Platform.select({
        ios: { opacity: 0, pointerEvents: 'none' },
        android: { display: 'none' },
      }),
    );
  });

  it('hides an open dialog', async () => {
    await openConfirmation();

    await backgroundApp(device);

    expect(screen.queryByText('Archive Wren?')).toBeNull();
  });

  it('hides a visible toast', async () => {
    await act(async () => showToast({ message: 'Wren was archived' }));

    await backgroundApp(device);

    expect(screen.queryByText('Wren was archived')).toBeNull();
  });

  it('announces no toast', async () => {
    await backgroundApp(device);
    jest.mocked(AccessibilityInfo.announceForAccessibility).mockClear();

    await act(async () => showToast({ message: 'Wren was archived' }));

    expect(AccessibilityInfo.announceForAccessibility).not.toHaveBeenCalled();
  });

  it('defers a toast until the unlock', async () => {
    await backgroundApp(device);
    await act(async () => showToast({ message: 'Wren was archived' }));
    await advanceTimers(10 * SECOND_MS);

    await pressButton('Unlock');

    expect(screen.getByText('Wren was archived')).toBeOnTheScreen();
  });

  it('dismisses the keyboard', async () => {
    const dismissKeyboard = jest.spyOn(Keyboard, 'dismiss');

    await backgroundApp(device);

    expect(dismissKeyboard).toHaveBeenCalled();
  });

  it('dismisses the date dialog once the app is in the foreground', async () => {
    await openSystemScreen('homeScreen');
    device.dateTimePicker.dismissalCount = 0;

    await closeSystemScreen('homeScreen');

    expect(device.dateTimePicker.dismissalCount).toBe(1);
  });

  if (Platform.OS === 'android') {
    it('does not navigate on Back', async () => {
      await pressButton('Switch');
      await backgroundApp(device);

      await pressAndroidBack();
      await pressButton('Unlock');

      expect(screen.getByRole('checkbox', { name: /Wren/ })).toBeVisible();
    });

    it('does not dismiss a dialog that opened beneath the lock on Back', async () => {
      await backgroundApp(device);
      await openConfirmation();

      await pressAndroidBack();
      await pressButton('Unlock');

      expect(screen.getByText('Archive Wren?')).toBeOnTheScreen();
    });

    it('stops consuming Back at the unlock', async () => {
      await pressButton('Switch');
      await backgroundApp(device);
      await pressButton('Unlock');

      await pressAndroidBack();

      expect(screen.getByRole('heading', { name: 'Harbor' })).toBeVisible();
    });
  }
});
