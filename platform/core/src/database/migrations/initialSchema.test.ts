import { createMemberScenario } from '@withal/test/factories/memberScenario';
import { expect, it } from 'vitest';

it.each([
  ['a second open session', { endAt: null }, 'UNIQUE'],
  ['a session with endAt equal to startAt', { endAt: 100 }, 'CHECK'],
  ['a deleted session without purgeAt', { deletedAt: 300 }, 'CHECK'],
  ['a session of a missing member', { memberId: 'missing-id' }, 'FOREIGN KEY'],
])('rejects %s', async (_case, columns, expectedConstraint) => {
  const { context, member, addSession } = await createMemberScenario();
  await addSession(9, null);
  const validRow = {
    id: 'new-id',
    memberId: member.id,
    startAt: 100,
    endAt: 200,
    isDemo: 0,
    updatedAt: 200,
  };

  const insertion = context.database
    .insertInto('sessions')
    .values({ ...validRow, ...columns })
    .execute();

  await expect(insertion).rejects.toThrow(expectedConstraint);
});
