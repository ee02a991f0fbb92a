import { deleteNote } from '@withal/core/notes';
import { createSession, deleteSession } from '@withal/core/sessions';
import fc from 'fast-check';
import { createMemberFixture } from './members';
import { createNoteFixture } from './notes';

export const HISTORY_MEMBER_INDEXES = [0, 1, 2, 3];
export const HISTORY_WORDS = ['tea', 'steam', 'walk', '50%', 'a_b', 'c\\d'];

/**
 * Random sessions and notes whose times are ticks from 0 to maxTick. Each
 * boundary starts an interval that lasts until the member's next boundary.
 */
export const createHistoryArbitrary = (maxTick: number) => {
  const tick = fc.nat(maxTick);
  const boundary = fc.record({
    tick,
    interval: fc.constantFrom('session', 'session', 'gap', 'deletedSession'),
  });
  const boundaries = fc
    .uniqueArray(boundary, { selector: (item) => item.tick })
    .map((items) => items.toSorted((left, right) => left.tick - right.tick));
  const note = fc.record({
    tick,
    memberIndexes: fc.subarray(HISTORY_MEMBER_INDEXES),
    words: fc.subarray(HISTORY_WORDS, { minLength: 1 }),
    mood: fc.constantFrom(null, 1, 2, 3, 4, 5),
    isDeleted: fc.constantFrom(false, false, false, true),
  });
  return fc.record({
    boundariesByMember: fc.tuple(
      ...HISTORY_MEMBER_INDEXES.map(() => boundaries),
    ),
    notes: fc.array(note, { maxLength: 30, size: 'max' }),
  });
};

const insertSessions = async (context, memberId, boundaries, getTickTime) => {
  const sessions = [];
  for (const [index, { tick, interval }] of boundaries.entries()) {
    if (interval === 'gap') continue;
    const nextBoundary = boundaries[index + 1];
    const session = {
      memberId,
      startAt: getTickTime(tick),
      endAt: nextBoundary ? getTickTime(nextBoundary.tick) : null,
    };
    const id = await createSession(context, session);
    if (interval === 'deletedSession') await deleteSession(context, id);
    else sessions.push({ ...session, id });
  }
  return sessions;
};

/** Inserts a generated history, and returns the records that are not deleted. */
export const insertHistory = async (
  context,
  history,
  getTickTime: (tick: number) => number,
) => {
  const memberIds = [];
  const sessions = [];
  const notes = [];
  for (const boundaries of history.boundariesByMember) {
    const { id } = await createMemberFixture(context);
    memberIds.push(id);
    sessions.push(
      ...(await insertSessions(context, id, boundaries, getTickTime)),
    );
  }
  for (const { tick, memberIndexes, words, mood, isDeleted } of history.notes) {
    const note = await createNoteFixture(context, {
      at: getTickTime(tick),
      body: words.join(' '),
      memberIds: memberIndexes.map((index) => memberIds[index]),
      mood,
    });
    if (isDeleted) await deleteNote(context, note.id);
    else notes.push(note);
  }
  return { memberIds, sessions, notes };
};
