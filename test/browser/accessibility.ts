import { AxeBuilder } from '@axe-core/playwright';
import { expect, type Page } from '@playwright/test';
import { waitForAnimations } from './waitForAnimations';

/** Fails the test for each serious or critical axe violation, in both themes. */
export const checkAccessibility = async (page: Page, stateName: string) => {
  for (const colorScheme of ['dark', 'light'] as const) {
    await page.emulateMedia({ colorScheme });
    await waitForAnimations(page);
    const { violations } = await new AxeBuilder({ page })
      .setLegacyMode()
      .analyze();
    const seriousViolations = violations
      .filter(({ impact }) => impact === 'serious' || impact === 'critical')
      .map(({ id, nodes }) => ({
        id,
        elements: nodes.map(({ html }) => html),
      }));
    expect.soft(seriousViolations, `${stateName} (${colorScheme})`).toEqual([]);
  }
};
