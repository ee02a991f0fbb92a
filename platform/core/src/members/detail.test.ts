import { HOUR_MS } from '@withal/common';
import { createGroupFixture } from '@withal/test/factories/groups';
import { createMemberScenario } from '@withal/test/factories/memberScenario';
import { getTimeAtHour } from '@withal/test/factories/sessions';
import { expect, it } from 'vitest';
import { findMemberDetail, getTotalFrontTime } from '.';
import { archiveGroup } from '../groups';

it('omits an archived group', async () => {
  const { context, member } = await createMemberScenario();
  const group = await createGroupFixture(context, { memberIds: [member.id] });
  await archiveGroup(context, group.id);

  const detail = await findMemberDetail(context.database, member.id);

  expect(detail.groups).toEqual([]);
});

it.each([
  ['until now', 16, 4],
  ['as zero after the clock moved backwards', 13, 2],
])('counts the open session %s', async (_, currentHour, expectedHours) => {
  const { context, member, addSession } = await createMemberScenario();
  await addSession(9, 11);
  await addSession(14, null);

  const detail = await findMemberDetail(context.database, member.id);

  expect(getTotalFrontTime(detail, getTimeAtHour(currentHour))).toBe(
    expectedHours * HOUR_MS,
  );
});
