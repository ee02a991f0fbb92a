import { loadDemoData } from '@withal/core/demo';
import { test } from '../browser/fixtures';
import { launchMembersTab } from '../browser/memberScreens';
import { pressButton, pressControl } from '../browser/preview';
import { createMemberFixture } from '../factories/members';
import { LONG_NAME } from '../factories/text';

test('an existing relationship', async ({ page, captureState }) => {
  await launchMembersTab(page, loadDemoData);
  await pressButton(page, /^Wren/);
  await pressButton(page, 'Protected by Ash');
  await captureState('relationship-menu');
  await pressButton(page, 'Edit relationship');
  await captureState('relationship-editor');
  await pressButton(page, 'Remove relationship');
  await captureState('relationship-editor-remove');
});

test('an incomplete relationship', async ({ page, captureState }) => {
  await launchMembersTab(page, (context) =>
    createMemberFixture(context, { name: LONG_NAME }),
  );
  await pressButton(page, LONG_NAME);
  await pressButton(page, 'Add relationship');
  await pressControl(page, 'radio', 'Something else');
  await pressButton(page, 'Save');
  await captureState('relationship-editor-invalid');
});
