import type { TimeRange } from '@withal/common';
import type { SessionInterval } from './queries';

export type SessionSegment = TimeRange & { memberId: string };

/** Clips sessions to the range and drops those outside it. Open ones end at `now`. */
export const clipSessions = (
  sessions: SessionInterval[],
  range: TimeRange,
  now: number,
): SessionSegment[] =>
  sessions
    .map(({ memberId, startAt, endAt }) => ({
      memberId,
      startAt: Math.max(startAt, range.startAt),
      endAt: Math.min(endAt ?? now, range.endAt),
    }))
    .filter(({ startAt, endAt }) => endAt >= startAt);
