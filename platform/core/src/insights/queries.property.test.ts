import { DAY_MS, MINUTE_MS } from '@withal/common';
import {
  createHistoryArbitrary,
  insertHistory,
} from '@withal/test/factories/history';
import { createTestContext } from '@withal/test/support/context';
import { setTimeZone } from '@withal/test/support/timeZone';
import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { getInsights, INSIGHTS_DAY_COUNTS } from '.';

// Every generated time and every local midnight is a multiple of TICK_MS, so
// visiting each tick gives exact results without interval arithmetic.
const TICK_MS = 15 * MINUTE_MS;
const TICKS_PER_DAY = DAY_MS / TICK_MS;

const TIME_ZONE_CASES = [
  ['America/New_York', '2026-11-01', 'repeats 01:00'],
  ['Pacific/Auckland', '2026-09-27', 'skips 02:00'],
  ['America/Santiago', '2026-09-06', 'skips midnight'],
  ['America/Santiago', '2026-04-05', 'repeats 23:00'],
  ['America/Havana', '2026-11-01', 'repeats midnight'],
  ['America/Nuuk', '2026-03-29', 'skips 23:00'],
  ['Australia/Lord_Howe', '2026-10-04', 'skips 30 minutes'],
  ['Asia/Kathmandu', '2026-12-31', 'has a 45-minute offset'],
];

const addAmount = (totals, key, amount) => {
  totals[key] = (totals[key] ?? 0) + amount;
};

/** Lists the tick times of each local day, oldest day first. */
const listTicksByDay = (timeZone, dayCount, now) => {
  const dateFormat = new Intl.DateTimeFormat('en', { timeZone });
  const times = Array.from(
    { length: (dayCount + 1) * TICKS_PER_DAY },
    (_, index) => now - index * TICK_MS,
  ).reverse();
  const timesByDate = {};
  for (const time of times)
    (timesByDate[dateFormat.format(time)] ??= []).push(time);
  return Object.values(timesByDate).slice(-dayCount);
};

const calculateByBruteForce = (
  { sessions, notes },
  ticksByDay,
  now,
  timeZone,
) => {
  const hourFormat = new Intl.DateTimeFormat('en', {
    timeZone,
    hour: 'numeric',
    hourCycle: 'h23',
  });
  const frontMs = {};
  const coFrontMs = {};
  const noteCounts = {};
  const switchCountsByHour = Array(24).fill(0);

  for (const time of ticksByDay.flat()) {
    const fronterIds = sessions
      .filter(
        ({ startAt, endAt }) =>
          startAt <= time && time < (endAt ?? now) && time < now,
      )
      .map(({ memberId }) => memberId);
    for (const id of fronterIds) {
      addAmount(frontMs, id, TICK_MS);
      for (const otherId of fronterIds) {
        if (id < otherId) addAmount(coFrontMs, `${id},${otherId}`, TICK_MS);
      }
    }
    for (const { startAt } of sessions) {
      if (startAt === time)
        switchCountsByHour[Number(hourFormat.format(time))] += 1;
    }
    for (const note of notes.filter(({ at }) => at === time)) {
      for (const id of note.memberIds) addAmount(noteCounts, id, 1);
    }
  }

  const days = ticksByDay.map((times) => {
    const ratedNotes = notes.filter(
      ({ at, mood }) => mood && times.includes(at),
    );
    const moodSum = ratedNotes.reduce((sum, { mood }) => sum + mood, 0);
    return {
      dayStartAt: times[0],
      switchCount: sessions.filter(({ startAt }) => times.includes(startAt))
        .length,
      averageMood: ratedNotes.length > 0 ? moodSum / ratedNotes.length : null,
    };
  });
  return { frontMs, coFrontMs, noteCounts, switchCountsByHour, days };
};

const toBruteForceFormat = (insights) => ({
  frontMs: Object.fromEntries(
    insights.frontTimes.map((item) => [item.memberId, item.durationMs]),
  ),
  coFrontMs: Object.fromEntries(
    insights.coFrontPairs.map((pair) => [
      pair.memberIds.join(),
      pair.durationMs,
    ]),
  ),
  noteCounts: Object.fromEntries(
    insights.memberNoteCounts.map((item) => [item.memberId, item.noteCount]),
  ),
  switchCountsByHour: insights.switchCountsByHour,
  days: insights.moodByDay.map((day, index) => ({
    ...day,
    switchCount: insights.switchesByDay[index].switchCount,
  })),
});

describe.each(TIME_ZONE_CASES)('%s around %s, which %s', (timeZone, date) => {
  it.each(INSIGHTS_DAY_COUNTS)(
    'equals brute force for %i days',
    async (dayCount) => {
      setTimeZone(timeZone);
      // The history extends beyond both ends of the range.
      const property = fc.asyncProperty(
        createHistoryArbitrary((dayCount + 2) * TICKS_PER_DAY),
        fc.integer({ min: -TICKS_PER_DAY, max: dayCount * TICKS_PER_DAY }),
        async (history, nowTick) => {
          const now = Date.parse(date) + nowTick * TICK_MS;
          const historyStartAt = now - (dayCount + 1) * DAY_MS;
          const context = await createTestContext();
          context.clock.setTime(now + DAY_MS);
          const records = await insertHistory(
            context,
            history,
            (tick) => historyStartAt + tick * TICK_MS,
          );

          const insights = await getInsights(context.database, dayCount, now);

          const ticksByDay = listTicksByDay(timeZone, dayCount, now);
          expect(toBruteForceFormat(insights)).toEqual(
            calculateByBruteForce(records, ticksByDay, now, timeZone),
          );
        },
      );

      await fc.assert(property, { seed: Date.parse(date), numRuns: 12 });
    },
  );
});
