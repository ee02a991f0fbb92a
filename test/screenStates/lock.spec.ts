import type { Page } from '@playwright/test';
import { createProfile } from '@withal/core/profile';
import { expect, test } from '../browser/fixtures';
import {
  launchPreview,
  pressButton,
  pressControl,
  setPreviewSetting,
} from '../browser/preview';
import { enableLockFixture, LOCK_SETTINGS_QUERY } from '../factories/lock';

const createSystem = (context) => createProfile(context, { name: 'Harbor' });

const createLockedSystem = async (context) => {
  await createSystem(context);
  await enableLockFixture(context);
};

/** The preview's AppState follows document.visibilityState. */
const setVisibility = (page: Page, visibilityState: 'hidden' | 'visible') =>
  page.evaluate((value) => {
    Object.defineProperty(document, 'visibilityState', {
      value,
      configurable: true,
    });
    document.dispatchEvent(new Event('visibilitychange'));
  }, visibilityState);

test('lock screen after each prompt result', async ({ page, captureState }) => {
  await launchPreview(page, createLockedSystem);
  await captureState('lock-locked');
  for (const [buttonName, stateName] of [
    ['Dismiss', 'lock-cancelled'],
    ['Fail', 'lock-failed'],
    ['Lock out', 'lock-locked-out'],
  ]) {
    await pressButton(page, 'Unlock');
    await pressButton(page, buttonName);
    await page.getByText('try again').waitFor();
    await captureState(stateName);
  }

  await pressButton(page, 'Unlock');
  // Removing the simulated prompt leaves its result pending.
  await page.getByRole('dialog').evaluate((dialog) => dialog.remove());
  await captureState('lock-authenticating');
  await setVisibility(page, 'hidden');
  await setVisibility(page, 'visible');
  await page.getByText('Unlock isn’t responding').waitFor();
  await captureState('lock-prompt-timeout');
});

test('lock screen on a device that cannot unlock', async ({
  page,
  captureState,
}) => {
  await launchPreview(page, createLockedSystem);
  await setPreviewSetting(page, 'isPasscodeMissing', 'true');
  await pressButton(page, 'Unlock');
  await page.getByText('This phone has no passcode').waitFor();
  await captureState('lock-no-passcode');

  await setPreviewSetting(page, 'failingSql', '^update');
  await pressButton(page, 'Continue without lock');
  await page.getByText('The lock couldn’t be turned off').waitFor();
  await captureState('lock-disable-failure');

  await setPreviewSetting(page, 'failingSql', LOCK_SETTINGS_QUERY.source);
  await page.reload();
  await page.getByText('The lock setting didn’t load').waitFor();
  await captureState('lock-load-failure');
});

test('lock settings', async ({ page, captureState }) => {
  await launchPreview(page, createSystem);
  await setPreviewSetting(page, 'isPasscodeMissing', 'true');
  await pressButton(page, 'Settings');
  await page.getByText('Set a phone passcode first.').waitFor();
  await captureState('lock-settings-no-passcode');

  await setVisibility(page, 'hidden');
  await setPreviewSetting(page, 'isPasscodeMissing', null);
  await setVisibility(page, 'visible');
  await pressControl(page, 'switch', 'App lock');
  await pressButton(page, 'Authenticate');
  await page.getByText('Lock now').waitFor();
  await captureState('lock-settings-on');
  await pressButton(page, /^Lock after/);
  await captureState('lock-settings-grace-period');

  await setVisibility(page, 'hidden');
  await expect(page.getByText('5 minutes')).toBeHidden();
  await captureState('lock-background');
});
