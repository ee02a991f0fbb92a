import { randomUUID } from 'node:crypto';
import { readFileSync } from 'node:fs';
import type { Page } from '@playwright/test';
import { DAY_MS } from '@withal/common';
import { loadDemoData } from '@withal/core/demo';
import { createProfile } from '@withal/core/profile';
import { chooseFiles } from '../browser/files';
import { test } from '../browser/fixtures';
import {
  launchPreview,
  pressButton,
  pressControl,
  setPreviewSetting,
} from '../browser/preview';
import {
  createBackupFile,
  createMemberRecord,
  createNoteRecord,
  importBackupFile,
} from '../factories/backupFile';
import { addLargeAvatarMembers } from '../factories/largeAvatars';
import { LONG_NAME } from '../factories/text';

const FIXTURE_FILE = JSON.parse(
  readFileSync('test/fixtures/backup/backup.json', 'utf8'),
);

const createEmptySystem = (context) =>
  createProfile(context, { name: 'Harbor' });

const waitForHeading = (page: Page, name: string) =>
  page.getByRole('heading', { name }).waitFor();

const openSettings = async (page: Page, arrangeData) => {
  await launchPreview(page, arrangeData);
  await pressButton(page, 'Settings');
};

const pickFile = (page: Page, buttonName: string, file: unknown) =>
  chooseFiles(page, buttonName, {
    name: 'withal-backup-2027-01-08.json',
    mimeType: 'application/json',
    buffer: Buffer.from(JSON.stringify(file)),
  });

test('Export', async ({ page, captureState }) => {
  await openSettings(page, loadDemoData);
  await pressButton(page, /^Export backup/);
  await page.getByRole('switch', { name: 'Include demo data' }).waitFor();
  await captureState('backup-export');

  await pressControl(page, 'switch', 'Include demo data');
  await setPreviewSetting(page, 'failingSql', 'BEGIN');
  await pressButton(page, 'Share');
  await waitForHeading(page, 'The backup wasn’t made');
  await captureState('backup-export-failure');

  await setPreviewSetting(page, 'failingSql', null);
  await pressButton(page, 'Try again');
  await waitForHeading(page, 'Check that it arrived');
  await captureState('backup-export-shared');

  await pressButton(page, 'Save to a file');
  await waitForHeading(page, 'Backup saved');
  await captureState('backup-export-saved');

  await pressButton(page, 'Done');
  await pressButton(page, /^Export backup/);
  await setPreviewSetting(page, 'pendingSql', 'COMMIT');
  await pressButton(page, 'Share');
  await captureState('backup-export-progress');
});

test('Export as numbered files', async ({ page, captureState }) => {
  await openSettings(page, async (context) => {
    await createEmptySystem(context);
    await addLargeAvatarMembers(context);
  });
  await pressButton(page, /^Export backup/);
  await pressButton(page, 'Share');
  await waitForHeading(page, 'This backup is 2 files');
  await captureState('backup-export-volumes');
  await pressButton(page, 'Cancel');
  await captureState('backup-export-unsaved');
});

test('Import from Settings', async ({ page, captureState }) => {
  await openSettings(page, createEmptySystem);
  await pickFile(page, 'Import backup', FIXTURE_FILE);
  await waitForHeading(page, 'How should it come in?');
  await captureState('backup-import-preview');

  await pressControl(page, 'radio', /^Replace all/);
  await pressButton(page, 'Replace all');
  await captureState('backup-import-confirmation');

  await pressButton(page, 'Cancel');
  await pressControl(page, 'radio', /^Merge/);
  await setPreviewSetting(page, 'failingSql', 'insert into "notes"');
  await pressButton(page, 'Merge');
  await waitForHeading(page, 'The import didn’t finish');
  await captureState('backup-import-failure');

  await setPreviewSetting(page, 'failingSql', null);
  await pressButton(page, 'Try again');
  await waitForHeading(page, 'Backup imported');
  await captureState('backup-import-merged');

  await pressButton(page, 'Done');
  await pressButton(page, 'Settings');
  const members = [createMemberRecord()];
  await pickFile(page, 'Import backup', createBackupFile({ members }));
  await setPreviewSetting(page, 'pendingSql', 'insert into "members"');
  await pressButton(page, 'Merge');
  await captureState('backup-import-progress');
});

test('Import from Welcome', async ({ page, captureState }) => {
  await launchPreview(page);
  await pickFile(page, 'Import backup', {
    ...FIXTURE_FILE,
    profile: { ...FIXTURE_FILE.profile, name: LONG_NAME },
    notes: [createNoteRecord({ memberIds: [randomUUID(), randomUUID()] })],
  });
  await waitForHeading(page, 'How should it come in?');
  await captureState('backup-import-first-run');
  await pressButton(page, 'Merge');
  await waitForHeading(page, 'Backup imported');
  await captureState('backup-import-result');
});

test('Import of an invalid file', async ({ page, captureState }) => {
  await launchPreview(page);
  await pickFile(page, 'Import backup', {});
  await waitForHeading(page, 'This can’t be imported');
  await captureState('backup-import-one-problem');

  const invalidFile = createBackupFile({
    members: [
      createMemberRecord({ color: 'teal' }),
      createMemberRecord({ name: LONG_NAME, avatarData: 'iVBORw0KGgo=' }),
    ],
    notes: Array.from({ length: 30 }, () =>
      createNoteRecord({ at: '2027-01-01T09:00:00' }),
    ),
  });
  await pickFile(page, 'Choose another file', invalidFile);
  await page.getByText('And 12 more problems').waitFor();
  await captureState('backup-import-many-problems');

  await setPreviewSetting(page, 'pendingSql', 'BEGIN');
  await pickFile(page, 'Choose another file', createBackupFile());
  await waitForHeading(page, 'Checking the backup');
  await captureState('backup-import-reading');
});

test('Safety copies', async ({ page, captureState }) => {
  await openSettings(page, async (context) => {
    context.clock.advanceTime(-40 * DAY_MS);
    await importBackupFile(context, FIXTURE_FILE);
    await importBackupFile(context, createBackupFile());
    context.clock.advanceTime(39 * DAY_MS);
    await loadDemoData(context);
    await importBackupFile(context, createBackupFile());
  });
  await pressButton(page, /^Safety copies/);
  await page.getByText(/^Yesterday/).waitFor();
  await captureState('backup-safety-copies');

  await pressButton(page, /^Restore the copy from Yesterday/);
  await waitForHeading(page, 'How should it come in?');
  await captureState('backup-safety-copy-restore');

  await pressButton(page, 'Close');
  await pressButton(page, /^Delete the copy from Yesterday/);
  await captureState('backup-safety-copy-deletion');

  await pressButton(page, 'Delete');
  await page.getByText(/^Yesterday/).waitFor({ state: 'hidden' });
  await pressButton(page, /^Delete the copy from Nov/);
  await pressButton(page, 'Delete');
  await waitForHeading(page, 'No safety copies yet');
  await page.getByText('Safety copy deleted').waitFor({ state: 'hidden' });
  await captureState('backup-safety-copies-empty');
});
