// Registers the native module of react-native-keychain, for items that need no
// authentication. Import it before the library.
import { NativeModules } from 'react-native';
import type { SetOptions } from 'react-native-keychain';

type ServiceOptions = SetOptions & { service: string };

export const keychainItems = new Map<
  string,
  SetOptions & { password: string }
>();

export const nativeKeychain = {
  setGenericPasswordForOptions: jest.fn(
    async (
      options: ServiceOptions,
      username: string,
      password: string,
    ): Promise<ServiceOptions | false> => {
      if (!username || !password) throw new Error('E_INVALID_PARAMETERS');
      keychainItems.set(options.service, { ...options, password });
      return options;
    },
  ),
  getGenericPasswordForOptions: jest.fn(
    async ({ service }: ServiceOptions) => keychainItems.get(service) ?? false,
  ),
  resetGenericPasswordForOptions: async ({ service }: ServiceOptions) => {
    keychainItems.delete(service);
    return true;
  },
};

NativeModules.RNKeychainManager = nativeKeychain;
