import { createGroupFixture } from '@withal/test/factories/groups';
import { createMemberScenario } from '@withal/test/factories/memberScenario';
import { createTestContext } from '@withal/test/support/context';
import { expect, it } from 'vitest';
import {
  archiveGroup,
  deleteGroupPermanently,
  findGroup,
  listGroups,
  restoreGroup,
  updateGroup,
} from '.';

it('lists created groups in natural name order', async () => {
  const context = await createTestContext();

  await createGroupFixture(context, { name: 'Layer 10' });
  await createGroupFixture(context, { name: 'layer 2' });

  expect(await listGroups(context.database)).toMatchObject([
    { name: 'layer 2' },
    { name: 'Layer 10' },
  ]);
});

it('rejects a blank name', async () => {
  const context = await createTestContext();

  await expect(createGroupFixture(context, { name: ' ' })).rejects.toThrow(
    'required',
  );
});

it('updates the name and colour', async () => {
  const context = await createTestContext();
  const group = await createGroupFixture(context);
  const input = { name: 'Littles', color: '#e9a23b' };

  await updateGroup(context, group.id, input);

  expect(await findGroup(context.database, group.id)).toMatchObject(input);
});

it('omits an archived group from the list', async () => {
  const context = await createTestContext();
  const group = await createGroupFixture(context);

  await archiveGroup(context, group.id);

  expect(await listGroups(context.database)).toEqual([]);
});

it('restores a group with its members', async () => {
  const { context, member } = await createMemberScenario();
  const group = await createGroupFixture(context, { memberIds: [member.id] });
  await archiveGroup(context, group.id);

  await restoreGroup(context, group.id);

  expect(await listGroups(context.database)).toMatchObject([
    { id: group.id, memberIds: [member.id] },
  ]);
});

it('keeps the members of a permanently deleted group', async () => {
  const { context, member, reloadMember } = await createMemberScenario();
  const group = await createGroupFixture(context, { memberIds: [member.id] });
  await archiveGroup(context, group.id);

  await deleteGroupPermanently(context, group.id);

  expect(await reloadMember()).toMatchObject({ id: member.id, groupIds: [] });
});
