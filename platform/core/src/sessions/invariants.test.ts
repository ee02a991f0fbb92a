import { DAY_MS, HOUR_MS } from '@withal/common';
import { createGroupFixture } from '@withal/test/factories/groups';
import {
  createDemoMemberFixture,
  createMemberFixture,
} from '@withal/test/factories/members';
import { createNoteFixture } from '@withal/test/factories/notes';
import { createRelationshipFixture } from '@withal/test/factories/relationships';
import { OVERLAPPING_SESSIONS_QUERY } from '@withal/test/factories/sessions';
import { createTestContext } from '@withal/test/support/context';
import fc from 'fast-check';
import { expect, it } from 'vitest';
import {
  createSession,
  deleteSession,
  listDeletedSessions,
  restoreSession,
  SessionValidationError,
  switchFronters,
  toggleFronting,
  undoFrontingChange,
  undoSessionDeletion,
  updateSession,
} from '.';
import { sql } from '../database';
import {
  archiveMember,
  deleteMemberPermanently,
  listMembers,
  restoreMember,
  updateMember,
} from '../members';
import { purgeExpiredRecords } from '../retention';

const PROPERTY_OPTIONS = { seed: 1, numRuns: 100 };

/** Each query returns the rows that violate one invariant. */
const VIOLATION_QUERIES = {
  'overlapping sessions': OVERLAPPING_SESSIONS_QUERY,
  'endAt not after startAt': `SELECT id FROM sessions WHERE endAt <= startAt`,
  'open session of an archived or dormant member': `
    SELECT sessions.id FROM sessions JOIN members ON members.id = memberId
    WHERE endAt IS NULL AND (archivedAt IS NOT NULL OR isDormant)`,
  'isDemo differs from the member': `
    SELECT sessions.id FROM sessions JOIN members ON members.id = memberId
    WHERE sessions.isDemo <> members.isDemo`,
  'dangling reference': 'PRAGMA foreign_key_check',
};

const listAllMembers = ({ context }) => listMembers(context.database);

const listUnarchivedMembers = async (state) =>
  (await listAllMembers(state)).filter(({ archivedAt }) => archivedAt === null);

// Ids are random, so rowid order keeps a seed reproducible.
const listUndeletedSessions = ({ context }) =>
  context.database
    .selectFrom('sessions')
    .selectAll()
    .where('deletedAt', 'is', null)
    .orderBy(sql`rowid`)
    .execute();

const pickItem = (items, index) => items[index % items.length];

const getStepInterval = ({ clock }, { startOffsetHours, durationHours }) => {
  const startAt = clock.getTime() + startOffsetHours * HOUR_MS;
  const endAt =
    durationHours === null ? null : startAt + durationHours * HOUR_MS;
  return { startAt, endAt };
};

const switchToStepMembers = async (state, { memberSelection }) => {
  const members = await listUnarchivedMembers(state);
  const memberIds = members
    .filter((_, index) => memberSelection[index])
    .map(({ id }) => id);
  return switchFronters(state.context, memberIds);
};

const createMemberAction = (mutateMember) => ({
  weight: 1,
  listTargets: listAllMembers,
  run: ({ context }, _step, member) => mutateMember(context, member.id),
});

