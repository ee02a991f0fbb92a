import type {
  AuthenticationResult,
  Clock,
  DeviceAuthenticator,
} from '../services';
import type { LockEvent } from './state';

export type LockEventTarget = {
  clock: Clock;
  dispatch: (event: LockEvent) => void;
};

/** Wraps authenticator so that the lock receives the events of every prompt. */
export const trackPrompts = (
  { clock, dispatch }: LockEventTarget,
  authenticator: DeviceAuthenticator,
): DeviceAuthenticator => {
  let isPromptPending = false;
  return {
    hasPasscode: authenticator.hasPasscode,
    deleteCredential: authenticator.deleteCredential,
    authenticate: async (promptTitle) => {
      // A second call must not report the end of the first call's prompt.
      if (isPromptPending) return 'cancelled';
      isPromptPending = true;
      dispatch({ type: 'promptStarted' });
      const result = await authenticator
        .authenticate(promptTitle)
        .catch((): AuthenticationResult => 'failed');
      isPromptPending = false;
      dispatch({ type: 'promptEnded', result, now: clock.getTime() });
      return result;
    },
  };
};

/** Opens a picker or the share sheet without locking, for a limited time. */
export const runWithLockExemption = async <Result>(
  { clock, dispatch }: LockEventTarget,
  openSystemScreen: () => Promise<Result>,
): Promise<Result> => {
  dispatch({ type: 'exemptionStarted', now: clock.getTime() });
  try {
    return await openSystemScreen();
  } finally {
    dispatch({ type: 'exemptionEnded' });
  }
};
