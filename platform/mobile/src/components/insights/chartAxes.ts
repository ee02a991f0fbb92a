export type XAxisTick = {
  label: string;
  /** The position along the axis, from 0 to 1. */
  fraction: number;
};

/**
 * Returns three evenly spaced integers from 0 to at least maxCount. The step
 * has one significant digit, since victory-native extends any other domain.
 */
export const getCountTicks = (maxCount: number): number[] => {
  const minStep = Math.max(Math.ceil(maxCount / 2), 1);
  const magnitude = 10 ** Math.floor(Math.log10(minStep));
  const step = Math.ceil(minStep / magnitude) * magnitude;
  return [0, step, 2 * step];
};

/** Returns the index of the equal-width column at x, clamped to the plot. */
export const getColumnIndex = (
  x: number,
  plotWidth: number,
  columnCount: number,
): number =>
  Math.min(
    Math.max(Math.floor((x / plotWidth) * columnCount), 0),
    columnCount - 1,
  );
