import { AppState } from 'react-native';

export type IdleTimer = {
  /** Starts the timeout from zero. */
  restart: () => void;
  dispose: () => void;
};

/**
 * Calls onTimeout once timeoutMs of foreground time pass without a restart.
 * The timer is suspended in the background, where it would otherwise become
 * overdue and fire before the pending progress events on return.
 */
export const createIdleTimer = (
  timeoutMs: number,
  onTimeout: () => void,
): IdleTimer => {
  let timeoutId: ReturnType<typeof setTimeout> | undefined;
  let isEnabled = true;

  const restart = () => {
    clearTimeout(timeoutId);
    if (isEnabled) {
      timeoutId = setTimeout(onTimeout, timeoutMs);
    }
  };

  const subscription = AppState.addEventListener('change', (appState) => {
    isEnabled = appState !== 'background';
    restart();
  });

  const dispose = () => {
    isEnabled = false;
    clearTimeout(timeoutId);
    subscription.remove();
  };

  return { restart, dispose };
};
