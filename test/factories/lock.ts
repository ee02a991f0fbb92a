import { enableAppLock, updateLockGracePeriod } from '@withal/core/lock';

/** Matches the statement of getLockSettings, and no other. */
export const LOCK_SETTINGS_QUERY = /^select "appLock"/;

/** Turns the lock on, and resets the fake authenticator's promptCount. */
export const enableLockFixture = async (context, lockGraceSec = 0) => {
  await updateLockGracePeriod(context, lockGraceSec, 'Fixture');
  await enableAppLock(context, 'Fixture');
  context.authenticator.promptCount = 0;
};
