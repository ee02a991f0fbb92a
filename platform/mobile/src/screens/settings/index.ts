import { ProfileSetupScreen } from '../onboarding/ProfileSetupScreen';
import { ProfileEditorScreen } from './ProfileEditorScreen';
import { SettingsScreen } from './SettingsScreen';

export type SettingsRoutes = {
  Settings: undefined;
  ProfileSetup: undefined;
  ProfileEditor: undefined;
  Support: undefined;
  ClearAll: undefined;
};

export const SETTINGS_SCREENS = {
  Settings: SettingsScreen,
  ProfileSetup: ProfileSetupScreen,
  ProfileEditor: ProfileEditorScreen,
};
