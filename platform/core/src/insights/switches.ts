import { BRIEF_SESSION_MS } from '@withal/common';
import type { SessionInterval } from '../sessions';
import { bucketByDay } from './days';
import type { DailySwitches, SwitchCounts } from './types';

// A switch is a session start, so these functions take unclipped sessions.

const HOURS_PER_DAY = 24;

const isBriefSession = ({ startAt, endAt }: SessionInterval): boolean =>
  endAt !== null && endAt - startAt < BRIEF_SESSION_MS;

export const countSwitches = (sessions: SessionInterval[]): SwitchCounts => ({
  switchCount: sessions.length,
  briefSessionCount: sessions.filter(isBriefSession).length,
});

export const countSwitchesByDay = (
  sessions: SessionInterval[],
  dayStarts: number[],
): DailySwitches[] =>
  bucketByDay(sessions, dayStarts, ({ startAt }) => startAt).map(
    ({ dayStartAt, items }) => ({ dayStartAt, ...countSwitches(items) }),
  );

export const countSwitchesByHour = (sessions: SessionInterval[]): number[] => {
  const switchCounts = new Array<number>(HOURS_PER_DAY).fill(0);
  for (const { startAt } of sessions) {
    const hour = new Date(startAt).getHours();
    switchCounts[hour] = (switchCounts[hour] ?? 0) + 1;
  }
  return switchCounts;
};
