import { PALETTE } from '@withal/common';
import { loadDemoData } from '@withal/core/demo';
import { createProfile } from '@withal/core/profile';
import { test } from '../browser/fixtures';
import {
  enterText,
  launchPreview,
  openTab,
  pressButton,
  pressControl,
  setPreviewSetting,
} from '../browser/preview';
import { createMemberFixture } from '../factories/members';
import { createLargestNoteFixture } from '../factories/largestNote';
import { LONG_NAME } from '../factories/text';

test('a new note and its draft', async ({ page, captureState }) => {
  await launchPreview(page, loadDemoData);
  await pressButton(page, 'Add note');
  await page.getByText('Very low').waitFor();
  await captureState('notes-new');
  await pressButton(page, 'Save');
  await captureState('notes-blank');

  await enterText(page, 'Title', 'Lunch outside');
  await enterText(
    page,
    'Note',
    'Sat by the canal. Pip wanted to count the ducks, so we did. Eleven.\n\nIt felt easier to share the front today than it has all week.',
  );
  await pressControl(page, 'radio', 'Good');
  await captureState('notes-filled');
  await pressButton(page, 'Close');
  await captureState('notes-close-dialog');

  await pressButton(page, 'Keep as draft');
  await page.getByText('Continue writing').waitFor();
  await captureState('notes-draft-notice');
  await pressButton(page, 'Add note');
  await page.getByText('Draft restored').waitFor();
  await captureState('notes-draft-restored');
  await pressButton(page, 'Discard draft');
  await captureState('notes-discard-dialog');

  await pressButton(page, 'Keep editing');
  await setPreviewSetting(page, 'failingSql', 'insert into "noteDrafts"');
  await pressControl(page, 'radio', 'Great');
  await page.getByRole('alert').waitFor();
  await captureState('notes-draft-failure');
  await setPreviewSetting(page, 'pendingSql', 'insert into "notes"');
  await pressButton(page, 'Save');
  await captureState('notes-saving');
});

test('a note at every limit', async ({ page, captureState }) => {
  await launchPreview(page, createLargestNoteFixture);
  await openTab(page, 'Timeline');
  await pressButton(page, /^Everything we want/);
  await page.getByText('10,000 / 10,000').waitFor();
  await captureState('notes-longest');

  const body = page.getByRole('textbox', { name: 'Note', exact: true });
  await body.fill(`${await body.inputValue()} And one more thing.`);
  await page.getByText('Delete note').scrollIntoViewIfNeeded();
  await captureState('notes-too-long-many-tags');
});

test('a member’s notes', async ({ page, captureState }) => {
  await launchPreview(page, loadDemoData);
  await openTab(page, 'Members');
  await pressButton(page, /^Ash/);
  await page
    .getByLabel('See all notes')
    .evaluate((button) => button.scrollIntoView());
  await captureState('notes-member-section');
  await pressButton(page, 'See all notes');
  await page.getByText('Notes with Ash').waitFor();
  await captureState('notes-member-all');
  await page.getByRole('button', { name: /Ash/ }).first().click();
  await page.getByText('Delete note').waitFor();
  await captureState('notes-demo-record');
});

test('a member without notes', async ({ page, captureState }) => {
  await launchPreview(page, async (context) => {
    await createProfile(context, { name: 'Harbor' });
    await createMemberFixture(context, {
      name: LONG_NAME,
      color: PALETTE.rose,
    });
  });
  await openTab(page, 'Members');
  await pressButton(page, /^Alexandria/);
  await page
    .getByText('No notes yet')
    .evaluate((text) => text.scrollIntoView());
  await captureState('notes-member-empty');
});
