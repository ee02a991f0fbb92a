import type {
  AuthenticationResult,
  DeviceAuthenticator,
} from '@withal/core/services';
import { Platform } from 'react-native';
import { isPasscodeAuthAvailable } from 'react-native-keychain';
import { deleteItem } from './authenticatorItem';
import {
  readItemWithRecovery,
  type RecoveryOutcome,
} from './authenticatorRecovery';

// For 5 s after an authentication, Android reads the item without a prompt.
const KEY_VALIDITY_WINDOW_MS = 5_500;

const RESULT_BY_OUTCOME: Record<RecoveryOutcome, AuthenticationResult> = {
  success: 'success',
  cancelled: 'cancelled',
  notInForeground: 'cancelled',
  failed: 'failed',
  passcodeNotSet: 'failed',
  unusable: 'failed',
  lockedOut: 'lockedOut',
  noPasscode: 'noPasscode',
};

// A recovery can end as 'notInForeground' after the user passed its prompt.
const opensValidityWindow = (outcome: RecoveryOutcome): boolean =>
  Platform.OS === 'android' &&
  (outcome === 'success' || outcome === 'notInForeground');

/** Authenticates by reading a keychain item that the system prompt gates. */
export const createAuthenticator = (): DeviceAuthenticator => {
  let isCallPending = false;
  // A timer instead of a timestamp, because the user can change the clock.
  let validityWindowEnd = Promise.resolve();

  return {
    hasPasscode: isPasscodeAuthAvailable,
    authenticate: async (promptTitle) => {
      if (isCallPending) return 'cancelled';
      isCallPending = true;
      try {
        await validityWindowEnd;
        const outcome = await readItemWithRecovery(promptTitle);
        if (opensValidityWindow(outcome)) {
          validityWindowEnd = new Promise((resolve) => {
            setTimeout(resolve, KEY_VALIDITY_WINDOW_MS);
          });
        }
        return RESULT_BY_OUTCOME[outcome];
      } catch {
        return 'failed';
      } finally {
        isCallPending = false;
      }
    },
    deleteCredential: deleteItem,
  };
};
