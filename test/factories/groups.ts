import { createGroup, findGroup } from '@withal/core/groups';

export const createGroupFixture = async (context, fields = {}) => {
  const groupId = await createGroup(context, {
    name: 'Daily life',
    color: '#45a5db',
    ...fields,
  });
  return findGroup(context.database, groupId);
};
