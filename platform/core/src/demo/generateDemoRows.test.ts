import { BRIEF_SESSION_MS, DAY_MS, HOUR_MS, MINUTE_MS } from '@withal/common';
import { createCryptoProvider } from '@withal/test/fakes/cryptoProvider';
import { setTimeZone } from '@withal/test/support/timeZone';
import { beforeAll, beforeEach, describe, expect, it } from 'vitest';
import { generateDemoRows } from './generateDemoRows';

// Steps of 5 hours for 8 days reach every hour of the day and every weekday.
const SAMPLE_INTERVAL_MS = 5 * HOUR_MS;
const SAMPLE_COUNT = 39;

const cryptoProvider = await createCryptoProvider();

const getLastSessionEventAt = (sessions) =>
  Math.max(...sessions.map(({ startAt, endAt }) => endAt ?? startAt));

const findLatestNote = (notes) =>
  notes.toSorted((left, right) => right.at - left.at)[0];

describe.each([
  ['America/Los_Angeles', '2026-10-29T00:05Z'],
  ['America/Santiago', '2026-09-03T00:20Z'],
  ['Asia/Kathmandu', '2026-12-28T00:15Z'],
  ['Pacific/Auckland', '2026-09-24T00:55Z'],
])('in %s, at any hour of the week after %s', (timeZone, firstTime) => {
  let samples;

  beforeAll(() => {
    setTimeZone(timeZone);
    samples = Array.from({ length: SAMPLE_COUNT }, (_, index) => {
      const now = Date.parse(firstTime) + index * SAMPLE_INTERVAL_MS;
      return { now, ...generateDemoRows(cryptoProvider, now) };
    });
  });

  beforeEach(() => setTimeZone(timeZone));

  it('has two members fronting', () => {
    for (const { sessions } of samples) {
      expect(sessions.filter(({ endAt }) => endAt === null)).toHaveLength(2);
    }
  });

  it('has a latest note that is 12 minutes old', () => {
    for (const { now, notes } of samples) {
      expect(now - findLatestNote(notes).at).toBe(12 * MINUTE_MS);
    }
  });

  it('has no session start or end after the latest note', () => {
    for (const { sessions, notes } of samples) {
      expect(getLastSessionEventAt(sessions)).toBeLessThan(
        findLatestNote(notes).at,
      );
    }
  });

  it('has sessions on each of the 89 days before today', () => {
    for (const { now, sessions } of samples) {
      const dates = new Set(
        sessions.map(({ startAt }) => new Date(startAt).toDateString()),
      );
      dates.delete(new Date(now).toDateString());

      expect(dates.size).toBe(89);
    }
  });

  it('has notes that are over 80 days old', () => {
    for (const { now, notes } of samples) {
      expect(Math.min(...notes.map(({ at }) => at))).toBeLessThan(
        now - 80 * DAY_MS,
      );
    }
  });

  it("keeps each member's starts and ends strictly increasing", () => {
    for (const { members, sessions } of samples) {
      for (const member of members) {
        const times = sessions
          .filter(({ memberId }) => memberId === member.id)
          .flatMap(({ startAt, endAt }) => [startAt, endAt ?? Infinity]);

        expect(times).toEqual(
          [...new Set(times)].sort((left, right) => left - right),
        );
      }
    }
  });

  it('has a brief session in the last 6 days', () => {
    for (const { now, sessions } of samples) {
      const briefSession = sessions.findLast(
        ({ startAt, endAt }) =>
          (endAt ?? Infinity) - startAt < BRIEF_SESSION_MS,
      );

      expect(briefSession.startAt).toBeGreaterThan(now - 6 * DAY_MS);
    }
  });

  it('tags only members who were fronting', () => {
    for (const { sessions, noteMembers } of samples) {
      const isFronting = ({ memberId, noteAt }) =>
        sessions.some(
          (session) =>
            session.memberId === memberId &&
            session.startAt <= noteAt &&
            noteAt < (session.endAt ?? Infinity),
        );

      expect(noteMembers.filter((tag) => !isFronting(tag))).toEqual([]);
    }
  });

  it('repeats no note', () => {
    for (const { notes } of samples) {
      expect(new Set(notes.map(({ body }) => body)).size).toBe(notes.length);
    }
  });
});

it.each([
  ['00:05', 'Winding down'],
  ['03:00', 'Still awake'],
  ['10:00', 'A gentle morning'],
  ['19:00', 'Cooking together'],
])('at %s local time, ends with the note "%s"', (time, expectedTitle) => {
  setTimeZone('Asia/Tokyo');

  const { notes } = generateDemoRows(
    cryptoProvider,
    Date.parse(`2027-01-08T${time}+09:00`),
  );

  expect(findLatestNote(notes).title).toBe(expectedTitle);
});
