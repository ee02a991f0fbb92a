import type { TimeRange } from '@withal/common';

/** The position of time within the range, from 0 to 1. */
export const getRangeFraction = (
  time: number,
  { startAt, endAt }: TimeRange,
): number => (time - startAt) / (endAt - startAt);
