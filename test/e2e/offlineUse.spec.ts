import type { Page } from '@playwright/test';
import { chooseFiles } from '../browser/files';
import { expect, test } from '../browser/fixtures';
import {
  enterText,
  launchPreview,
  openTab,
  pressButton,
  pressControl,
} from '../browser/preview';

const expectText = (page: Page, text: string) =>
  expect(page.getByText(text).filter({ visible: true }).first()).toBeVisible();

const createMemberWithRelationship = async (page: Page) => {
  await openTab(page, 'Members');
  await pressButton(page, 'New member');
  await enterText(page, 'Name', 'Robin');
  await chooseFiles(page, 'Photo', 'test/fixtures/avatar.jpg');
  await page
    .locator('img[src^="data:image/jpeg"]')
    .waitFor({ state: 'attached' });
  await pressButton(page, 'Save');
  await pressButton(page, 'Add relationship');
  await pressControl(page, 'radio', 'Works with');
  await pressButton(page, /Choose a member/);
  await pressControl(page, 'radio', /^Juno/);
  await pressButton(page, 'Save');
  await page.getByRole('button', { name: 'Works with Juno' }).waitFor();
  await pressButton(page, 'Back');
};

const createAndArchiveGroup = async (page: Page) => {
  await pressControl(page, 'radio', 'Groups');
  await pressButton(page, 'New group');
  await enterText(page, 'Name', 'Early birds');
  await pressButton(page, 'Save');
  await pressButton(page, /^Early birds/);
  await pressButton(page, 'Archive');
  await pressButton(page, 'Archive');
};

const switchToNewMember = async (page: Page) => {
  await openTab(page, 'Home');
  await pressControl(page, 'switch', 'Bo');
  await pressButton(page, 'Undo');
  await pressButton(page, 'Switch');
  await pressButton(page, 'Clear');
  await pressControl(page, 'checkbox', 'Robin');
  await pressButton(page, 'Switch');
  await pressButton(page, /^Robin/);
  await pressButton(page, 'Started 3h ago');
  await pressButton(page, 'Save');
  await page.getByRole('button', { name: /^Robin 3h/ }).waitFor();
};

const writeAndFindNote = async (page: Page) => {
  await pressButton(page, 'Add note');
  await enterText(page, 'Note', 'Saw a zeppelin');
  await pressControl(page, 'radio', 'Great');
  await pressButton(page, 'Save');
  await openTab(page, 'Timeline');
  await pressButton(page, 'Search');
  await enterText(page, 'Search notes', 'zeppelin');
  await page.getByText('zeppelin', { exact: true }).waitFor();
};

const openInsights = async (page: Page) => {
  await openTab(page, 'Insights');
  await pressControl(page, 'radio', '90 days');
  await expectText(page, 'Switches per day');
};

const changeSettings = async (page: Page) => {
  await openTab(page, 'Home');
  await pressButton(page, 'Settings');
  await pressButton(page, /^My system/);
  await enterText(page, 'System name', 'Harbor');
  await pressButton(page, 'Save');
  await pressButton(page, /^Recently Deleted/);
  await pressButton(page, 'Restore Early birds');
  await pressButton(page, 'Back');
  await pressButton(page, 'Disclaimer and support');
  await pressButton(page, 'Back');
  await pressButton(page, 'Remove demo data');
  await pressButton(page, 'Remove');
};

/** Returns the path of the saved file. */
const exportBackup = async (page: Page) => {
  await pressButton(page, /^Export backup/);
  const downloadEvent = page.waitForEvent('download');
  await pressButton(page, 'Save to a file');
  const download = await downloadEvent;
  await pressButton(page, 'Done');
  return download.path();
};

const lockAndUnlock = async (page: Page) => {
  await pressControl(page, 'switch', 'App lock');
  await pressButton(page, 'Authenticate');
  await pressButton(page, 'Lock now');
  await pressButton(page, 'Unlock');
  await pressButton(page, 'Authenticate');
};

const clearAllData = async (page: Page) => {
  await pressButton(page, 'Clear all local data');
  await pressButton(page, 'Authenticate');
  await enterText(page, 'Type DELETE to confirm', 'DELETE');
  await pressButton(page, 'Clear all local data');
  await expectText(page, 'Start fresh');
};

const mergeBackup = async (page: Page, backupPath: string) => {
  await chooseFiles(page, 'Import backup', backupPath);
  await pressButton(page, 'Merge');
  await pressButton(page, 'Done');
  await page.getByRole('switch', { name: 'Robin is fronting' }).waitFor();
  await pressButton(page, 'Settings');
};

// The page fixture also fails this test if the app logs an error.
test('makes no request while every feature but Cloud Save is used', async ({
  page,
}) => {
  const requestedUrls: string[] = [];
  page.on('request', (request) => {
    if (request.url().startsWith('http')) requestedUrls.push(request.url());
  });
  await launchPreview(page);

  await pressButton(page, 'Load demo data');
  await createMemberWithRelationship(page);
  await createAndArchiveGroup(page);
  await switchToNewMember(page);
  await writeAndFindNote(page);
  await openInsights(page);
  await changeSettings(page);
  const backupPath = await exportBackup(page);
  await mergeBackup(page, backupPath);
  await pressButton(page, /^Safety copies/);
  await page.getByRole('button', { name: /^Restore the copy/ }).waitFor();
  await pressButton(page, 'Back');
  await lockAndUnlock(page);
  await clearAllData(page);
  await mergeBackup(page, backupPath);

  // The preview loads its own code, styles and fonts, which a phone has bundled.
  const previewAsset =
    /^http:\/\/127\.0\.0\.1:\d+\/(seed|[\w/-]+\.(bundle\?.*|css|js|ttf|wasm))?$/;
  expect(requestedUrls.filter((url) => !previewAsset.test(url))).toEqual([]);
});
