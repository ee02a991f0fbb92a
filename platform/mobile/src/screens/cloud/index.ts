import { CloudRestoreScreen } from './CloudRestoreScreen';
import { CloudSaveScreen } from './CloudSaveScreen';
import { CloudSetupScreen } from './CloudSetupScreen';

export type CloudRoutes = {
  CloudSave: undefined;
  CloudSetup: undefined;
  CloudRestore: undefined;
};

export const CLOUD_SCREENS = {
  CloudSave: CloudSaveScreen,
  CloudSetup: CloudSetupScreen,
  CloudRestore: CloudRestoreScreen,
};
