import type { Page } from '@playwright/test';
import { createProfile } from '@withal/core/profile';
import { toggleFronting } from '@withal/core/sessions';
import sodium from 'libsodium-wrappers';
import {
  completeCloudSetup,
  openCloudSave,
  submitRestoreForm,
} from '../browser/cloudSave';
import { test as baseTest, expect } from '../browser/fixtures';
import { launchPreview, pressButton } from '../browser/preview';
import { createMemberFixture } from '../factories/members';
import { createNoteFixture } from '../factories/notes';
import { createTestDatabase, getPostgresSkipReason } from '../support/postgres';
import { startServerProcess } from '../support/serverProcess';

const NOTE_BODY = '静かな朝🦊'.repeat(2_000);

const forwardBackupRequests = (page: Page, serverUrl: string) =>
  page.route('/backups/*', async (route) => {
    const { pathname } = new URL(route.request().url());
    const response = await route.fetch({ url: serverUrl + pathname });
    await route.fulfill({ response });
  });

const test = baseTest.extend<{ serverUrl: string; secondPage: Page }>({
  // Each test has a server and a database of its own, which both pages use.
  serverUrl: [
    async ({ page, secondPage }, runTest) => {
      const database = await createTestDatabase();
      try {
        const server = await startServerProcess({ DATABASE_URL: database.url });
        await forwardBackupRequests(page, server.url);
        await forwardBackupRequests(secondPage, server.url);
        await runTest(server.url);
        await server.stop();
      } finally {
        await database.drop();
      }
    },
    { auto: true },
  ],
  // A browser context has its own storage, so it acts as another device.
  secondPage: async ({ browser }, runTest) => {
    const browserContext = await browser.newContext();
    await runTest(await browserContext.newPage());
    await browserContext.close();
  },
});

const skipReason = getPostgresSkipReason();
if (skipReason) {
  // The list reporter omits the reason that is passed to skip.
  process.stderr.write(`Skipping cloud restore tests: ${skipReason}\n`);
  test.skip(true, skipReason);
}

const saveBackup = async (page: Page) => {
  await pressButton(page, 'Back up now');
  await page.getByText('Your cloud backup is up to date').waitFor();
};

/** Sets up Cloud Save, saves, and returns the backup ID and recovery code. */
const saveOnFirstDevice = async (page: Page) => {
  await launchPreview(page, async (context) => {
    await createProfile(context, { name: 'Harbor' });
    const { id } = await createMemberFixture(context, { name: 'Ash' });
    await createNoteFixture(context, { body: NOTE_BODY, memberIds: [id] });
    await toggleFronting(context, id);
  });
  await openCloudSave(page);
  const credentials = await completeCloudSetup(page);
  await saveBackup(page);
  return credentials;
};

const submitRestoreOnNewDevice = async (page: Page, credentials) => {
  await launchPreview(page);
  await pressButton(page, 'Restore from Cloud Save');
  await submitRestoreForm(page, credentials);
};

const confirmImport = async (page: Page) => {
  await pressButton(page, 'Merge');
  await pressButton(page, 'Done');
};

/** Decrypts the server's object as docs/cloud-save.md describes. */
const fetchBackupFile = async (
  serverUrl: string,
  { backupId, recoveryCode },
) => {
  const response = await fetch(`${serverUrl}/backups/${backupId}`);
  const body = new Uint8Array(await response.arrayBuffer());
  await sodium.ready;
  const plaintext = sodium.crypto_aead_xchacha20poly1305_ietf_decrypt(
    null,
    body.subarray(24),
    null,
    body.subarray(0, 24),
    sodium.from_hex(recoveryCode.replaceAll(' ', '')),
  );
  return JSON.parse(Buffer.from(plaintext).toString());
};

test('a second device restores the data of the first', async ({
  page,
  secondPage,
  serverUrl,
}) => {
  const credentials = await saveOnFirstDevice(page);
  const firstFile = await fetchBackupFile(serverUrl, credentials);

  await submitRestoreOnNewDevice(secondPage, credentials);
  await confirmImport(secondPage);

  await expect(
    secondPage.getByRole('switch', { name: 'Ash is fronting' }),
  ).toBeChecked();
  // A save from the second device exposes all of its data for comparison.
  await openCloudSave(secondPage);
  await saveBackup(secondPage);
  const secondFile = await fetchBackupFile(serverUrl, credentials);
  expect(secondFile).toEqual({ ...firstFile, exportedAt: expect.any(String) });
  expect(secondFile.notes).toMatchObject([{ body: NOTE_BODY }]);
});

test('a wrong recovery code gives "Could not decrypt"', async ({
  page,
  secondPage,
}) => {
  const { backupId } = await saveOnFirstDevice(page);

  await submitRestoreOnNewDevice(secondPage, {
    backupId,
    recoveryCode: '0'.repeat(64),
  });

  await expect(secondPage.getByText('Could not decrypt')).toBeVisible();
});

test('the first device asks before replacing a save by the second', async ({
  page,
  secondPage,
}) => {
  const credentials = await saveOnFirstDevice(page);
  await submitRestoreOnNewDevice(secondPage, credentials);
  await confirmImport(secondPage);
  await openCloudSave(secondPage);
  await saveBackup(secondPage);

  await pressButton(page, 'Back up now');

  await expect(page.getByText('The cloud backup has changed')).toBeVisible();
});
