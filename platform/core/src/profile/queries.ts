import type { Profile } from '@withal/common';
import type { Database } from '../database';

/** Returns null until first-run setup has created the profile. */
export const findProfile = async (
  database: Database,
): Promise<Profile | null> => {
  const row = await database
    .selectFrom('profile')
    .selectAll()
    .executeTakeFirst();
  if (!row) return null;
  return {
    ...row,
    setupComplete: row.setupComplete === 1,
    appLock: row.appLock === 1,
  };
};
