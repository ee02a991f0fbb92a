import type { Locator, Page } from '@playwright/test';
import { HOUR_MS } from '@withal/common';
import { loadDemoData } from '@withal/core/demo';
import { createProfile } from '@withal/core/profile';
import { toggleFronting } from '@withal/core/sessions';
import { test } from '../browser/fixtures';
import {
  enterText,
  launchPreview,
  openTab,
  pressButton,
  pressControl,
  setPreviewSetting,
} from '../browser/preview';
import { createLargestNoteFixture } from '../factories/largestNote';
import { createMemberFixture } from '../factories/members';
import { createNoteFixture } from '../factories/notes';
import { LONG_NAME } from '../factories/text';

const jumpToDate = async (page: Page, date: string) => {
  await pressButton(page, 'Jump to a date');
  await page.getByLabel('Date', { exact: true }).fill(date);
  await pressButton(page, 'Done');
};

/** Uses touch events, because a browser ends a mouse drag with a click. */
const swipeLeft = async (page: Page, target: Locator) => {
  const { y } = await target.boundingBox();
  const devTools = await page.context().newCDPSession(page);
  const dispatchTouch = (type, touchPoints) =>
    devTools.send('Input.dispatchTouchEvent', { type, touchPoints });
  await dispatchTouch('touchStart', [{ x: 340, y }]);
  for (let x = 320; x >= 140; x -= 20)
    await dispatchTouch('touchMove', [{ x, y }]);
  await dispatchTouch('touchEnd', []);
};

test('Timeline without entries', async ({ page, captureState }) => {
  await launchPreview(page, (context) =>
    createProfile(context, { name: 'Harbor' }),
  );
  await setPreviewSetting(page, 'failingSql', 'kindRank');
  await openTab(page, 'Timeline');
  await page.getByText('Try again').waitFor();
  await captureState('timeline-load-failure');

  await setPreviewSetting(page, 'failingSql', null);
  await pressButton(page, 'Try again');
  await captureState('timeline-empty');
  await pressControl(page, 'radio', 'Fronting');
  await captureState('timeline-no-filter-results');
  await pressButton(page, 'Clear filters');
  await jumpToDate(page, '2026-12-20');
  await captureState('timeline-no-earlier-entries');
});

test('Timeline with history', async ({ page, captureState }) => {
  await launchPreview(page, loadDemoData);
  await openTab(page, 'Timeline');
  await page.getByRole('heading', { name: 'Today' }).waitFor();
  await captureState('timeline-filled');
  await pressButton(page, 'Add');
  await captureState('timeline-add-menu');
  await pressButton(page, 'Cancel');

  await jumpToDate(page, '2026-12-20');
  await captureState('timeline-earlier-date');
  await pressButton(page, 'Back to today');

  await pressButton(page, 'Search');
  await enterText(page, 'Search notes', 'tea');
  await page.getByText('tea', { exact: true }).first().waitFor();
  await captureState('timeline-search');
  await enterText(page, 'Search notes', 'zeppelin');
  await page.getByText('No notes found').waitFor();
  await captureState('timeline-search-no-results');

  await pressButton(page, 'Close search');
  await page.getByRole('heading', { name: 'Today' }).waitFor();
  await setPreviewSetting(page, 'failingSql', 'kindRank');
  await pressControl(page, 'radio', 'Notes');
  await page.getByText('Try again').waitFor();
  await captureState('timeline-reload-failure');
});

test('Timeline with 500 members', async ({ page, captureState }) => {
  await launchPreview(page, createLargestNoteFixture);
  await openTab(page, 'Timeline');
  await page.getByText('+497 more').waitFor();
  await captureState('timeline-largest-note');

  await pressButton(page, /^Filter by member/);
  await enterText(page, 'Search members', 'Lighthouse');
  await pressControl(page, 'checkbox', LONG_NAME);
  await pressButton(page, 'Done');
  await captureState('timeline-member-filter');
  await pressButton(page, 'Search');
  await enterText(page, 'Search notes', 'kingfisher');
  await page.getByText('kingfisher', { exact: true }).waitFor();
  await captureState('timeline-search-long-note');
});

test('Timeline after midnight and after a swipe', async ({
  page,
  captureState,
}) => {
  await launchPreview(page, async (context) => {
    await createProfile(context, { name: 'Harbor' });
    const member = await createMemberFixture(context, { name: LONG_NAME });
    context.clock.advanceTime(-17 * HOUR_MS);
    await toggleFronting(context, member.id);
    await createNoteFixture(context, {
      body: 'Can’t sleep. Making tea.',
      memberIds: [member.id],
      mood: 2,
    });
  });
  await openTab(page, 'Timeline');
  const noteText = page.getByText('Can’t sleep');
  await noteText.waitFor();
  await captureState('timeline-overnight-session');

  await swipeLeft(page, noteText);
  await noteText.waitFor({ state: 'hidden' });
  await captureState('timeline-note-deleted');
});
