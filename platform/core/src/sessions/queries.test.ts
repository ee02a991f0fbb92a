import { createMemberScenario } from '@withal/test/factories/memberScenario';
import { getHourInterval } from '@withal/test/factories/sessions';
import { expect, it } from 'vitest';
import { deleteSession, listSessionsInRange } from '.';

const RANGE = getHourInterval(10, 12);

it.each([
  [9, 10, 0],
  [9, 11, 1],
  [11, 13, 1],
  [12, 13, 0],
  [-2_400, 13, 1],
  [-2_400, null, 1],
  [12, null, 0],
])(
  'lists hours %s to %s in the range 10 to 12 %i times',
  async (startHour, endHour, expectedCount) => {
    const { context, addSession } = await createMemberScenario();
    await addSession(startHour, endHour);

    const sessions = await listSessionsInRange(context.database, RANGE);

    expect(sessions).toHaveLength(expectedCount);
  },
);

it('omits a deleted session from the range', async () => {
  const { context, addSession } = await createMemberScenario();
  await deleteSession(context, (await addSession(10, 11)).id);

  expect(await listSessionsInRange(context.database, RANGE)).toEqual([]);
});
