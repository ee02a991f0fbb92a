import type { AuthenticationResult } from '@withal/core/services';

/**
 * authenticate resolves with `result`, which the test assigns. While `result`
 * is 'pending', a prompt stays open until the test calls resolvePrompt.
 */
export const createFakeAuthenticator = () => {
  let resolvePending: ((result: AuthenticationResult) => void) | null = null;

  const authenticator = {
    result: 'success' as AuthenticationResult | 'pending',
    isPasscodeSet: true,
    promptCount: 0,
    resolvePrompt: (result: AuthenticationResult) => {
      if (!resolvePending) {
        throw new Error(`No prompt is pending for result (${result})`);
      }
      resolvePending(result);
      resolvePending = null;
    },
    hasPasscode: async (): Promise<boolean> => authenticator.isPasscodeSet,
    authenticate: async (): Promise<AuthenticationResult> => {
      if (resolvePending) return 'cancelled';
      if (!authenticator.isPasscodeSet) return 'noPasscode';
      authenticator.promptCount += 1;
      if (authenticator.result !== 'pending') return authenticator.result;
      return new Promise((resolve) => {
        resolvePending = resolve;
      });
    },
    deleteCredential: async () => undefined,
  };
  return authenticator;
};
