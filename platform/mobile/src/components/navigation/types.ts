import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type { MemberPickerOptions } from '../../hooks';
import type { BackupRoutes } from '../../screens/backup';
import type { CloudRoutes } from '../../screens/cloud';
import type { GroupRoutes } from '../../screens/groups';
import type { MemberRoutes } from '../../screens/members';
import type { NoteRoutes } from '../../screens/notes';
import type { RetentionRoutes } from '../../screens/retention';
import type { SessionRoutes } from '../../screens/sessions';
import type { SettingsRoutes } from '../../screens/settings';

export type TabRoutes = {
  Home: undefined;
  Members: undefined;
  Timeline: undefined;
  Insights: undefined;
};

export type StackRoutes = {
  /** Welcome until setup is complete, then the tabs. */
  Main: NavigatorScreenParams<TabRoutes> | undefined;
  MemberPicker: MemberPickerOptions;
} & BackupRoutes &
  CloudRoutes &
  GroupRoutes &
  MemberRoutes &
  NoteRoutes &
  RetentionRoutes &
  SessionRoutes &
  SettingsRoutes;

export type ScreenProps<Name extends keyof StackRoutes> =
  NativeStackScreenProps<StackRoutes, Name>;
