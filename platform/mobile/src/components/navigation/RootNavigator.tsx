import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useMemo, type ComponentType, type ReactNode } from 'react';
import { useServices } from '../../hooks';
import { BACKUP_SCREENS } from '../../screens/backup';
import { CLOUD_SCREENS } from '../../screens/cloud';
import { GROUP_SCREENS } from '../../screens/groups';
import { MemberPickerScreen } from '../../screens/memberPicker/MemberPickerScreen';
import { MEMBER_SCREENS } from '../../screens/members';
import { NOTE_SCREENS } from '../../screens/notes';
import { RETENTION_SCREENS } from '../../screens/retention';
import { SESSION_SCREENS } from '../../screens/sessions';
import { SETTINGS_SCREENS } from '../../screens/settings';
import { useTheme } from '../../theme';
import { LockedBackGuard } from '../lock/LockedBackGuard';
import { clearLastScreen } from './lastScreen';
import { MainScreen } from './MainScreen';
import { RenderErrorListener } from './RenderErrorListener';
import { useLastScreenWriter } from './useLastScreenWriter';
import { useRestoredState } from './useRestoredState';

const Stack = createNativeStackNavigator();

const SCREENS = {
  Main: MainScreen,
  MemberPicker: MemberPickerScreen,
  ...BACKUP_SCREENS,
  ...CLOUD_SCREENS,
  ...GROUP_SCREENS,
  ...MEMBER_SCREENS,
  ...NOTE_SCREENS,
  ...RETENTION_SCREENS,
  ...SESSION_SCREENS,
  ...SETTINGS_SCREENS,
};

export const RootNavigator = (): ReactNode => {
  const { flagStore } = useServices();
  const { scheme, colors } = useTheme();
  const navigationTheme = useMemo(
    () => ({
      ...DefaultTheme,
      dark: scheme === 'dark',
      colors: { ...DefaultTheme.colors, background: colors.background },
    }),
    [colors, scheme],
  );
  const restoredState = useRestoredState();
  const saveNavigationState = useLastScreenWriter(restoredState);

  if (restoredState === undefined) return null;
  return (
    <RenderErrorListener onError={() => clearLastScreen(flagStore)}>
      <NavigationContainer
        theme={navigationTheme}
        initialState={restoredState ?? undefined}
        onStateChange={saveNavigationState}
      >
        {/* A modal presentation would appear above the lock cover. */}
        <Stack.Navigator
          screenOptions={{ headerShown: false, presentation: 'card' }}
        >
          {Object.entries(SCREENS).map(([name, component]) => (
            <Stack.Screen
              key={name}
              name={name}
              component={component as ComponentType}
            />
          ))}
        </Stack.Navigator>
      </NavigationContainer>
      <LockedBackGuard />
    </RenderErrorListener>
  );
};
