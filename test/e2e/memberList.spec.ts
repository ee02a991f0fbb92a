import type { Page } from '@playwright/test';
import { expect, test } from '../browser/fixtures';
import { launchMembersTab, scrollScreen } from '../browser/memberScreens';
import { enterText, pressButton } from '../browser/preview';
import { waitForAnimations } from '../browser/waitForAnimations';
import { createMemberFixture } from '../factories/members';

const getRow = (page: Page, memberNumber: number) =>
  page.getByRole('button', { name: new RegExp(`^Part ${memberNumber}\\b`) });

const getRowTop = async (page: Page, memberNumber: number) =>
  (await getRow(page, memberNumber).boundingBox()).y;

test('keeps the scroll position after editing the 350th of 400 members', async ({
  page,
}) => {
  await launchMembersTab(page, async (context) => {
    for (let memberNumber = 1; memberNumber <= 400; memberNumber += 1) {
      await createMemberFixture(context, { name: `Part ${memberNumber}` });
    }
  });
  const rowHeight = (await getRowTop(page, 3)) - (await getRowTop(page, 2));
  await scrollScreen(page, 348 * rowHeight);
  await getRow(page, 350).scrollIntoViewIfNeeded();
  await waitForAnimations(page);
  const expectedTop = await getRowTop(page, 350);

  await getRow(page, 350).click();
  await pressButton(page, 'Edit');
  await enterText(page, 'Role', 'Archivist');
  await pressButton(page, 'Save');
  await pressButton(page, 'Back');

  await expect(getRow(page, 350)).toContainText('Archivist');
  await expect.poll(() => getRowTop(page, 350)).toBe(expectedTop);
});
