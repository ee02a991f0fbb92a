import type { Page } from '@playwright/test';
import { DAY_MS, HOUR_MS, PALETTE } from '@withal/common';
import { loadDemoData } from '@withal/core/demo';
import { archiveMember } from '@withal/core/members';
import { createProfile } from '@withal/core/profile';
import { expect, test } from '../browser/fixtures';
import {
  launchPreview,
  openTab,
  pressButton,
  pressControl,
  PREVIEW_TIME,
  setPreviewSetting,
} from '../browser/preview';
import { DATA_SETS, insertDataSet } from '../factories/dataSet';
import { createMemberFixture } from '../factories/members';
import { createNoteFixture } from '../factories/notes';
import { createSessionFixture } from '../factories/sessions';
import { LONG_NAME } from '../factories/text';

const openInsights = async (page: Page, arrangeData) => {
  await launchPreview(page, arrangeData);
  await openTab(page, 'Insights');
  await page.getByRole('heading', { name: 'Mood by day' }).waitFor();
};

/** Scrolls a card to the top, and again whenever a new viewport resizes it. */
const scrollToCard = (page: Page, title: string) =>
  page.getByRole('heading', { name: title }).evaluate((heading) => {
    heading.style.scrollMarginTop = '20px';
    globalThis.cardObserver?.disconnect();
    globalThis.cardObserver = new ResizeObserver(() =>
      heading.scrollIntoView(),
    );
    const cardList = heading.parentElement.parentElement.parentElement;
    globalThis.cardObserver.observe(cardList);
  });

const tapChart = async (page: Page, title: string) => {
  const chart = page.getByRole('slider', { name: title });
  await chart.click();
  await expect(chart).toHaveAttribute('aria-valuetext', /: /);
};

test('Insights in each range', async ({ page, captureState }) => {
  await openInsights(page, loadDemoData);
  await captureState('insights-front-time');
  for (const dayCount of [7, 90, 30]) {
    await pressControl(page, 'radio', `${dayCount} days`);
    await scrollToCard(page, 'Switches per day');
    await captureState(`insights-switches-${dayCount}-days`);
    await scrollToCard(page, 'Notes per member');
    await captureState(`insights-notes-${dayCount}-days`);
  }
});

test('Insights readouts', async ({ page, captureState }) => {
  await openInsights(page, loadDemoData);
  await tapChart(page, 'Switches per day');
  await tapChart(page, 'Switches by time of day');
  await scrollToCard(page, 'Switches per day');
  await captureState('insights-switches-readout');
  await scrollToCard(page, 'Mood by day');
  await tapChart(page, 'Mood by day');
  await captureState('insights-mood-readout');
});

test('Insights without records', async ({ page, captureState }) => {
  await openInsights(page, (context) =>
    createProfile(context, { name: 'Harbor' }),
  );
  await captureState('insights-not-enough-data');
  await setPreviewSetting(page, 'failingSql', 'notes');
  await pressControl(page, 'radio', '7 days');
  await page.getByText('Try again').waitFor();
  await captureState('insights-load-failure');
});

test('Insights with one data point', async ({ page, captureState }) => {
  await openInsights(page, async (context) => {
    await createProfile(context, { name: 'Harbor' });
    const { id: memberId } = await createMemberFixture(context, {
      emoji: '🌿',
    });
    const startAt = PREVIEW_TIME - 10 * DAY_MS;
    await createSessionFixture(context, {
      memberId,
      startAt,
      endAt: startAt + HOUR_MS,
    });
    await createNoteFixture(context, { memberIds: [memberId], mood: 5 });
  });
  await captureState('insights-one-session');
  await pressControl(page, 'radio', '7 days');
  await page.getByText('No fronting in 7 days').waitFor();
  await captureState('insights-empty-range');
  await scrollToCard(page, 'Mood by day');
  await captureState('insights-one-note');
});

test('Insights with long names', async ({ page, captureState }) => {
  await openInsights(page, async (context) => {
    await createProfile(context, { name: 'Harbor' });
    const memberIds = [];
    for (const color of [PALETTE.coral, PALETTE.sky, PALETTE.violet]) {
      const member = await createMemberFixture(context, {
        name: LONG_NAME,
        color,
      });
      await createSessionFixture(context, {
        memberId: member.id,
        startAt: PREVIEW_TIME - 100 * DAY_MS,
      });
      memberIds.push(member.id);
    }
    await createNoteFixture(context, { memberIds });
    await archiveMember(context, memberIds[0]);
  });
  await captureState('insights-long-names');
  await scrollToCard(page, 'Fronting together');
  await captureState('insights-long-names-pairs');
});

test('Insights with 500 members', async ({ page, captureState }) => {
  await openInsights(page, (context) =>
    insertDataSet(context, DATA_SETS.largeOneYear),
  );
  await pressControl(page, 'radio', '90 days');
  await captureState('insights-many-members');
  await scrollToCard(page, 'Switches per day');
  await captureState('insights-many-switches');
  await pressButton(page, /^Show all .*Front time$/);
  await page.getByText('The last 90 days').waitFor();
  await captureState('insights-all-front-times');
  await pressButton(page, 'Back');
  await pressButton(page, /^Show all .*Fronting together$/);
  await page.getByText('The last 90 days').waitFor();
  await captureState('insights-all-pairs');
});
