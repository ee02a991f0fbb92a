import { expect, it } from 'vitest';
import { coalesceSessions } from '.';

const buildSession = (id, startAt, endAt, memberId = 'wren') => ({
  id,
  memberId,
  startAt,
  endAt,
});

it('coalesces transitive overlaps into the earliest session', () => {
  const sessions = [
    buildSession('c', 18, 30),
    buildSession('a', 0, 10),
    buildSession('b', 5, 20),
  ];

  expect(coalesceSessions(sessions)).toEqual([buildSession('a', 0, 30)]);
});

it('returns one open session for two open sessions', () => {
  const sessions = [buildSession('a', 0, null), buildSession('b', 5, null)];

  expect(coalesceSessions(sessions)).toEqual([buildSession('a', 0, null)]);
});

it('keeps the lowest id when the starts are equal', () => {
  const sessions = [buildSession('b', 0, 20), buildSession('a', 0, 10)];

  expect(coalesceSessions(sessions)).toEqual([buildSession('a', 0, 20)]);
});

it('keeps overlapping sessions of different members', () => {
  const sessions = [buildSession('a', 0, 10), buildSession('b', 5, 20, 'juno')];

  expect(coalesceSessions(sessions)).toEqual(sessions);
});

it('returns an unchanged session as the same object', () => {
  const session = buildSession('a', 0, 10);

  const [coalesced] = coalesceSessions([session, buildSession('b', 2, 4)]);

  expect(coalesced).toBe(session);
});

it('does not mutate its input', () => {
  const sessions = [buildSession('b', 5, 20), buildSession('a', 0, 10)];

  coalesceSessions(sessions);

  expect(sessions).toEqual([
    buildSession('b', 5, 20),
    buildSession('a', 0, 10),
  ]);
});
