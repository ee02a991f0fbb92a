import { ProfileSetupScreen } from '../onboarding/ProfileSetupScreen';
import { ClearAllScreen } from './ClearAllScreen';
import { ProfileEditorScreen } from './ProfileEditorScreen';
import { SettingsScreen } from './SettingsScreen';
import { SupportScreen } from './SupportScreen';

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
  Support: SupportScreen,
  ClearAll: ClearAllScreen,
};
