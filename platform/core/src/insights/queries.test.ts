import { HOUR_MS, MINUTE_MS } from '@withal/common';
import { createMemberFixture } from '@withal/test/factories/members';
import { createNoteFixture } from '@withal/test/factories/notes';
import {
  createSessionFixture,
  parseInterval,
} from '@withal/test/factories/sessions';
import { createTestContext } from '@withal/test/support/context';
import { setTimeZone } from '@withal/test/support/timeZone';
import { beforeEach, describe, expect, it } from 'vitest';
import { getInsights } from '.';
import { archiveMember } from '../members';
import { deleteNote } from '../notes';
import { deleteSession, toggleFronting } from '../sessions';

let context;
let wren;
let juno;

beforeEach(async () => {
  context = await createTestContext();
  context.clock.setTime('2027-01-08T15:00Z');
  wren = await createMemberFixture(context);
  juno = await createMemberFixture(context, { name: 'Juno' });
});

const loadInsights = (dayCount = 7) =>
  getInsights(context.database, dayCount, context.clock.getTime());

const createSessionToday = (member, start: string, end: string) =>
  createSessionFixture(context, {
    memberId: member.id,
    ...parseInterval(`2027-01-08T${start}Z`, `2027-01-08T${end}Z`),
  });

describe('range', () => {
  it.each([
    [7, '2027-01-02T00:00+01:00'],
    [30, '2026-12-10T00:00+01:00'],
    [90, '2026-10-11T00:00+02:00'],
  ])('of %i days runs from %s until now', async (dayCount, start) => {
    setTimeZone('Europe/Berlin');

    expect((await loadInsights(dayCount)).range).toEqual({
      startAt: Date.parse(start),
      endAt: context.clock.getTime(),
    });
  });

  it('has zeros and empty rankings without history', async () => {
    expect(await loadInsights()).toMatchObject({
      switchCount: 0,
      averageSwitchesPerDay: 0,
      switchesByDay: Array(7).fill({ switchCount: 0 }),
      switchCountsByHour: Array(24).fill(0),
      frontTimes: [],
      coFrontPairs: [],
      noteCount: 0,
      memberNoteCounts: [],
      moodByDay: Array(7).fill({ averageMood: null }),
    });
  });
});

describe('hasCompletedSession', () => {
  it('is false with only an open session', async () => {
    await toggleFronting(context, wren.id);

    expect((await loadInsights()).hasCompletedSession).toBe(false);
  });

  it('is false with only a deleted session', async () => {
    const session = await createSessionToday(wren, '10:00', '11:00');

    await deleteSession(context, session.id);

    expect((await loadInsights()).hasCompletedSession).toBe(false);
  });

  it('is true with a session that ended before the range', async () => {
    await createSessionFixture(context, {
      memberId: wren.id,
      ...parseInterval('2026-01-01T10:00Z', '2026-01-01T11:00Z'),
    });

    expect((await loadInsights()).hasCompletedSession).toBe(true);
  });
});

describe('front time', () => {
  it('ranks members by the sum of their sessions', async () => {
    await createSessionToday(wren, '08:00', '09:30');
    await createSessionToday(juno, '10:00', '11:00');
    await createSessionToday(juno, '12:00', '13:00');

    expect((await loadInsights()).frontTimes).toEqual([
      { memberId: juno.id, durationMs: 120 * MINUTE_MS },
      { memberId: wren.id, durationMs: 90 * MINUTE_MS },
    ]);
  });

  it('fills the range for a session open for 100 days', async () => {
    await createSessionFixture(context, {
      memberId: wren.id,
      ...parseInterval('2026-09-30T15:00Z'),
    });

    expect((await loadInsights()).frontTimes).toEqual([
      { memberId: wren.id, durationMs: (6 * 24 + 15) * HOUR_MS },
    ]);
  });

  it('omits a session that ended 20 days ago', async () => {
    await createSessionFixture(context, {
      memberId: juno.id,
      ...parseInterval('2026-12-19T10:00Z', '2026-12-19T15:00Z'),
    });

    expect((await loadInsights()).frontTimes).toEqual([]);
  });

  it('stops at now after the clock moved backwards', async () => {
    await createSessionToday(wren, '10:00', '14:00');
    await toggleFronting(context, juno.id);

    context.clock.setTime('2027-01-08T11:00Z');

    expect((await loadInsights()).frontTimes).toEqual([
      { memberId: wren.id, durationMs: HOUR_MS },
    ]);
  });

  it('includes an archived member', async () => {
    await createSessionToday(wren, '10:00', '11:00');

    await archiveMember(context, wren.id);

    expect((await loadInsights()).frontTimes).toEqual([
      { memberId: wren.id, durationMs: HOUR_MS },
    ]);
  });

  it('omits a deleted session', async () => {
    const session = await createSessionToday(wren, '10:00', '11:00');

    await deleteSession(context, session.id);

    expect((await loadInsights()).frontTimes).toEqual([]);
  });
});

describe('switches', () => {
  it('counts a session that starts at exactly now', async () => {
    await toggleFronting(context, wren.id);

    expect((await loadInsights()).switchCount).toBe(1);
  });

  it.each([
    ['2027-01-01T23:59:59.999Z', 0],
    ['2027-01-02T00:00:00.000Z', 1],
  ])('counts a start at %s as %i', async (start, expectedCount) => {
    await createSessionFixture(context, {
      memberId: wren.id,
      ...parseInterval(start),
    });

    expect((await loadInsights()).switchCount).toBe(expectedCount);
  });

  it('averages over every day of the range', async () => {
    await createSessionToday(wren, '09:00', '10:00');
    await createSessionToday(juno, '10:00', '11:00');
    await createSessionToday(wren, '11:00', '12:00');

    expect((await loadInsights(30)).averageSwitchesPerDay).toBe(0.1);
  });

  it('groups starts by local hour', async () => {
    setTimeZone('Asia/Kolkata');
    await createSessionToday(wren, '03:45', '05:00');

    expect((await loadInsights()).switchCountsByHour).toEqual(
      Array(24).fill(0).with(9, 1),
    );
  });
});

