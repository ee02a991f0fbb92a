import { getDayRange } from '../timeline';

/** The start of each of the last dayCount local days, oldest first. */
export const listDayStarts = (now: number, dayCount: number): number[] =>
  Array.from(
    { length: dayCount },
    (_, index) => getDayRange(now, index + 1 - dayCount).startAt,
  );

/** Returns one bucket per element of dayStarts, empty days included. */
export const bucketByDay = <Item>(
  items: Item[],
  dayStarts: number[],
  getTime: (item: Item) => number,
): { dayStartAt: number; items: Item[] }[] => {
  const buckets = dayStarts.map((dayStartAt) => ({
    dayStartAt,
    items: new Array<Item>(),
  }));
  for (const item of items) {
    const time = getTime(item);
    buckets.findLast(({ dayStartAt }) => dayStartAt <= time)?.items.push(item);
  }
  return buckets;
};
