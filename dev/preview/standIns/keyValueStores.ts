import type { FlagStore, SecureStore } from '@withal/core/services';

const FLAG_PREFIX = 'flag.';
const CLOUD_KEY_ITEM = 'keychain.cloudKey';

export const flagStore: FlagStore = {
  getFlag: async (name) => localStorage.getItem(FLAG_PREFIX + name),
  setFlag: async (name, value) =>
    localStorage.setItem(FLAG_PREFIX + name, value),
  clearFlags: async () => {
    for (const key of Object.keys(localStorage)) {
      if (key.startsWith(FLAG_PREFIX)) localStorage.removeItem(key);
    }
  },
};

export const secureStore: SecureStore = {
  getCloudKey: async () => localStorage.getItem(CLOUD_KEY_ITEM),
  setCloudKey: async (keyHex) => localStorage.setItem(CLOUD_KEY_ITEM, keyHex),
  deleteCloudKey: async () => localStorage.removeItem(CLOUD_KEY_ITEM),
};
