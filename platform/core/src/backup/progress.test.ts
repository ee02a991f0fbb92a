import { afterEach, expect, it, vi } from 'vitest';
import { createProgressCounter } from './progress';

afterEach(() => vi.useRealTimers());

it.each([
  [49, 0],
  [50, 1],
])(
  '%d ms after a yield, sets %d timers to yield again',
  async (elapsedMs, expectedTimerCount) => {
    vi.useFakeTimers();
    const advanceProgress = createProgressCounter(2, undefined);
    void advanceProgress(1);
    await vi.runAllTimersAsync();
    vi.advanceTimersByTime(elapsedMs);

    void advanceProgress(1);

    expect(vi.getTimerCount()).toBe(expectedTimerCount);
  },
);
