import { fileURLToPath } from 'node:url';
import type { Page } from '@playwright/test';
import { waitForAnimations } from './waitForAnimations';

const OUTPUT_DIRECTORY = fileURLToPath(
  new URL('../../screenshots', import.meta.url),
);

const DEFAULT_VARIANT = {
  width: 390,
  height: 844,
  colorScheme: 'light',
  fontScale: 1,
};

const VARIANTS = [
  DEFAULT_VARIANT,
  { width: 430, height: 844, colorScheme: 'dark', fontScale: 1 },
  { width: 320, height: 640, colorScheme: 'dark', fontScale: 1 },
  { width: 320, height: 844, colorScheme: 'light', fontScale: 2 },
];

const applyVariant = async (
  page: Page,
  { width, height, colorScheme, fontScale },
) => {
  await page.evaluate(
    (scale) =>
      document.documentElement.style.setProperty('--font-scale', scale),
    String(fontScale),
  );
  await page.emulateMedia({ colorScheme });
  await page.setViewportSize({ width, height });
  await waitForAnimations(page);
};

/** Saves one PNG with the current state in every variant, side by side. */
export const saveScreenshots = async (page: Page, stateName: string) => {
  const imageTags: string[] = [];
  for (const variant of VARIANTS) {
    await applyVariant(page, variant);
    const png = await page.screenshot();
    imageTags.push(
      `<img width="${variant.width}" style="border-radius: 24px" src="data:image/png;base64,${png.toString('base64')}">`,
    );
  }
  await applyVariant(page, DEFAULT_VARIANT);

  const sheet = await page.context().newPage();
  await sheet.setContent(
    `<main style="display: flex; align-items: start; gap: 12px; padding: 12px; width: max-content; background: #dcd8d1">${imageTags.join('')}</main>`,
  );
  await sheet
    .locator('main')
    .screenshot({ path: `${OUTPUT_DIRECTORY}/${stateName}.png` });
  await sheet.close();
};
