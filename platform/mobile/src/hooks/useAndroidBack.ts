import { useEffect, useEffectEvent } from 'react';
import { BackHandler, Platform } from 'react-native';
import { isLockCoverVisible } from '../stores/lockStore';

/** The newest listener runs first, and consumes the event by returning true. */
export const useBackListener = (listener: () => boolean): void => {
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
