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

/**
 * Assigns segments, sorted by startAt, to the fewest lanes without overlap.
 * overflowCount is the number that did not fit into maxLaneCount lanes.
 */
export const packIntoLanes = (
  segments: SessionSegment[],
  maxLaneCount: number,
): { lanes: SessionSegment[][]; overflowCount: number } => {
  const lanes: SessionSegment[][] = [];
  let overflowCount = 0;
  for (const segment of segments) {
    const freeLane = lanes.find((lane) =>
      lane.every(({ endAt }) => endAt <= segment.startAt),
    );
    if (freeLane) freeLane.push(segment);
    else if (lanes.length < maxLaneCount) lanes.push([segment]);
    else overflowCount += 1;
  }
  return { lanes, overflowCount };
};
