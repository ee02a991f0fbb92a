import type { DeviceSettings } from '@withal/common';
import type { Database } from '../database';
import { findProfile } from '../profile';

export type LockSettings = Pick<DeviceSettings, 'appLock' | 'lockGraceSec'>;

/** The lock is off until first-run setup has created the profile. */
export const getLockSettings = async (
  database: Database,
): Promise<LockSettings> => {
  const profile = await findProfile(database);
  if (!profile) return { appLock: false, lockGraceSec: 0 };
  return { appLock: profile.appLock, lockGraceSec: profile.lockGraceSec };
};
