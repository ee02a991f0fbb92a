import { SECOND_MS } from '@withal/common';
import { startOfDay } from 'date-fns/startOfDay';
import { useSyncExternalStore } from 'react';
import { useServices } from '../contexts/appContexts';

const subscribeToSeconds = (onTick: () => void): (() => void) => {
  const intervalId = setInterval(onTick, SECOND_MS);
  return () => clearInterval(intervalId);
};

/**
 * Derives a value from the current time, and re-renders only when it changes.
 * selectValue must return the same value for at least a second.
 */
export const useClockValue = <Value extends string | number | boolean>(
  selectValue: (now: number) => Value,
): Value => {
  const { clock } = useServices();
  return useSyncExternalStore(subscribeToSeconds, () =>
    selectValue(clock.getTime()),
  );
};

/** The most recent local midnight, in epoch milliseconds. */
export const useTodayStart = (): number =>
  useClockValue((now) => startOfDay(now).getTime());
