import type { FlagStore, SecureStore } from '@withal/core/services';

export const createFakeFlagStore = (): FlagStore => {
  const flags = new Map<string, string>();
  return {
    getFlag: async (name) => flags.get(name) ?? null,
    setFlag: async (name, value) => {
      flags.set(name, value);
    },
    clearFlags: async () => flags.clear(),
  };
};

export const createFakeSecureStore = (): SecureStore => {
  let cloudKey: string | null = null;
  return {
    getCloudKey: async () => cloudKey,
    setCloudKey: async (keyHex) => {
      cloudKey = keyHex;
    },
    deleteCloudKey: async () => {
      cloudKey = null;
    },
  };
};
