import type { Locator } from '@playwright/test';
import { loadDemoData } from '@withal/core/demo';
import { expect, test } from '../browser/fixtures';
import { launchPreview, openTab } from '../browser/preview';

const DRAG_STEP_COUNT = 10;

/** Drags one finger from the centre of the element. */
const dragFinger = async (element: Locator, { deltaX = 0, deltaY = 0 }) => {
  const page = element.page();
  const { x, y, width, height } = await element.boundingBox();
  const session = await page.context().newCDPSession(page);
  for (let step = 0; step <= DRAG_STEP_COUNT; step += 1) {
    const fraction = step / DRAG_STEP_COUNT;
    await session.send('Input.dispatchTouchEvent', {
      type: step === 0 ? 'touchStart' : 'touchMove',
      touchPoints: [
        {
          x: x + width / 2 + deltaX * fraction,
          y: y + height / 2 + deltaY * fraction,
        },
      ],
    });
  }
  await session.send('Input.dispatchTouchEvent', {
    type: 'touchEnd',
    touchPoints: [],
  });
};

let chart: Locator;

test.beforeEach(async ({ page }) => {
  await launchPreview(page, loadDemoData);
  await openTab(page, 'Insights');
  chart = page.getByRole('slider', { name: 'Switches per day' });
  await chart.evaluate((element) =>
    element.scrollIntoView({ block: 'center' }),
  );
});

test('a horizontal drag on a chart selects the day under the finger', async () => {
  await dragFinger(chart, { deltaX: 170 });

  await expect(chart).toHaveAttribute('aria-valuetext', /^Today: /);
});

test('a vertical drag on a chart scrolls the screen', async () => {
  const { y: initialY } = await chart.boundingBox();

  await dragFinger(chart, { deltaY: -200 });

  await expect
    .poll(async () => (await chart.boundingBox()).y)
    .toBeLessThan(initialY - 100);
});
