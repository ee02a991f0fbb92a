import { createMember, findMember } from '@withal/core/members';

export const createMemberFixture = async (context, fields = {}) => {
  const memberId = await createMember(context, {
    name: 'Wren',
    color: '#2fa69a',
    ...fields,
  });
  return findMember(context.database, memberId);
};

export const createDemoMemberFixture = async (context, fields = {}) => {
  const { id } = await createMemberFixture(context, fields);
  await context.database
    .updateTable('members')
    .set({ isDemo: 1 })
    .where('id', '=', id)
    .execute();
  return findMember(context.database, id);
};
