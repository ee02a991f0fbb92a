import type { Page } from '@playwright/test';
import { CREATED_AT_HEADER, VERSION_HEADER } from '@withal/common/cloud';
import { formatRecoveryCode, setUpCloudSave } from '@withal/core/cloud';
import { loadDemoData } from '@withal/core/demo';
import { createProfile } from '@withal/core/profile';
import { openCloudSave, submitRestoreForm } from '../browser/cloudSave';
import { test } from '../browser/fixtures';
import {
  enterText,
  launchPreview,
  pressButton,
  pressControl,
} from '../browser/preview';
import {
  CLOUD_ACCESS,
  createCloudContext,
  findCloudObject,
  OTHER_CLOUD_ACCESS,
  saveBackupFixture,
} from '../factories/cloud';

const BACKUP_URL_PATTERN = '/backups/*';
const { backupId } = CLOUD_ACCESS;
const RECOVERY_CODE = formatRecoveryCode(CLOUD_ACCESS.keyHex);
const WRONG_RECOVERY_CODE = formatRecoveryCode(OTHER_CLOUD_ACCESS.keyHex);

const mockResponse = (page: Page, response) =>
  page.route(BACKUP_URL_PATTERN, (route) => route.fulfill(response));

const mockPendingResponse = (page: Page) =>
  page.route(BACKUP_URL_PATTERN, () => undefined);

const mockCloudCopy = async (page: Page) => {
  const context = await createCloudContext();
  await saveBackupFixture(context);
  const { body, createdAt, etag } = findCloudObject(context);
  await mockResponse(page, {
    body: Buffer.from(body),
    headers: {
      etag,
      [VERSION_HEADER]: '1',
      [CREATED_AT_HEADER]: new Date(createdAt).toISOString(),
    },
  });
};

const createEmptySystem = (context) =>
  createProfile(context, { name: 'Harbor' });

/** launchPreview copies the arranged database, but not the secure store. */
const storeCloudKey = (page: Page) =>
  page.evaluate(
    (keyHex) => localStorage.setItem('keychain.cloudKey', keyHex),
    OTHER_CLOUD_ACCESS.keyHex,
  );

const launchWithCloudSave = (page: Page, serverUrl: string) =>
  launchPreview(page, async (context) => {
    await createEmptySystem(context);
    await setUpCloudSave(context, { ...OTHER_CLOUD_ACCESS, serverUrl });
  });

test('Cloud Save setup', async ({ page, captureState }) => {
  await launchPreview(page, createEmptySystem);
  await openCloudSave(page);
  await page.getByText('A copy only you can open').waitFor();
  await captureState('cloud-introduction');
  await pressButton(page, 'Set up Cloud Save');
  await captureState('cloud-setup-server');
  await pressButton(page, 'Continue');
  await captureState('cloud-setup-code');
  await pressButton(page, 'I’ve saved both');
  await enterText(page, 'Last 8 characters', '48e2 d17');
  await pressButton(page, 'Turn on Cloud Save');
  await captureState('cloud-setup-mismatch');
});

test('Cloud Save failures', async ({ page, baseURL, captureState }) => {
  await launchWithCloudSave(page, baseURL);
  await storeCloudKey(page);
  await openCloudSave(page);
  await page.getByText('No backup yet').waitFor();
  await captureState('cloud-never-saved');

  for (const [status, title, stateName] of [
    [413, 'Too large for Cloud Save', 'cloud-too-large'],
    [403, 'The server refused', 'cloud-server-refused'],
  ] as const) {
    await mockResponse(page, { status });
    await pressButton(page, 'Back up now');
    await page.getByText(title).waitFor();
    await captureState(stateName);
  }

  await page.route(BACKUP_URL_PATTERN, (route) => route.abort());
  await pressButton(page, 'Back up now');
  await page.getByText('No connection').waitFor();
  await captureState('cloud-no-connection');
});

test('Cloud Save backup', async ({ page, baseURL, captureState }) => {
  await launchPreview(page, async (context) => {
    await loadDemoData(context);
    await setUpCloudSave(context, {
      ...OTHER_CLOUD_ACCESS,
      serverUrl: baseURL,
    });
    await saveBackupFixture(context);
  });
  await storeCloudKey(page);
  await openCloudSave(page);
  await page.getByText('Last backup').waitFor();
  await captureState('cloud-saved');

  await pressButton(page, 'Back up now');
  await page.getByText('much smaller backup').waitFor();
  await captureState('cloud-fewer-records');
  await page
    .getByRole('dialog')
    .getByRole('button', { name: 'Cancel' })
    .click();

  await pressControl(page, 'switch', 'Include demo data');
  await mockResponse(page, { status: 412 });
  await pressButton(page, 'Back up now');
  await page.getByText('The cloud backup has changed').waitFor();
  await captureState('cloud-conflict');

  await mockPendingResponse(page);
  await pressButton(page, 'Replace cloud backup');
  await captureState('cloud-uploading');
});

test('Cloud Save without a key', async ({ page, baseURL, captureState }) => {
  await launchWithCloudSave(page, baseURL);
  await openCloudSave(page);
  await page.getByText('Recovery code needed').waitFor();
  await captureState('cloud-key-missing');

  await pressButton(page, 'Forget on this phone');
  await captureState('cloud-forget-confirmation');
  await pressButton(page, 'Cancel');

  await page.route(BACKUP_URL_PATTERN, (route) => route.abort());
  await pressButton(page, 'Forget and delete cloud backup');
  await captureState('cloud-delete-confirmation');
  await pressButton(page, 'Forget and delete');
  await page.getByText('No connection').waitFor();
  await captureState('cloud-delete-failed');
});

test('Cloud Save restore', async ({ page, baseURL, captureState }) => {
  await launchWithCloudSave(page, baseURL);
  await storeCloudKey(page);
  await openCloudSave(page);
  await pressButton(page, 'Restore a different backup');
  await captureState('cloud-restore');
  await submitRestoreForm(page, { backupId: '7c1e', recoveryCode: '9f2c' });
  await captureState('cloud-restore-invalid');

  await mockResponse(page, { status: 404 });
  await submitRestoreForm(page, { backupId, recoveryCode: RECOVERY_CODE });
  await page.getByText('No backup with that ID').waitFor();
  await captureState('cloud-restore-not-found');

  await mockCloudCopy(page);
  await submitRestoreForm(page, {
    backupId,
    recoveryCode: WRONG_RECOVERY_CODE,
  });
  await page.getByText('Could not decrypt').waitFor();
  await captureState('cloud-restore-wrong-code');

  await submitRestoreForm(page, { backupId, recoveryCode: RECOVERY_CODE });
  await page.getByText('Switch Cloud Save to this backup?').waitFor();
  await captureState('cloud-restore-different-key');
  await page
    .getByRole('dialog')
    .getByRole('button', { name: 'Cancel' })
    .click();

  await mockPendingResponse(page);
  await pressButton(page, 'Find my backup');
  await captureState('cloud-downloading');
});

test('Clear all with a cloud copy', async ({ page, baseURL, captureState }) => {
  await launchWithCloudSave(page, baseURL);
  await pressButton(page, 'Settings');
  await pressButton(page, 'Clear all local data');
  await page.getByText('Your cloud backup stays').waitFor();
  await captureState('cloud-clear-all');
});
