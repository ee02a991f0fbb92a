import type { GetOptions, SetOptions } from 'react-native-keychain';

const GATED_STORAGE = 'KeystoreAESGCM';
const UNGATED_STORAGE = 'KeystoreAESGCM_NoAuth';
const KEY_VALIDITY_MS = 5_000;

export const createKeychainError = (code: string) =>
  Object.assign(new Error(`Keychain call rejected with code ${code}`), {
    code,
  });

const createDevice = () => {
  const device = {
    isPasscodeSet: true,
    promptTitles: [] as (string | undefined)[],
    /** Resolves when the user authenticates, and rejects otherwise. */
    answerPrompt: async (): Promise<void> => undefined,
    showPrompt: async (options: GetOptions) => {
      device.promptTitles.push(options.authenticationPrompt?.title);
      await device.answerPrompt();
    },
  };
  return device;
};

/** Models the native module of react-native-keychain 11 on iOS. */
export const createIosKeychain = () => {
  const device = createDevice();
  const items = new Map<string | undefined, SetOptions>();

  const nativeModule = {
    isPasscodeAuthAvailable: async () => device.isPasscodeSet,
    getAllGenericPasswordServices: async () => {
      await device.showPrompt({});
      return [...items.keys()];
    },
    setGenericPasswordForOptions: async (options: SetOptions) => {
      items.delete(options.service);
      if (options.accessControl && !device.isPasscodeSet) {
        throw createKeychainError('E_PASSCODE_NOT_SET');
      }
      items.set(options.service, options);
      return { service: options.service, storage: 'keychain' };
    },
    getGenericPasswordForOptions: async (options: GetOptions) => {
      const item = items.get(options.service);
      if (!item) return false;
      if (item.accessControl) await device.showPrompt(options);
      return { service: options.service, storage: 'keychain' };
    },
    resetGenericPasswordForOptions: async ({ service }: GetOptions) => {
      items.delete(service);
      return true;
    },
  };

  const removePasscode = () => {
    device.isPasscodeSet = false;
    items.clear();
  };

  return { device, items, nativeModule, removePasscode };
};

/**
 * Models the native module of react-native-keychain 11 on Android, where an
 * item and its Keystore key are stored, and can be lost, separately.
 */
export const createAndroidKeychain = () => {
  type Key = { isValid: boolean };
  const device = createDevice();
  const items = new Map<string | undefined, SetOptions & { key?: Key }>();
  const keys = new Map<string | undefined, Key>();
  let authenticatedAt = -Infinity;

  const unlockKey = async (options: GetOptions): Promise<Key> => {
    if (!keys.has(options.service) && !device.isPasscodeSet) {
      throw createKeychainError('E_INTERNAL_ERROR');
    }
    // Reads and writes both generate a missing key before they prompt.
    const key = keys.get(options.service) ?? { isValid: true };
    keys.set(options.service, key);
    if (!key.isValid) throw createKeychainError('E_AUTH_INVALIDATED');
    if (performance.now() - authenticatedAt > KEY_VALIDITY_MS) {
      await device.showPrompt(options);
      authenticatedAt = performance.now();
    }
    return key;
  };

  const nativeModule = {
    isPasscodeAuthAvailable: async () => device.isPasscodeSet,
    getAllGenericPasswordServices: async () => [...items.keys()],
    setGenericPasswordForOptions: async (
      options: SetOptions,
      username: string,
      password: string,
    ) => {
      if (!username || !password) {
        throw createKeychainError('E_INVALID_PARAMETERS');
      }
      const storage: string = options.storage ?? UNGATED_STORAGE;
      const key =
        storage === GATED_STORAGE ? await unlockKey(options) : undefined;
      items.set(options.service, { ...options, key });
      return { service: options.service, storage };
    },
    getGenericPasswordForOptions: async (options: GetOptions) => {
      const item = items.get(options.service);
      if (!item) return false;
      const storage: string = item.storage ?? UNGATED_STORAGE;
      if (
        storage === GATED_STORAGE &&
        (await unlockKey(options)) !== item.key
      ) {
        throw createKeychainError('E_INTERNAL_ERROR');
      }
      return { service: options.service, storage };
    },
    resetGenericPasswordForOptions: async ({ service }: GetOptions) => {
      // A key without an item survives a reset.
      if (items.delete(service)) keys.delete(service);
      return true;
    },
  };

  const removePasscode = () => {
    device.isPasscodeSet = false;
    for (const key of keys.values()) key.isValid = false;
  };

  return { device, items, keys, nativeModule, removePasscode };
};
