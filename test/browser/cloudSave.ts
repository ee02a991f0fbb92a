import type { Page } from '@playwright/test';
import { enterText, pressButton } from './preview';

export const openCloudSave = async (page: Page) => {
  await pressButton(page, 'Settings');
  await pressButton(page, /^Cloud Save/);
};

const copyValue = async (page: Page, name: string) => {
  await pressButton(page, `Copy ${name}`);
  return page.evaluate(() => navigator.clipboard.readText());
};

/** Completes setup from the introduction, and returns the new credentials. */
export const completeCloudSetup = async (page: Page) => {
  await pressButton(page, 'Set up Cloud Save');
  await pressButton(page, 'Continue');
  const backupId = await copyValue(page, 'backup ID');
  const recoveryCode = await copyValue(page, 'recovery code');
  await pressButton(page, 'I’ve saved both');
  await enterText(page, 'Last 8 characters', recoveryCode.slice(-8));
  await pressButton(page, 'Turn on Cloud Save');
  await page.getByText('No backup yet').waitFor();
  return { backupId, recoveryCode };
};

export const submitRestoreForm = async (
  page: Page,
  { backupId, recoveryCode },
) => {
  await enterText(page, 'Backup ID', backupId);
  await enterText(page, 'Recovery code', recoveryCode);
  await pressButton(page, 'Find my backup');
};
