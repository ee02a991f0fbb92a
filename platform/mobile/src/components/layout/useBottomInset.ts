import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { useContext } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

/** The height of the home indicator, or 0 where the tab bar covers it. */
export const useBottomInset = (): number => {
  const isAboveTabBar = useContext(BottomTabBarHeightContext) !== undefined;
  const { bottom } = useSafeAreaInsets();
  return isAboveTabBar ? 0 : bottom;
};
