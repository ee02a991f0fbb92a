import type { Page } from '@playwright/test';
import { pressButton } from './preview';

/** Presses a button that opens the file chooser, and selects `files` in it. */
export const chooseFiles = async (page: Page, buttonName: string, files) => {
  const fileChooserEvent = page.waitForEvent('filechooser');
  await pressButton(page, buttonName);
  const fileChooser = await fileChooserEvent;
  await fileChooser.setFiles(files);
};
