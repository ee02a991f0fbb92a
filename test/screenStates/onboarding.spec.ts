import { test } from '../browser/fixtures';
import {
  enterText,
  launchPreview,
  pressButton,
  setPreviewSetting,
} from '../browser/preview';

test('first run', async ({ page, captureState }) => {
  await launchPreview(page);
  await captureState('onboarding-welcome');
  await pressButton(page, 'Start fresh');
  await pressButton(page, 'Save');
  await captureState('onboarding-profile-invalid');
  await enterText(page, 'System name', 'Harbor');
  await pressButton(page, 'Close');
  await captureState('onboarding-profile-discard');
  await pressButton(page, 'Keep editing');
  await setPreviewSetting(page, 'failingSql', '^insert');
  await pressButton(page, 'Save');
  await captureState('onboarding-profile-save-failure');
});

test('recovery screen', async ({ page, captureState }) => {
  await launchPreview(page);
  await setPreviewSetting(page, 'failingSql', 'user_version');
  await page.reload();
  await page.getByRole('button', { name: 'Try again' }).waitFor();
  await captureState('recovery');
});
