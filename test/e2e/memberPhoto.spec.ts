import { expect, test } from '../browser/fixtures';
import { launchMembersTab } from '../browser/memberScreens';
import { enterText, pressButton } from '../browser/preview';
import { PHOTO_PATH } from '../factories/photo';

test('loads a picked photo after a reload', async ({ page }) => {
  await launchMembersTab(page);
  const fileChooser = page.waitForEvent('filechooser');
  await pressButton(page, 'New member');
  await pressButton(page, 'Photo');
  await (await fileChooser).setFiles(PHOTO_PATH);
  await page.locator('img').waitFor({ state: 'attached' });
  await enterText(page, 'Name', 'Wren');
  await pressButton(page, 'Save');
  await page.getByRole('heading', { name: 'Wren' }).waitFor();

  await page.reload();

  const photo = page.getByRole('switch', { name: 'Wren' }).locator('img');
  await expect(photo).toHaveJSProperty('naturalWidth', 512);
});
