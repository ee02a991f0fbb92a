/** Receives the completed fraction, from 0 to 1. */
export type ProgressListener = (fraction: number) => void;

export type ProgressOptions = { onProgress?: ProgressListener };

export type AdvanceProgress = (itemCount: number) => Promise<void>;

/** Maps the progress of one step onto its equal share of the whole. */
export const createStepListener =
  (
    onProgress: ProgressListener | undefined,
    stepIndex: number,
    stepCount: number,
  ): ProgressListener =>
  (fraction) =>
    onProgress?.((stepIndex + fraction) / stepCount);

// A timer can cost a whole frame on a phone, so not every call sets one.
const YIELD_INTERVAL_MS = 50;

/** The counter also yields to the event loop, so that the screen can render. */
export const createProgressCounter = (
  totalCount: number,
  onProgress: ProgressListener | undefined,
): AdvanceProgress => {
  let completedCount = 0;
  let lastYieldTime = -Infinity;
  return async (itemCount) => {
    completedCount += itemCount;
    onProgress?.(completedCount / totalCount);
    if (performance.now() - lastYieldTime < YIELD_INTERVAL_MS) return;
    await new Promise<void>((resolve) => setTimeout(resolve, 0));
    lastYieldTime = performance.now();
  };
};
