import type { Page } from '@playwright/test';

// The app's longest animation takes 250 ms.
const ANIMATION_TIMEOUT_MS = 350;

export const waitForAnimations = async (page: Page) => {
  await page.evaluate(
    () =>
      new Promise((resolve) =>
        requestIdleCallback(resolve, { timeout: 2_000 }),
      ),
  );
  await page.waitForTimeout(ANIMATION_TIMEOUT_MS);
  await page.evaluate(() => {
    const finiteAnimations = document
      .getAnimations()
      .filter(({ effect }) => effect.getTiming().iterations !== Infinity);
    return Promise.allSettled([
      document.fonts.ready,
      ...finiteAnimations.map(({ finished }) => finished),
    ]);
  });
};
