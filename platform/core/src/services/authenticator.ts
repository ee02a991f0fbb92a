/**
 * Only 'success' identifies the user. 'noPasscode' means that the device is
 * confirmed to have no passcode, so it cannot identify anyone.
 */
export type AuthenticationResult =
  'success' | 'cancelled' | 'failed' | 'lockedOut' | 'noPasscode';

/** The device's biometric or passcode prompt. */
export type DeviceAuthenticator = {
  hasPasscode: () => Promise<boolean>;
  /**
   * Call it from a tap only. It never rejects, and resolves 'cancelled' when
   * the app is not in the foreground or another call is pending.
   */
  authenticate: (promptTitle: string) => Promise<AuthenticationResult>;
  /** Deletes the keychain item that the prompt gates. */
  deleteCredential: () => Promise<void>;
};
