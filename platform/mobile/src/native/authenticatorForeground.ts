import { AppState } from 'react-native';

/** Resolves when AppState is 'active', or after timeoutMs if it is not. */
export const waitUntilActive = async (timeoutMs: number): Promise<void> => {
  if (AppState.currentState === 'active') return;
  await new Promise<void>((resolve) => {
    const stopWaiting = () => {
      clearTimeout(timer);
      subscription.remove();
      resolve();
    };
    const timer = setTimeout(stopWaiting, timeoutMs);
    const subscription = AppState.addEventListener('change', (appState) => {
      if (appState === 'active') stopWaiting();
    });
  });
};
