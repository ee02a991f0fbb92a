import { useEffect, useEffectEvent } from 'react';
import { BackHandler, Platform } from 'react-native';

/** While mounted, Android Back calls onBack and does not navigate. */
export const useAndroidBack = (onBack: () => void): void => {
  const handleBack = useEffectEvent(onBack);
  useEffect(() => {
    if (Platform.OS !== 'android') return;
    const subscription = BackHandler.addEventListener(
      'hardwareBackPress',
      () => {
        handleBack();
        return true;
      },
    );
    return () => subscription.remove();
  }, []);
};
