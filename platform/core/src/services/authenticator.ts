export type AuthenticationResult =
  'success' | 'cancelled' | 'failed' | 'lockedOut' | 'noPasscode';

/** The device's biometric or passcode prompt. */
export type DeviceAuthenticator = {
  hasPasscode: () => Promise<boolean>;
  authenticate: (promptTitle: string) => Promise<AuthenticationResult>;
  /** Deletes the keychain item that the prompt gates. */
  deleteCredential: () => Promise<void>;
};