describe('brief sessions', () => {
  it.each([
    ['10:00:29.999', 1],
    ['10:00:30.000', 0],
  ])('counts a session from 10:00 to %s as %i', async (end, expectedCount) => {
    await createSessionToday(wren, '10:00', end);

    expect((await loadInsights()).briefSessionCount).toBe(expectedCount);
  });

  it('does not flag an open session', async () => {
    await createSessionFixture(context, {
      memberId: wren.id,
      ...parseInterval('2027-01-08T14:59:50Z'),
    });

    expect((await loadInsights()).briefSessionCount).toBe(0);
  });

  it('flags the day of a brief session', async () => {
    await createSessionToday(wren, '10:00:00', '10:00:10');

    const { switchesByDay } = await loadInsights();

    expect(switchesByDay.map((day) => day.briefSessionCount)).toEqual([
      0, 0, 0, 0, 0, 0, 1,
    ]);
  });

  it('includes them in the other figures', async () => {
    await createSessionToday(wren, '10:00:00', '10:00:10');

    expect(await loadInsights()).toMatchObject({
      switchCount: 1,
      frontTimes: [{ durationMs: 10_000 }],
    });
  });
});

describe('one member followed by two others', () => {
  let pip;

  beforeEach(async () => {
    pip = await createMemberFixture(context, { name: 'Pip' });
    await createSessionToday(wren, '10:00', '11:00');
    await createSessionToday(juno, '11:00', '12:00');
    await createSessionToday(pip, '11:00', '12:00');
  });

  it('pairs only the members who overlap', async () => {
    expect((await loadInsights()).coFrontPairs).toEqual([
      { memberIds: [juno.id, pip.id].sort(), durationMs: HOUR_MS },
    ]);
  });

  it('counts three switches', async () => {
    expect((await loadInsights()).switchCount).toBe(3);
  });
});

describe('a session open since 23:00, at 01:30', () => {
  beforeEach(async () => {
    context.clock.setTime('2027-01-08T01:30Z');
    await createSessionFixture(context, {
      memberId: wren.id,
      ...parseInterval('2027-01-07T23:00Z'),
    });
  });

  it('has lasted 150 minutes', async () => {
    expect((await loadInsights()).frontTimes).toMatchObject([
      { durationMs: 150 * MINUTE_MS },
    ]);
  });

  it('is one switch, on the day of its start', async () => {
    const { switchesByDay } = await loadInsights();

    expect(switchesByDay.map((day) => day.switchCount)).toEqual([
      0, 0, 0, 0, 0, 1, 0,
    ]);
  });
});

describe('a daylight-saving change', () => {
  beforeEach(() => setTimeZone('America/New_York'));

  it.each([
    ['2027-03-14T01:30-05:00', '2027-03-14T03:30-04:00', 60],
    ['2026-11-01T01:50-04:00', '2026-11-01T01:10-05:00', 20],
  ])('makes %s to %s last %i minutes', async (start, end, expectedMinutes) => {
    context.clock.setTime(end);
    await createSessionFixture(context, {
      memberId: wren.id,
      ...parseInterval(start, end),
    });

    expect((await loadInsights()).frontTimes).toMatchObject([
      { durationMs: expectedMinutes * MINUTE_MS },
    ]);
  });

  it.each([
    ['2027-03-16T00:30-04:00', [10, 11, 12, 13, 14, 15, 16]],
    ['2026-11-03T23:30-05:00', [28, 29, 30, 31, 1, 2, 3]],
  ])(
    'leaves each day once in the week up to %s',
    async (now, expectedDates) => {
      context.clock.setTime(now);

      const { switchesByDay } = await loadInsights();

      expect(
        switchesByDay.map((day) => new Date(day.dayStartAt).getDate()),
      ).toEqual(expectedDates);
    },
  );
});

describe('notes', () => {
  it('counts a note with two tags once in noteCount', async () => {
    await createNoteFixture(context, { memberIds: [wren.id, juno.id] });

    expect((await loadInsights()).noteCount).toBe(1);
  });

  it('counts a note for each tagged member', async () => {
    await createNoteFixture(context, { memberIds: [wren.id, juno.id] });
    await createNoteFixture(context, { memberIds: [juno.id] });

    expect((await loadInsights()).memberNoteCounts).toEqual([
      { memberId: juno.id, noteCount: 2 },
      { memberId: wren.id, noteCount: 1 },
    ]);
  });

  it('omits a deleted note', async () => {
    const note = await createNoteFixture(context, { memberIds: [wren.id] });

    await deleteNote(context, note.id);

    expect(await loadInsights()).toMatchObject({
      noteCount: 0,
      memberNoteCounts: [],
    });
  });

  it('omits a note dated in the future', async () => {
    await createNoteFixture(context, { at: context.clock.getTime() + 1 });

    expect((await loadInsights()).noteCount).toBe(0);
  });

  it("averages a day's mood over the notes that have one", async () => {
    for (const mood of [2, 5, null]) await createNoteFixture(context, { mood });

    expect((await loadInsights()).moodByDay.at(-1)).toEqual({
      dayStartAt: Date.parse('2027-01-08T00:00Z'),
      averageMood: 3.5,
    });
  });
});
