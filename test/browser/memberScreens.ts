import type { Page } from '@playwright/test';
import { createProfile, findProfile } from '@withal/core/profile';
import { launchPreview, openTab } from './preview';

/** Opens the Members tab. Creates a profile unless arrangeData has. */
export const launchMembersTab = async (
  page: Page,
  arrangeData?: (context) => Promise<unknown>,
) => {
  await launchPreview(page, async (context) => {
    await arrangeData?.(context);
    if (!(await findProfile(context.database)))
      await createProfile(context, { name: 'Harbor' });
  });
  await openTab(page, 'Members');
  await page.getByRole('button', { name: 'New member' }).waitFor();
};

/** Scrolls the view under the centre of the screen. */
export const scrollScreen = async (page: Page, distance: number) => {
  const { width, height } = page.viewportSize();
  await page.mouse.move(width / 2, height / 2);
  await page.mouse.wheel(0, distance);
};
