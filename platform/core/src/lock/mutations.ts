import type { AuthenticationResult, CoreContext } from '../services';
import { authenticateIfLockEnabled } from './authentication';
import type { LockSettings } from './queries';

// These are device settings, so they leave updatedAt unchanged for Merge.

/** Turns the lock on if the result is 'success'. */
export const enableAppLock = async (
  context: CoreContext,
  promptTitle: string,
): Promise<AuthenticationResult> => {
  const result = await context.authenticator.authenticate(promptTitle);
  if (result === 'success') {
    await context.database.updateTable('profile').set({ appLock: 1 }).execute();
  }
  return result;
};

/**
 * Turns the lock off if the result is 'success' or 'noPasscode'. A device
 * without a passcode could otherwise never be unlocked again.
 */
export const disableAppLock = async (
  context: CoreContext,
  promptTitle: string,
): Promise<AuthenticationResult> => {
  const result = await authenticateIfLockEnabled(context, promptTitle);
  if (result === 'success' || result === 'noPasscode') {
    await context.database.updateTable('profile').set({ appLock: 0 }).execute();
  }
  return result;
};

/** Stores lockGraceSec if the result is 'success'. */
export const updateLockGracePeriod = async (
  context: CoreContext,
  lockGraceSec: LockSettings['lockGraceSec'],
  promptTitle: string,
): Promise<AuthenticationResult> => {
  const result = await authenticateIfLockEnabled(context, promptTitle);
  if (result === 'success') {
    await context.database
      .updateTable('profile')
      .set({ lockGraceSec })
      .execute();
  }
  return result;
};
