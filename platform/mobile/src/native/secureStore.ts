import type { SecureStore } from '@withal/core/services';
import * as Keychain from 'react-native-keychain';

const SERVICE = 'app.withal.mobile.cloudKey';
// Never read, but the library rejects an empty username.
const USERNAME = 'cloudKey';

export const createSecureStore = (): SecureStore => ({
  getCloudKey: async () => {
    const credentials = await Keychain.getGenericPassword({ service: SERVICE });
    return credentials ? credentials.password : null;
  },
  setCloudKey: async (keyHex) => {
    const result = await Keychain.setGenericPassword(USERNAME, keyHex, {
      service: SERVICE,
      // iOS: the default accessibility class migrates in encrypted backups.
      accessible: Keychain.ACCESSIBLE.WHEN_UNLOCKED_THIS_DEVICE_ONLY,
      // Android: a Keystore key that requires no authentication prompt.
      storage: Keychain.STORAGE_TYPE.AES_GCM_NO_AUTH,
    });
    if (!result) {
      throw new Error(`setGenericPassword returned false for ${SERVICE}`);
    }
  },
  deleteCloudKey: async () => {
    await Keychain.resetGenericPassword({ service: SERVICE });
  },
});
