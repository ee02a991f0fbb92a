import type { Page } from '@playwright/test';
import { loadDemoData } from '@withal/core/demo';
import { createProfile } from '@withal/core/profile';
import { test } from '../browser/fixtures';
import {
  launchPreview,
  openTab,
  pressButton,
  pressControl,
  setPreviewSetting,
} from '../browser/preview';
import { createMemberFixture } from '../factories/members';
import { createSessionFixture, getHourInterval } from '../factories/sessions';
import { LONG_NAME } from '../factories/text';

const createLongNameHistory = async (context) => {
  await createProfile(context, { name: 'Harbor' });
  const { id: memberId } = await createMemberFixture(context, {
    name: LONG_NAME,
    color: '#9b6fdc',
  });
  for (const times of [
    getHourInterval(-290, -230),
    getHourInterval(9, 11),
    getHourInterval(12, null),
  ])
    await createSessionFixture(context, { memberId, ...times });
};

const openAllSessions = async (page: Page, memberName: RegExp) => {
  await openTab(page, 'Members');
  await pressButton(page, memberName);
  await pressButton(page, 'See all sessions');
};

test('session editor', async ({ page, captureState }) => {
  await launchPreview(page, loadDemoData);
  await pressButton(page, /^Wren/);
  await page.getByText('Still fronting').waitFor();
  await captureState('sessions-editor-open');
  await pressControl(page, 'switch', 'Still fronting');
  await captureState('sessions-editor-ended');
});

test('session editor without a member', async ({ page, captureState }) => {
  await launchPreview(page, loadDemoData);
  await openTab(page, 'Timeline');
  await pressButton(page, 'Add');
  await pressButton(page, /^Past session/);
  await pressButton(page, 'Save');
  await page.getByText('Choose who was fronting.').waitFor();
  await captureState('sessions-editor-no-member');
});

test('session editor errors', async ({ page, captureState }) => {
  await launchPreview(page, createLongNameHistory);
  await pressButton(page, /^Alexandria/);
  await pressButton(page, /^Started:/);
  await page.getByLabel('Date and time').fill('2027-01-08T10:00');
  await captureState('sessions-editor-time-picker');
  await pressButton(page, 'Done');
  await pressButton(page, 'Save');
  await page.getByText('This overlaps').waitFor();
  await captureState('sessions-editor-overlap');
  await pressControl(page, 'switch', 'Still fronting');
  await pressButton(page, /^Ended:/);
  await page.getByLabel('Date and time').fill('2026-12-28T22:00');
  await pressButton(page, 'Done');
  await pressButton(page, 'Save');
  await page.getByText('The end has to be').waitFor();
  await captureState('sessions-editor-end-before-start');
});

test('session history', async ({ page, captureState }) => {
  await launchPreview(page, loadDemoData);
  await openAllSessions(page, /^Wren/);
  await page.getByText('January 2027').waitFor();
  await captureState('sessions-history');
  await pressButton(page, 'Back');
  await page.getByText('Add a past session').scrollIntoViewIfNeeded();
  await captureState('sessions-recent');
});

test('session history with a long name', async ({ page, captureState }) => {
  await launchPreview(page, createLongNameHistory);
  await openAllSessions(page, /^Alexandria/);
  await page.getByText('January 2027').waitFor();
  await captureState('sessions-history-long-name');
});

test('session history without sessions', async ({ page, captureState }) => {
  await launchPreview(page, async (context) => {
    await createProfile(context, { name: 'Harbor' });
    const { id: memberId } = await createMemberFixture(context);
    await createSessionFixture(context, { memberId });
  });
  await openAllSessions(page, /^Wren/);
  await pressButton(page, /PM –/);
  await pressButton(page, 'Delete session');
  await page.getByRole('heading', { name: 'No sessions yet' }).waitFor();
  await captureState('sessions-history-empty');
  await pressButton(page, 'Back');
  await page.getByText('Add a past session').scrollIntoViewIfNeeded();
  await captureState('sessions-recent-empty');
});

test('session history after a failed read', async ({ page, captureState }) => {
  await launchPreview(page, createLongNameHistory);
  await openAllSessions(page, /^Alexandria/);
  await pressButton(page, /– now/);
  await setPreviewSetting(page, 'failingSql', 'order by "startAt" desc limit');
  await pressButton(page, 'Save');
  await page.getByText('Some sessions didn’t load').waitFor();
  await captureState('sessions-history-load-failure');
});
