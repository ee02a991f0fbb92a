import type { PropsWithChildren, ReactElement } from 'react';
import { StatusBar, useColorScheme, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import {
  initialWindowMetrics,
  SafeAreaProvider,
} from 'react-native-safe-area-context';
import { DARK_THEME, LIGHT_THEME, ThemeContext } from '../../theme';

/** Sets up gestures, safe areas, the keyboard and the theme. */
export const RootView = ({ children }: PropsWithChildren): ReactElement => {
  const isDark = useColorScheme() === 'dark';
  return (
    <GestureHandlerRootView>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <KeyboardProvider preload={false}>
          <ThemeContext value={isDark ? DARK_THEME : LIGHT_THEME}>
            <StatusBar barStyle={isDark ? 'light-content' : 'dark-content'} />
            <View className="flex-1 bg-background">{children}</View>
          </ThemeContext>
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
};
