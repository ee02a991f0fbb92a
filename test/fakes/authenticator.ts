import type { DeviceAuthenticator } from '@withal/core/services';

export const createFakeAuthenticator = (): DeviceAuthenticator => ({
  hasPasscode: async () => true,
  authenticate: async () => 'success',
  deleteCredential: async () => undefined,
});
