import type { InitialState } from '@react-navigation/native';
import { SECOND_MS } from '@withal/common';
import { useEffect, useRef } from 'react';
import { AppState } from 'react-native';
import { useServices } from '../../hooks';
import { saveLastScreen, serializeLastScreen } from './lastScreen';

// A restored screen that runs for this long does not crash on mount.
const CRASH_WINDOW_MS = 5 * SECOND_MS;

/** Returns the onStateChange listener that keeps the lastScreen flag current. */
export const useLastScreenWriter = (
  restoredState: InitialState | null | undefined,
): ((state: InitialState | undefined) => void) => {
  const { flagStore } = useServices();
  const restoredJson = restoredState && serializeLastScreen(restoredState);
  const savedJsonRef = useRef<string | null>(null);

  // The restore cleared the flag. Write it back once the screen has run.
  useEffect(() => {
    if (!restoredJson) return;
    const saveCurrentScreen = (): void =>
      saveLastScreen(flagStore, savedJsonRef.current ?? restoredJson);
    const timeoutId = setTimeout(saveCurrentScreen, CRASH_WINDOW_MS);
    const subscription = AppState.addEventListener('change', saveCurrentScreen);
    return () => {
      clearTimeout(timeoutId);
      subscription.remove();
    };
  }, [flagStore, restoredJson]);

  return (state) => {
    if (!state) return;
    const json = serializeLastScreen(state);
    // Mounting the restored tab navigator also reports a state change.
    if (json === (savedJsonRef.current ?? restoredJson)) return;
    savedJsonRef.current = json;
    saveLastScreen(flagStore, json);
  };
};
