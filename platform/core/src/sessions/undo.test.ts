import { createMemberFixture } from '@withal/test/factories/members';
import { createMemberScenario } from '@withal/test/factories/memberScenario';
import {
  getHourInterval,
  getTimeAtHour,
} from '@withal/test/factories/sessions';
import { describe, expect, it } from 'vitest';
import {
  deleteSession,
  deleteSessionPermanently,
  listOpenSessions,
  switchFronters,
  toggleFronting,
  undoFrontingChange,
  undoSessionDeletion,
  updateSession,
} from '.';
import { archiveMember, updateMember } from '../members';

const DEACTIVATIONS = [
  ['archived', (context, member) => archiveMember(context, member.id)],
  [
    'dormant',
    (context, member) =>
      updateMember(context, member.id, { ...member, isDormant: true }),
  ],
];

describe('undoFrontingChange', () => {
  it('removes the session that a toggle opened', async () => {
    const { context, member, listSessions } = await createMemberScenario();
    const change = await toggleFronting(context, member.id);

    await undoFrontingChange(context, change);

    expect(await listSessions()).toEqual([]);
  });

  it('restores the exact rows from before a switch', async () => {
    const { context, addSession } = await createMemberScenario();
    const nextMember = await createMemberFixture(context);
    const session = await addSession(9, null);
    const change = await switchFronters(context, [nextMember.id]);

    await undoFrontingChange(context, change);

    expect(await listOpenSessions(context.database)).toEqual([session]);
  });

  it('restores the exact row of a dormant member', async () => {
    const { context, member, reloadMember } = await createMemberScenario({
      isDormant: true,
    });
    const change = await toggleFronting(context, member.id);

    await undoFrontingChange(context, change);

    expect(await reloadMember()).toEqual(member);
  });

  it('does not reopen a session that has a later one', async () => {
    const { context, member, addSession } = await createMemberScenario();
    await addSession(9, null);
    const change = await toggleFronting(context, member.id);
    await toggleFronting(context, member.id);

    expect(await undoFrontingChange(context, change)).toBe(false);
  });

  it.each(DEACTIVATIONS)(
    'does not reopen a session once its member is %s',
    async (_state, deactivateMember) => {
      const { context, member, addSession } = await createMemberScenario();
      await addSession(9, null);
      const change = await toggleFronting(context, member.id);
      await deactivateMember(context, member);

      expect(await undoFrontingChange(context, change)).toBe(false);
    },
  );

  it('does not discard a later edit that has the same updatedAt', async () => {
    const { context, member, addSession } = await createMemberScenario();
    const session = await addSession(9, null);
    const change = await toggleFronting(context, member.id);
    await undoFrontingChange(context, change);
    await updateSession(context, session.id, {
      ...session,
      endAt: getTimeAtHour(12),
    });

    expect(await undoFrontingChange(context, change)).toBe(false);
  });
});

describe('undoSessionDeletion', () => {
  it.each([
    ['a completed', 11],
    ['an open', null],
  ])('restores the exact row of %s session', async (_state, endHour) => {
    const { context, addSession, listSessions } = await createMemberScenario();
    const session = await addSession(9, endHour);
    const deletion = await deleteSession(context, session.id);

    await undoSessionDeletion(context, deletion);

    expect(await listSessions()).toEqual([session]);
  });

  it('restores an open session as completed when a later one exists', async () => {
    const { context, member, addSession, listSessions } =
      await createMemberScenario();
    const session = await addSession(9, null);
    const deletion = await deleteSession(context, session.id);
    await toggleFronting(context, member.id);

    await undoSessionDeletion(context, deletion);

    expect(await listSessions()).toMatchObject([
      getHourInterval(9, 15),
      getHourInterval(15, null),
    ]);
  });

  it.each(DEACTIVATIONS)(
    'restores an open session as completed once its member is %s',
    async (_state, deactivateMember) => {
      const { context, member, addSession, listSessions } =
        await createMemberScenario();
      const session = await addSession(9, null);
      const deletion = await deleteSession(context, session.id);
      await deactivateMember(context, member);

      await undoSessionDeletion(context, deletion);

      expect(await listSessions()).toMatchObject([getHourInterval(9, 15)]);
    },
  );

  it('returns false after a permanent deletion', async () => {
    const { context, addSession } = await createMemberScenario();
    const session = await addSession(9, 11);
    const deletion = await deleteSession(context, session.id);
    await deleteSessionPermanently(context, session.id);

    expect(await undoSessionDeletion(context, deletion)).toBe(false);
  });
});
