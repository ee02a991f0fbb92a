// Registers the native module of react-native-share. Import it before the library.
import { NativeModules } from 'react-native';

export const nativeShare = {
  getConstants: () => ({}),
  isBase64File: async (url: string) => url.startsWith('data:'),
  open: jest.fn(),
};

NativeModules.RNShare = nativeShare;
