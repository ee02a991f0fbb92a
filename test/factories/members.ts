import { createMember, findMember } from '@withal/core/members';

export const createMemberFixture = async (context, fields = {}) => {
  const memberId = await createMember(context, {
    name: 'Wren',
    color: '#2fa69a',
    ...fields,
  });
  return findMember(context.database, memberId);
};