/** An action with listTargets runs on one of them, or not at all without any. */
const ACTIONS = {
  toggle: {
    weight: 4,
    listTargets: listUnarchivedMembers,
    run: async ({ context, changes }, _step, member) =>
      changes.push(await toggleFronting(context, member.id)),
  },
  switch: {
    weight: 2,
    run: async (state, step) =>
      state.changes.push(await switchToStepMembers(state, step)),
  },
  undoChange: {
    weight: 3,
    listTargets: ({ changes }) => changes.slice(-3),
    run: ({ context }, _step, change) => undoFrontingChange(context, change),
  },
  createSession: {
    weight: 4,
    listTargets: listAllMembers,
    run: ({ context }, step, member) =>
      createSession(context, {
        memberId: member.id,
        ...getStepInterval(context, step),
      }),
  },
  editTimes: {
    weight: 3,
    listTargets: listUndeletedSessions,
    run: ({ context }, step, session) =>
      updateSession(context, session.id, {
        ...session,
        ...getStepInterval(context, step),
      }),
  },
  editMember: {
    weight: 2,
    listTargets: listUndeletedSessions,
    run: async (state, { memberIndex }, session) => {
      const member = pickItem(await listAllMembers(state), memberIndex);
      await updateSession(state.context, session.id, {
        ...session,
        memberId: member.id,
      });
    },
  },
  deleteSession: {
    weight: 3,
    listTargets: listUndeletedSessions,
    run: async ({ context, deletions }, _step, session) =>
      deletions.push(await deleteSession(context, session.id)),
  },
  undoDeletion: {
    weight: 2,
    listTargets: ({ deletions }) => deletions.slice(-3),
    run: ({ context }, _step, deletion) =>
      undoSessionDeletion(context, deletion),
  },
  restoreSession: {
    weight: 1,
    listTargets: ({ context }) => listDeletedSessions(context.database),
    run: ({ context }, _step, session) => restoreSession(context, session.id),
  },
  markMemberDormant: {
    weight: 1,
    listTargets: listAllMembers,
    run: ({ context }, _step, member) =>
      updateMember(context, member.id, { ...member, isDormant: true }),
  },
  archiveMember: createMemberAction(archiveMember),
  restoreMember: createMemberAction(restoreMember),
  deleteMemberPermanently: createMemberAction(deleteMemberPermanently),
  purge: { weight: 1, run: ({ context }) => purgeExpiredRecords(context) },
  moveClock: {
    weight: 4,
    run: ({ context }, step) => context.clock.advanceTime(step.clockOffsetMs),
  },
};

const stepArbitrary = fc.record({
  actionName: fc.oneof(
    ...Object.entries(ACTIONS).map(([name, { weight }]) => ({
      arbitrary: fc.constant(name),
      weight,
    })),
  ),
  targetIndex: fc.nat(59),
  memberIndex: fc.nat(2),
  memberSelection: fc.tuple(fc.boolean(), fc.boolean(), fc.boolean()),
  startOffsetHours: fc.integer({ min: -12, max: 1 }),
  durationHours: fc.option(fc.integer({ min: -1, max: 6 })),
  clockOffsetMs: fc.constantFrom(
    -3 * HOUR_MS,
    -HOUR_MS,
    -1,
    1,
    HOUR_MS,
    2 * HOUR_MS,
    16 * DAY_MS,
  ),
});
const stepsArbitrary = fc.array(stepArbitrary, { maxLength: 100, size: 'max' });

const createInitialState = async () => {
  const context = await createTestContext();
  const memberIds = [
    await createMemberFixture(context),
    await createMemberFixture(context),
    await createDemoMemberFixture(context),
  ].map(({ id }) => id);
  const [sourceMemberId, targetMemberId] = memberIds;
  await createRelationshipFixture(context, { sourceMemberId, targetMemberId });
  await createGroupFixture(context, { memberIds });
  await createNoteFixture(context, { memberIds });
  return { context, changes: [], deletions: [] };
};

const runStep = async (state, step) => {
  const { listTargets, run } = ACTIONS[step.actionName];
  const targets = listTargets ? await listTargets(state) : [null];
  if (targets.length === 0) return;
  try {
    await run(state, step, pickItem(targets, step.targetIndex));
  } catch (error) {
    if (!(error instanceof SessionValidationError)) throw error;
  }
};

const readRows = async ({ database }) => ({
  members: await database.selectFrom('members').selectAll().execute(),
  sessions: await database.selectFrom('sessions').selectAll().execute(),
});

it('holds every invariant after each step of a random history', () =>
  fc.assert(
    fc.asyncProperty(stepsArbitrary, async (steps) => {
      const state = await createInitialState();
      for (const step of steps) {
        await runStep(state, step);

        for (const [violation, query] of Object.entries(VIOLATION_QUERIES)) {
          const { rows } = await sql.raw(query).execute(state.context.database);
          expect(rows, violation).toEqual([]);
        }
      }
    }),
    PROPERTY_OPTIONS,
  ));

it('undoes a switch exactly after a random history', () =>
  fc.assert(
    fc.asyncProperty(stepsArbitrary, stepArbitrary, async (steps, lastStep) => {
      const state = await createInitialState();
      for (const step of steps) await runStep(state, step);
      const expectedRows = await readRows(state.context);

      const change = await switchToStepMembers(state, lastStep);
      await undoFrontingChange(state.context, change);

      expect(await readRows(state.context)).toEqual(expectedRows);
    }),
    PROPERTY_OPTIONS,
  ));
