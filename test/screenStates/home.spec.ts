import { DAY_MS } from '@withal/common';
import { loadDemoData } from '@withal/core/demo';
import { createProfile } from '@withal/core/profile';
import { toggleFronting } from '@withal/core/sessions';
import { test } from '../browser/fixtures';
import {
  enterText,
  launchPreview,
  pressButton,
  pressControl,
  setPreviewSetting,
} from '../browser/preview';
import { insertDataSet } from '../factories/dataSet';
import { createMemberFixture } from '../factories/members';
import { LONG_NAME } from '../factories/text';

test('Home without members', async ({ page, captureState }) => {
  await launchPreview(page, (context) =>
    createProfile(context, { name: 'Harbor' }),
  );
  await captureState('home-empty');
});

test('Home with each number of fronters', async ({ page, captureState }) => {
  await launchPreview(page, loadDemoData);
  await captureState('home-two-fronters');
  await page.getByRole('switch', { name: 'is fronting' }).first().click();
  await captureState('home-one-fronter');
  await page.getByRole('switch', { name: 'is fronting' }).click();
  await captureState('home-no-fronters');
  for (const name of ['Ash', 'Bo', 'Iris', 'Juno', 'Marlo']) {
    await page
      .getByRole('switch', { name, exact: true })
      .dispatchEvent('click');
  }
  await captureState('home-five-fronters');
});

test('Home search', async ({ page, captureState }) => {
  await launchPreview(page, loadDemoData);
  await enterText(page, 'Search members', 'they');
  await captureState('home-search');
  await enterText(page, 'Search members', 'nobody');
  await captureState('home-search-no-results');
});

test('Home with long names', async ({ page, captureState }) => {
  await launchPreview(page, async (context) => {
    await createProfile(context, { name: LONG_NAME });
    const member = await createMemberFixture(context, { name: LONG_NAME });
    context.clock.advanceTime(-12 * DAY_MS);
    await toggleFronting(context, member.id);
  });
  await captureState('home-long-names');
});

test('Home with 500 members', async ({ page, captureState }) => {
  await launchPreview(page, (context) =>
    insertDataSet(context, { memberCount: 500 }),
  );
  await captureState('home-500');
});

test('Home with only dormant members', async ({ page, captureState }) => {
  await launchPreview(page, async (context) => {
    await createProfile(context, { name: 'Harbor' });
    await createMemberFixture(context, { isDormant: true });
  });
  await captureState('home-all-resting');
});

test('Home after a failed read', async ({ page, captureState }) => {
  await launchPreview(page, loadDemoData);
  await setPreviewSetting(page, 'failingSql', 'sessionsOpen');
  await page.reload();
  await page.getByText('Try again').waitFor();
  await captureState('home-load-failure');
});

test('member picker', async ({ page, captureState }) => {
  await launchPreview(page, loadDemoData);
  await pressButton(page, 'Switch');
  await pressControl(page, 'checkbox', /^Bo/);
  await captureState('member-picker');
});
