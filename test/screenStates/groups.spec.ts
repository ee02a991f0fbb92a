import { loadDemoData } from '@withal/core/demo';
import { test } from '../browser/fixtures';
import { launchMembersTab } from '../browser/memberScreens';
import { pressButton, pressControl } from '../browser/preview';
import { insertDataSet } from '../factories/dataSet';
import { createGroupFixture } from '../factories/groups';
import { LONG_NAME } from '../factories/text';

test('Groups without groups', async ({ page, captureState }) => {
  await launchMembersTab(page);
  await pressControl(page, 'radio', 'Groups');
  await captureState('groups-empty');
  await pressButton(page, 'New group');
  await pressButton(page, 'Save');
  await captureState('group-editor-invalid');
});

test('Groups with demo data', async ({ page, captureState }) => {
  await launchMembersTab(page, loadDemoData);
  await pressControl(page, 'radio', 'Groups');
  await captureState('groups-list');
  await pressButton(page, /^Daily life/);
  await captureState('group-editor');
  await pressButton(page, 'Archive');
  await captureState('group-editor-archive');
});

test('Groups with a long name and 500 members', async ({
  page,
  captureState,
}) => {
  await launchMembersTab(page, async (context) => {
    const { members } = await insertDataSet(context, { memberCount: 500 });
    await createGroupFixture(context, {
      name: LONG_NAME,
      memberIds: members.map(({ id }) => id),
    });
    await createGroupFixture(context, { name: 'Book club', color: '#b08463' });
  });
  await pressControl(page, 'radio', 'Groups');
  await captureState('groups-500');
  await pressButton(page, /^Alexandria/);
  await captureState('group-editor-500');
});
