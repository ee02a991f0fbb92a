import { Platform } from 'react-native';

/** jest.restoreAllMocks() restores the default. */
export const setPlatform = (platform: 'ios' | 'android') => {
  jest.replaceProperty(Platform, 'OS', platform);
};
