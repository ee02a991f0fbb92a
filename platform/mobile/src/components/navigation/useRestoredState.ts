import type { InitialState } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { useServices } from '../../hooks';
import { useLockStore } from '../../stores/lockStore';
import { consumeLastScreen } from './lastScreen';

/**
 * Returns the navigation state to show after the first unlock: undefined while
 * it loads, and null to start on Home, as every launch without the lock does.
 */
export const useRestoredState = (): InitialState | null | undefined => {
  const { flagStore } = useServices();
  const [restoredState, setRestoredState] = useState<
    InitialState | null | undefined
  >(() => (useLockStore.getState().settings?.appLock ? undefined : null));
  const isLoading = restoredState === undefined;

  useEffect(() => {
    if (isLoading) void consumeLastScreen(flagStore).then(setRestoredState);
  }, [flagStore, isLoading]);

  return restoredState;
};
