import { expect, it } from 'vitest';
import { packIntoLanes } from '.';

const createSegment = (startAt, endAt) => ({ memberId: 'a', startAt, endAt });

it('puts adjacent segments into one lane', () => {
  const segments = [createSegment(0, 10), createSegment(10, 20)];

  expect(packIntoLanes(segments, 4).lanes).toEqual([segments]);
});

it('counts the segments that exceed maxLaneCount', () => {
  const segments = Array.from({ length: 6 }, () => createSegment(0, 10));

  expect(packIntoLanes(segments, 4).overflowCount).toBe(2);
});
