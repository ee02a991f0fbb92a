import { readdirSync, statSync } from 'node:fs';
import { join } from 'node:path';
import type { Page } from '@playwright/test';
import { openCoreContext } from '@withal/core/launch';
import type { PreviewSetting } from '../../dev/preview/previewSettings';
import { createCoreServices } from '../support/context';
import { setTimeZone } from '../support/timeZone';

/** The time at which the preview's clock starts. */
export const PREVIEW_TIME = Date.parse('2027-01-08T15:41:00Z');

export const setPreviewSetting = (
  page: Page,
  name: PreviewSetting,
  value: string | null,
) =>
  page.evaluate(
    ([key, item]) =>
      item === null
        ? localStorage.removeItem(key)
        : localStorage.setItem(key, item),
    [`preview.${name}`, value],
  );

/** Writes a local file into the IndexedDB store of the preview's FileStore. */
const copyFileToPreview = async (
  page: Page,
  localPath: string,
  previewPath: string,
) => {
  await page.route(
    '/seed/file',
    (route) => route.fulfill({ path: localPath }),
    { times: 1 },
  );
  await page.evaluate(async (key) => {
    const blob = await (await fetch('/seed/file')).blob();
    const request = indexedDB.open('keyval-store');
    request.onupgradeneeded = () => request.result.createObjectStore('keyval');
    await new Promise((resolve) => (request.onsuccess = resolve));
    const transaction = request.result.transaction('keyval', 'readwrite');
    transaction.objectStore('keyval').put(blob, key);
    await new Promise((resolve) => (transaction.oncomplete = resolve));
  }, previewPath);
};

const seedPreview = async (page: Page, arrangeData) => {
  setTimeZone('UTC');
  const services = await createCoreServices();
  services.clock.setTime(PREVIEW_TIME);
  await arrangeData(await openCoreContext(services));
  await services.sqlExecutor.close();

  const { privateDirectory } = services.fileStore;
  for (const name of readdirSync(privateDirectory, {
    recursive: true,
    encoding: 'utf8',
  })) {
    const localPath = join(privateDirectory, name);
    if (statSync(localPath).isFile())
      await copyFileToPreview(page, localPath, `/private/${name}`);
  }
};

/**
 * Opens the preview at PREVIEW_TIME. arrangeData runs in Node on a CoreContext,
 * and the preview starts with the resulting database and files.
 */
export const launchPreview = async (
  page: Page,
  arrangeData?: (context) => Promise<unknown>,
) => {
  await page.route(
    '/seed',
    (route) =>
      route.fulfill({
        contentType: 'text/html',
        body: '<link rel="icon" href="data:,">',
      }),
    { times: 1 },
  );
  await page.goto('/seed');
  if (arrangeData) await seedPreview(page, arrangeData);
  await setPreviewSetting(
    page,
    'clockOffsetMs',
    String(PREVIEW_TIME - Date.now()),
  );
  await page.goto('/');
  await page.getByRole('heading').first().waitFor();
};

export const pressControl = (page: Page, role, name: string | RegExp) =>
  page.getByRole(role, { name, exact: true }).click();

export const pressButton = (page: Page, name: string | RegExp) =>
  pressControl(page, 'button', name);

export const openTab = (page: Page, name: string) =>
  pressControl(page, 'tab', name);

export const enterText = (page: Page, name: string, text: string) =>
  page
    .getByRole('textbox', { name, exact: true })
    .or(page.getByRole('searchbox', { name, exact: true }))
    .fill(text);
