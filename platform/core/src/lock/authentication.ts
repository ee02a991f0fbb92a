import type { AuthenticationResult, CoreContext } from '../services';
import { getLockSettings } from './queries';

/** Guards a sensitive action. With the lock off, it succeeds with no prompt. */
export const authenticateIfLockEnabled = async (
  context: CoreContext,
  promptTitle: string,
): Promise<AuthenticationResult> => {
  const { appLock } = await getLockSettings(context.database);
  return appLock ? context.authenticator.authenticate(promptTitle) : 'success';
};
