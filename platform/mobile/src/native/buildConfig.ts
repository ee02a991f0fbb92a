import Config from 'react-native-config';
import { version } from '../../package.json';
import type { BuildConfig } from '../services';

export const createBuildConfig = (): BuildConfig => ({
  appVersion: version,
  // Undefined without a .env file, and empty in a copy of .env.example.
  cloudSaveUrl: Config.CLOUD_SAVE_URL || null,
  allowsHttp: __DEV__,
});
