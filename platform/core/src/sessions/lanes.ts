import type { SessionSegment } from './segments';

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
