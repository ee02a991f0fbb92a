import { isContentHidden } from '@withal/core/lock';
import {
  useEffect,
  useState,
  type PropsWithChildren,
  type ReactElement,
} from 'react';
import { AppState, Platform, View, type ViewStyle } from 'react-native';
import { useCoreContext } from '../../hooks';
import { showDeferredToast } from '../../lib/toasts';
import { LockScreen } from '../../screens/lock/LockScreen';
import {
  dispatchLockEvent,
  loadLockSettings,
  useLockStore,
} from '../../stores/lockStore';

// A hardware keyboard must not reach the content. UIKit skips transparent
// views, and there `display: none` would destroy the native views. Android
// focuses transparent views, and keeps those with `display: none` mounted.
const HIDDEN_STYLE: ViewStyle =
  Platform.OS === 'ios'
    ? { opacity: 0, pointerEvents: 'none' }
    : { display: 'none' };

/**
 * Mounts its children at the first unlock. From then on they stay mounted
 * beneath the lock screen, so that forms and picker results survive a lock.
 */
export const LockGate = ({ children }: PropsWithChildren): ReactElement => {
  const { clock, database } = useCoreContext();
  const isHidden = useLockStore(isContentHidden);
  const [hasUnlocked, setHasUnlocked] = useState(false);
  if (!isHidden && !hasUnlocked) setHasUnlocked(true);

  useEffect(() => {
    void loadLockSettings(database);
  }, [database]);

  useEffect(() => {
    const subscription = AppState.addEventListener('change', (appState) =>
      dispatchLockEvent({
        type: 'appStateChanged',
        appState,
        now: clock.getTime(),
      }),
    );
    return () => subscription.remove();
  }, [clock]);

  useEffect(() => {
    if (!isHidden) showDeferredToast();
  }, [isHidden]);

  return (
    <View className="flex-1">
      <View
        aria-hidden={isHidden}
        collapsable={false}
        className="flex-1"
        style={isHidden ? HIDDEN_STYLE : undefined}
      >
        {hasUnlocked && children}
      </View>
      {isHidden && (
        <View className="absolute inset-0 bg-background">
          <LockScreen />
        </View>
      )}
    </View>
  );
};
