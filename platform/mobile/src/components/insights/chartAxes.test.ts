import { getColumnIndex, getCountTicks } from './chartAxes';

it.each([
  [0, [0, 1, 2]],
  [1, [0, 1, 2]],
  [7, [0, 4, 8]],
  [20, [0, 10, 20]],
  [21, [0, 20, 40]],
  [501, [0, 300, 600]],
])('covers a maximum of %i with the ticks %j', (maxCount, expectedTicks) => {
  expect(getCountTicks(maxCount)).toEqual(expectedTicks);
});

it.each([
  [-20, 0],
  [9.9, 0],
  [10, 1],
  [70, 6],
  [500, 6],
])('maps x = %d of 70 to column %i of 7', (x, expectedIndex) => {
  expect(getColumnIndex(x, 70, 7)).toBe(expectedIndex);
});
