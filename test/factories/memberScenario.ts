import { findMember } from '@withal/core/members';
import { listMemberSessions } from '@withal/core/sessions';
import { createTestContext } from '../support/context';
import { createMemberFixture } from './members';
import { createSessionFixture, getHourInterval } from './sessions';

/** A new context with one member, and functions bound to that member. */
export const createMemberScenario = async (memberFields = {}) => {
  const context = await createTestContext();
  const member = await createMemberFixture(context, memberFields);
  return {
    context,
    member,
    reloadMember: () => findMember(context.database, member.id),
    addSession: (startHour: number, endHour: number | null) =>
      createSessionFixture(context, {
        memberId: member.id,
        ...getHourInterval(startHour, endHour),
      }),
    /** Lists the sessions that are not deleted, oldest first. */
    listSessions: async () => {
      const page = await listMemberSessions(context.database, member.id, {
        limit: 100,
      });
      return page.sessions.toReversed();
    },
  };
};
