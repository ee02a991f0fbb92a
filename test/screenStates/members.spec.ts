import { loadDemoData } from '@withal/core/demo';
import { toggleFronting } from '@withal/core/sessions';
import { test } from '../browser/fixtures';
import { launchMembersTab } from '../browser/memberScreens';
import {
  enterText,
  launchPreview,
  openTab,
  pressButton,
  pressControl,
  setPreviewSetting,
} from '../browser/preview';
import { DATA_SETS, insertDataSet } from '../factories/dataSet';
import { createGroupFixture } from '../factories/groups';
import { createMemberFixture } from '../factories/members';
import { createMemberWithPhotoFixture } from '../factories/photo';
import { createSessionFixture } from '../factories/sessions';
import { LONG_NAME } from '../factories/text';

test('Members without members', async ({ page, captureState }) => {
  await launchMembersTab(page);
  await captureState('members-empty');
});

test('Members sorted, filtered and searched', async ({
  page,
  captureState,
}) => {
  await launchMembersTab(page, loadDemoData);
  await pressButton(page, 'Sort members');
  await captureState('members-sort');
  await pressControl(page, 'radio', 'Last fronted');
  await captureState('members-list');
  await pressControl(page, 'radio', 'Protectors');
  await enterText(page, 'Search members', 'Pip');
  await captureState('members-no-results');
});

test('Members with long names and a dormant member', async ({
  page,
  captureState,
}) => {
  await launchMembersTab(page, async (context) => {
    const fronter = await createMemberFixture(context, {
      name: LONG_NAME,
      role: LONG_NAME,
    });
    await toggleFronting(context, fronter.id);
    const member = await createMemberWithPhotoFixture(context);
    await createSessionFixture(context, { memberId: member.id });
    await createMemberFixture(context, {
      name: '🦊 Kit',
      color: '#ee6c5a',
      isDormant: true,
    });
    await createGroupFixture(context, { name: LONG_NAME });
  });
  await captureState('members-long-names');
  await pressControl(page, 'radio', LONG_NAME);
  await captureState('members-empty-group');
});

test('Members with 500 members', async ({ page, captureState }) => {
  await launchMembersTab(page, (context) =>
    insertDataSet(context, DATA_SETS.largeOneYear),
  );
  await captureState('members-500');
});

test('Members after a failed read', async ({ page, captureState }) => {
  await launchPreview(page, loadDemoData);
  await setPreviewSetting(page, 'failingSql', 'sessionsByMemberEnd');
  await openTab(page, 'Members');
  await page.getByRole('button', { name: 'Try again' }).waitFor();
  await captureState('members-load-failure');
});
