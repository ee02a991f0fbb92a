import { loadDemoData } from '@withal/core/demo';
import { test } from '../browser/fixtures';
import { launchMembersTab } from '../browser/memberScreens';
import { enterText, pressButton, setPreviewSetting } from '../browser/preview';
import { createMemberWithPhotoFixture } from '../factories/photo';
import { LONG_NAME } from '../factories/text';

test('Member editor for a new member', async ({ page, captureState }) => {
  await launchMembersTab(page);
  await pressButton(page, 'New member');
  await captureState('member-editor-new');
  await enterText(page, 'Pronouns', LONG_NAME);
  await pressButton(page, 'Save');
  await captureState('member-editor-invalid');
  await enterText(page, 'Name', LONG_NAME);
  await enterText(page, 'Pronouns', 'she/her');
  await setPreviewSetting(page, 'isPhotoAccessDenied', 'true');
  await pressButton(page, 'Photo');
  await captureState('member-editor-photo-denied');
  await setPreviewSetting(page, 'failingSql', 'insert into');
  await pressButton(page, 'Save');
  await captureState('member-editor-save-failure');
});

test('Member editor for a demo member', async ({ page, captureState }) => {
  await launchMembersTab(page, loadDemoData);
  await pressButton(page, /^Ash/);
  await pressButton(page, 'Edit');
  await captureState('member-editor');
  await pressButton(page, 'Emoji');
  await captureState('member-editor-emoji');
  await page.getByRole('button', { name: 'Archive' }).scrollIntoViewIfNeeded();
  await captureState('member-editor-scrolled');
  await pressButton(page, 'Archive');
  await captureState('member-editor-archive');
});

test('Member editor with a photo', async ({ page, captureState }) => {
  await launchMembersTab(page, createMemberWithPhotoFixture);
  await pressButton(page, 'Wren');
  await pressButton(page, 'Edit');
  await pressButton(page, 'Photo');
  await captureState('member-editor-photo');
});
