import {
  createDemoMemberFixture,
  createMemberFixture,
} from '@withal/test/factories/members';
import { createMemberScenario } from '@withal/test/factories/memberScenario';
import { getHourInterval } from '@withal/test/factories/sessions';
import { createTestContext } from '@withal/test/support/context';
import { expect, it } from 'vitest';
import { findMember, listMembers, updateMember } from '.';

it.each([
  ['surrounding spaces', '  Wren ', 'Wren'],
  ['a NUL character', 'Wr\0en', 'Wren'],
  ['60 emoji', '🦊'.repeat(60), '🦊'.repeat(60)],
])('saves a name with %s', async (_case, name, expectedName) => {
  const { member } = await createMemberScenario({ name });

  expect(member.name).toBe(expectedName);
});

it('rejects a blank name', async () => {
  const context = await createTestContext();

  await expect(createMemberFixture(context, { name: ' ' })).rejects.toThrow(
    'required',
  );
});

it('accepts two members with the same name', async () => {
  const { context } = await createMemberScenario({ name: 'Wren' });

  await createMemberFixture(context, { name: 'Wren' });

  expect(await listMembers(context.database)).toHaveLength(2);
});

it.each(['pronouns', 'role', 'description', 'emoji'])(
  'stores null for an emptied %s field',
  async (field) => {
    const { context, member, reloadMember } = await createMemberScenario({
      [field]: '🌿',
    });

    await updateMember(context, member.id, { ...member, [field]: '' });

    expect((await reloadMember())[field]).toBeNull();
  },
);

it('keeps isDemo on an edited demo member', async () => {
  const context = await createTestContext();
  const member = await createDemoMemberFixture(context);

  await updateMember(context, member.id, { name: 'Juno', color: member.color });

  expect(await findMember(context.database, member.id)).toMatchObject({
    name: 'Juno',
    isDemo: true,
  });
});

it('rejects an update of a missing member', async () => {
  const { context, member } = await createMemberScenario();

  await expect(updateMember(context, 'missing-id', member)).rejects.toThrow(
    'no result',
  );
});

it('ends the open session when an update sets isDormant', async () => {
  const { context, member, addSession, listSessions } =
    await createMemberScenario();
  await addSession(9, null);

  await updateMember(context, member.id, { ...member, isDormant: true });

  expect(await listSessions()).toMatchObject([getHourInterval(9, 15)]);
});

it('marks a member dormant without scheduling a purge', async () => {
  const { context, member, reloadMember } = await createMemberScenario();

  await updateMember(context, member.id, { ...member, isDormant: true });

  expect(await reloadMember()).toMatchObject({
    isDormant: true,
    purgeAt: null,
  });
});
