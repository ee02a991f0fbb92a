import { loadDemoData } from '@withal/core/demo';
import { test } from '../browser/fixtures';
import { launchMembersTab, scrollScreen } from '../browser/memberScreens';
import { pressButton, setPreviewSetting } from '../browser/preview';
import { createGroupFixture } from '../factories/groups';
import { createMemberFixture } from '../factories/members';
import { createMemberWithPhotoFixture } from '../factories/photo';
import { createRelationshipFixture } from '../factories/relationships';
import { LONG_NAME } from '../factories/text';

test('Member detail of a fronter', async ({ page, captureState }) => {
  await launchMembersTab(page, loadDemoData);
  await pressButton(page, /^Wren/);
  await captureState('member-detail');
  await scrollScreen(page, 1_000);
  await captureState('member-detail-scrolled');
});

test('Member detail of a dormant member without history', async ({
  page,
  captureState,
}) => {
  await launchMembersTab(page, (context) =>
    createMemberFixture(context, {
      name: 'Sol',
      color: '#e8698f',
      isDormant: true,
    }),
  );
  await pressButton(page, 'Sol');
  await captureState('member-detail-resting');
});

test('Member detail with a photo and long text', async ({
  page,
  captureState,
}) => {
  await launchMembersTab(page, async (context) => {
    const member = await createMemberWithPhotoFixture(context, {
      name: LONG_NAME,
      pronouns: 'she/her',
      role: 'Remembers the way home',
      description: 'Keeps the maps, and knows which roads are quiet. '.repeat(
        12,
      ),
      color: '#9b6fdc',
    });
    const otherMember = await createMemberFixture(context);
    await createGroupFixture(context, {
      name: LONG_NAME,
      memberIds: [member.id],
    });
    await createRelationshipFixture(context, {
      sourceMemberId: member.id,
      targetMemberId: otherMember.id,
      type: 'custom',
      label: 'Shares the long night watch and the early morning tea with',
    });
  });
  await pressButton(page, /^Alexandria/);
  await captureState('member-detail-long-text');
});

test('Member detail of an archived member', async ({ page, captureState }) => {
  await launchMembersTab(page, loadDemoData);
  await pressButton(page, /^Wren/);
  // Archives Wren from a second detail screen, and returns to the first.
  for (const name of [
    'Protected by Ash',
    'View Ash',
    'Protects Wren',
    'View Wren',
    'Edit',
    'Archive',
  ]) {
    await pressButton(page, name);
  }
  await page
    .getByRole('dialog')
    .getByRole('button', { name: 'Archive' })
    .click();
  await pressButton(page, 'Back');
  await page.getByRole('button', { name: 'Restore' }).waitFor();
  await captureState('member-detail-archived');
});

test('Member detail after a failed read', async ({ page, captureState }) => {
  await launchMembersTab(page, createMemberFixture);
  await setPreviewSetting(page, 'failingSql', 'relationships');
  await pressButton(page, 'Wren');
  await page.getByRole('button', { name: 'Try again' }).waitFor();
  await captureState('member-detail-load-failure');
});
