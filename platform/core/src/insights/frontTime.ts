import type { SessionSegment } from '../sessions';
import type { CoFrontPair, MemberFrontTime } from './types';

const rankByDuration = <Item extends { durationMs: number }>(
  items: Item[],
): Item[] =>
  items
    .filter(({ durationMs }) => durationMs > 0)
    .sort((left, right) => right.durationMs - left.durationMs);

export const calculateFrontTimes = (
  segments: SessionSegment[],
): MemberFrontTime[] => {
  const durations = new Map<string, number>();
  for (const { memberId, startAt, endAt } of segments) {
    durations.set(memberId, (durations.get(memberId) ?? 0) + endAt - startAt);
  }
  return rankByDuration(
    [...durations].map(([memberId, durationMs]) => ({ memberId, durationMs })),
  );
};

/** segments must be sorted by startAt. Each overlap is added once, at the later start. */
export const calculateCoFrontPairs = (
  segments: SessionSegment[],
): CoFrontPair[] => {
  const pairs = new Map<string, CoFrontPair>();
  let activeSegments: SessionSegment[] = [];

  for (const segment of segments) {
    activeSegments = activeSegments.filter(
      ({ endAt }) => endAt > segment.startAt,
    );
    for (const other of activeSegments) {
      const memberIds: [string, string] = [other.memberId, segment.memberId];
      memberIds.sort();
      const pairKey = memberIds.join();
      const pair = pairs.get(pairKey) ?? { memberIds, durationMs: 0 };
      pair.durationMs += Math.min(other.endAt, segment.endAt) - segment.startAt;
      pairs.set(pairKey, pair);
    }
    activeSegments.push(segment);
  }
  return rankByDuration([...pairs.values()]);
};
