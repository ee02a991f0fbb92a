import { useEffect, useEffectEvent } from 'react';
import { BackHandler, Platform } from 'react-native';
import { isLockCoverVisible } from '../stores/lockStore';

/** The newest listener runs first, and consumes the event by returning true. */
const useBackListener = (listener: () => boolean): void => {
  const handleBack = useEffectEvent(listener);
  useEffect(() => {
    if (Platform.OS !== 'android') return;
    const subscription = BackHandler.addEventListener('hardwareBackPress', () =>
      handleBack(),
    );
    return () => subscription.remove();
  }, []);
};

/**
 * While mounted, Android Back does not navigate. It calls onBack, unless the
 * app is locked.
 */
export const useAndroidBack = (onBack: () => void): void =>
  useBackListener(() => {
    if (!isLockCoverVisible()) onBack();
    return true;
  });

/**
 * Consumes Android Back while the app is locked. Call it in the parent of
 * NavigationContainer, so that it subscribes after the container does.
 */
export const useLockedBackGuard = (): void =>
  useBackListener(isLockCoverVisible);
