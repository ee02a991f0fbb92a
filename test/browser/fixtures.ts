import { test as baseTest, expect } from '@playwright/test';
import { deleteTemporaryDirectories } from '../support/temporaryDirectory';
import { checkAccessibility } from './accessibility';
import { saveScreenshots } from './screenshots';

type Fixtures = {
  /** Saves screenshots in the screenshots project, and runs axe otherwise. */
  captureState: (stateName: string) => Promise<void>;
};

export const test = baseTest.extend<Fixtures>({
  // Every browser test fails when the app logs or throws an error.
  page: async ({ page }, runTest) => {
    const errors: string[] = [];
    page.on('pageerror', (error) => errors.push(error.message));
    page.on('console', (message) => {
      // Chromium's own messages, such as a failed request, have no arguments.
      if (message.type() === 'error' && message.args().length > 0)
        errors.push(message.text());
    });
    await runTest(page);
    deleteTemporaryDirectories();
    expect(errors).toEqual([]);
  },
  captureState: async ({ page }, runTest, { project }) => {
    const inspectState =
      project.name === 'screenshots' ? saveScreenshots : checkAccessibility;
    await runTest((stateName) => inspectState(page, stateName));
  },
});

export { expect };
