import { wrapLibsodium } from '@withal/test/fakes/wrapLibsodium';
import type Sodium from 'libsodium-wrappers';
import { version } from '../../platform/mobile/package.json';
import { createHttpCloudStore } from '../../platform/mobile/src/lib/httpCloudStore';
import type { AppServices } from '../../platform/mobile/src/services';
import { getPreviewSetting } from './previewSettings';
import { authenticator } from './standIns/authenticator';
import { DateTimeInput } from './standIns/DateTimeInput';
import { createDocumentPicker, createShareSheet } from './standIns/documents';
import { createFileStore } from './standIns/fileStore';
import { flagStore, secureStore } from './standIns/keyValueStores';
import { photoPicker } from './standIns/photoPicker';
import { createSqlExecutor } from './standIns/sqlExecutor';

declare const sodium: typeof Sodium;

export const createPreviewServices = async (): Promise<AppServices> => {
  const fileStore = await createFileStore();
  const { hour12 } = new Intl.DateTimeFormat(undefined, {
    hour: 'numeric',
  }).resolvedOptions();
  return {
    authenticator,
    buildConfig: {
      appVersion: version,
      cloudSaveUrl: location.origin,
      allowsHttp: true,
    },
    clipboard: { copyText: (text) => void navigator.clipboard.writeText(text) },
    clock: {
      getTime: () => Date.now() + Number(getPreviewSetting('clockOffsetMs')),
    },
    cloudStore: createHttpCloudStore(),
    cryptoProvider: await wrapLibsodium(sodium),
    dateTimePicker: { presentation: 'inline', Input: DateTimeInput },
    documentPicker: createDocumentPicker(fileStore),
    fileStore,
    flagStore,
    haptics: { playLightImpact: () => undefined },
    photoPicker,
    secureStore,
    shareSheet: createShareSheet(fileStore),
    sqlExecutor: await createSqlExecutor(fileStore),
    systemSettings: {
      uses24HourClock: () => !hour12,
      getFontScale: () =>
        Number(
          document.documentElement.style.getPropertyValue('--font-scale') || 1,
        ),
      openAppSettings: async () =>
        localStorage.removeItem('preview.isPhotoAccessDenied'),
    },
  };
};
