import { createMemberFixture } from '@withal/test/factories/members';
import { createMemberScenario } from '@withal/test/factories/memberScenario';
import {
  createSessionFixture,
  getHourInterval,
  getTimeAtHour,
} from '@withal/test/factories/sessions';
import { createTestContext } from '@withal/test/support/context';
import { expect, it } from 'vitest';
import { getLastFrontedByMemberId, listMembers, sortByLastFronted } from '.';
import { deleteSession } from '../sessions';

const listSortedNames = async (intervalsByName) => {
  const context = await createTestContext();
  for (const [name, interval] of Object.entries(intervalsByName)) {
    const { id: memberId } = await createMemberFixture(context, { name });
    if (interval)
      await createSessionFixture(context, { memberId, ...interval });
  }
  return sortByLastFronted(
    await listMembers(context.database),
    await getLastFrontedByMemberId(context.database),
  ).map(({ name }) => name);
};

it('returns the latest end among the sessions that are not deleted', async () => {
  const { context, member, addSession } = await createMemberScenario();
  await addSession(9, 10);
  await addSession(6, 7);
  await deleteSession(context, (await addSession(12, null)).id);

  const lastFronted = await getLastFrontedByMemberId(context.database);

  expect(lastFronted.get(member.id)).toEqual({
    isFronting: false,
    lastEndAt: getTimeAtHour(10),
  });
});

it('sorts fronters, then by latest end, then members without sessions', async () => {
  const names = await listSortedNames({
    Ash: null,
    Bo: getHourInterval(9, 10),
    Juno: getHourInterval(8, 14),
    Wren: getHourInterval(7, null),
  });

  expect(names).toEqual(['Wren', 'Juno', 'Bo', 'Ash']);
});

it('sorts ties naturally by name', async () => {
  const names = await listSortedNames({
    'Part 10': null,
    'Part 2': null,
    Émile: null,
    ash: null,
  });

  expect(names).toEqual(['ash', 'Émile', 'Part 2', 'Part 10']);
});
