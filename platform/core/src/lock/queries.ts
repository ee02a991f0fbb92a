import type { DeviceSettings } from '@withal/common';
import type { Database } from '../database';

export type LockSettings = Pick<DeviceSettings, 'appLock' | 'lockGraceSec'>;

/** The lock is off until first-run setup has created the profile. */
export const getLockSettings = async (
  database: Database,
): Promise<LockSettings> => {
  const row = await database
    .selectFrom('profile')
    .select(['appLock', 'lockGraceSec'])
    .executeTakeFirst();
  if (!row) return { appLock: false, lockGraceSec: 0 };
  return { appLock: row.appLock === 1, lockGraceSec: row.lockGraceSec };
};
