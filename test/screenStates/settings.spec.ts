import { loadDemoData } from '@withal/core/demo';
import { test } from '../browser/fixtures';
import {
  enterText,
  launchPreview,
  pressButton,
  setPreviewSetting,
} from '../browser/preview';

test.beforeEach(async ({ page }) => {
  await launchPreview(page, loadDemoData);
  await pressButton(page, 'Settings');
});

test('Settings', async ({ page, captureState }) => {
  await captureState('settings');
  await pressButton(page, 'Remove demo data');
  await captureState('settings-remove-demo');
  await pressButton(page, 'Cancel');
  await pressButton(page, /^My system/);
  await captureState('settings-profile');
});

test('disclaimer and support', async ({ page, captureState }) => {
  await pressButton(page, 'Disclaimer and support');
  await captureState('settings-support');
  await page.getByText('Links open outside Withal').scrollIntoViewIfNeeded();
  await captureState('settings-support-end');
});

test('Clear all', async ({ page, captureState }) => {
  await pressButton(page, 'Clear all local data');
  await captureState('settings-clear-all');
  await enterText(page, 'Type DELETE to confirm', 'DELETE');
  await setPreviewSetting(page, 'failingSql', '^update');
  await pressButton(page, 'Clear all local data');
  await captureState('settings-clear-all-failure');
});
