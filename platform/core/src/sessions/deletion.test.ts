import { createMemberScenario } from '@withal/test/factories/memberScenario';
import {
  getHourInterval,
  getTimeAtHour,
} from '@withal/test/factories/sessions';
import { expect, it } from 'vitest';
import {
  deleteSession,
  deleteSessionPermanently,
  findSession,
  listDeletedSessions,
  restoreSession,
} from '.';

it('ends an open session when it is deleted', async () => {
  const { context, addSession } = await createMemberScenario();
  const session = await addSession(9, null);

  await deleteSession(context, session.id);

  expect(await listDeletedSessions(context.database)).toMatchObject([
    { ...getHourInterval(9, 15), deletedAt: getTimeAtHour(15) },
  ]);
});

it.each([
  { existingHours: [], expectedHours: [[9, 12]] },
  {
    existingHours: [[12, 13]],
    expectedHours: [
      [9, 12],
      [12, 13],
    ],
  },
  { existingHours: [[8, 10]], expectedHours: [[8, 12]] },
  { existingHours: [[10, 11]], expectedHours: [[9, 12]] },
  {
    existingHours: [
      [8, 10],
      [11, 14],
    ],
    expectedHours: [[8, 14]],
  },
  { existingHours: [[8, null]], expectedHours: [[8, null]] },
  { existingHours: [[11, null]], expectedHours: [[9, null]] },
])(
  'restores hours 9 to 12 into $existingHours as $expectedHours',
  async ({ existingHours, expectedHours }) => {
    const { context, addSession, listSessions } = await createMemberScenario();
    const session = await addSession(9, 12);
    await deleteSession(context, session.id);
    for (const hours of existingHours) await addSession(...hours);

    await restoreSession(context, session.id);

    expect(await listSessions()).toMatchObject(
      expectedHours.map((hours) => getHourInterval(...hours)),
    );
  },
);

it('leaves no deleted row after coalescing into an earlier session', async () => {
  const { context, addSession } = await createMemberScenario();
  const session = await addSession(9, 12);
  await deleteSession(context, session.id);
  await addSession(8, 10);

  await restoreSession(context, session.id);

  expect(await listDeletedSessions(context.database)).toEqual([]);
});

it('permanently deletes a deleted session', async () => {
  const { context, addSession } = await createMemberScenario();
  const session = await addSession(9, 11);
  await deleteSession(context, session.id);

  await deleteSessionPermanently(context, session.id);

  expect(await findSession(context.database, session.id)).toBeNull();
});

it.each([
  ['restoreSession', restoreSession],
  ['deleteSessionPermanently', deleteSessionPermanently],
])('%s ignores a session that is not deleted', async (_name, mutateSession) => {
  const { context, addSession, listSessions } = await createMemberScenario();
  const session = await addSession(9, 11);

  await mutateSession(context, session.id);

  expect(await listSessions()).toEqual([session]);
});
