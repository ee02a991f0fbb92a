import { createHttpCloudStore } from '../lib/httpCloudStore';
import type { AppServices } from '../services';
import { createAuthenticator } from './authenticator';
import { createBuildConfig } from './buildConfig';
import { createClipboard } from './clipboard';
import { createCryptoProvider } from './cryptoProvider';
import { createDateTimePicker } from './dateTimePicker';
import { createDocumentPicker } from './documentPicker';
import { createFileStore } from './fileStore';
import { createFlagStore } from './flagStore';
import { createHaptics } from './haptics';
import { createPhotoPicker } from './photoPicker';
import { createSecureStore } from './secureStore';
import { createShareSheet } from './shareSheet';
import { createSqlExecutor } from './sqlExecutor';
import { createSystemSettings } from './systemSettings';

export const createNativeServices = (): AppServices => {
  const fileStore = createFileStore();
  const systemSettings = createSystemSettings();
  return {
    authenticator: createAuthenticator(),
    buildConfig: createBuildConfig(),
    clipboard: createClipboard(),
    clock: { getTime: () => Date.now() },
    cloudStore: createHttpCloudStore(),
    cryptoProvider: createCryptoProvider(),
    dateTimePicker: createDateTimePicker(systemSettings),
    documentPicker: createDocumentPicker(fileStore),
    fileStore,
    flagStore: createFlagStore(),
    haptics: createHaptics(),
    photoPicker: createPhotoPicker(fileStore),
    secureStore: createSecureStore(),
    shareSheet: createShareSheet(),
    sqlExecutor: createSqlExecutor(),
    systemSettings,
  };
};
