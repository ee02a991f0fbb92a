import type { Database } from '../database';
import { findProfile } from '../profile';
import type { CloudLocation, CoreContext, SecureStore } from '../services';
import type { CloudCredentials } from './credentials';
import { CloudError } from './errors';

/** Everything that is needed to read and write one cloud copy. */
export type CloudAccess = CloudLocation & CloudCredentials;

/** The cloud copy as this device last saved or restored it. */
export type LastCloudSave = {
  savedAt: number;
  etag: string;
  size: number;
  recordCount: number;
};

export type CloudSettings = CloudLocation & { lastSave: LastCloudSave | null };

export type CloudStatus =
  { status: 'off' } | { status: 'on' | 'keyMissing'; settings: CloudSettings };

const findCloudSettings = async (
  database: Database,
): Promise<CloudSettings | null> => {
  const profile = await findProfile(database);
  if (!profile?.cloudBackupId || !profile.cloudServerUrl) return null;
  const {
    lastCloudSaveAt: savedAt,
    lastCloudSaveEtag: etag,
    lastCloudSaveSize: size,
    lastCloudSaveRecordCount: recordCount,
  } = profile;
  const hasSaved =
    savedAt !== null && etag !== null && size !== null && recordCount !== null;
  return {
    serverUrl: profile.cloudServerUrl,
    backupId: profile.cloudBackupId,
    lastSave: hasSaved ? { savedAt, etag, size, recordCount } : null,
  };
};

/** Throws when Cloud Save is off. */
export const getCloudSettings = async (
  database: Database,
): Promise<CloudSettings> => {
  const settings = await findCloudSettings(database);
  if (!settings) throw new Error('profile.cloudBackupId must not be null');
  return settings;
};

/**
 * An unreadable key counts as missing: an invalidated Keystore entry rejects
 * every read, and entering the recovery code again repairs both cases.
 */
export const findCloudKey = (
  secureStore: SecureStore,
): Promise<string | null> => secureStore.getCloudKey().catch(() => null);

/** Throws CloudError 'keyMissing' when there is no readable key. */
export const getCloudKey = async (
  secureStore: SecureStore,
): Promise<string> => {
  const keyHex = await findCloudKey(secureStore);
  if (!keyHex) throw new CloudError('keyMissing');
  return keyHex;
};

/** Makes no request. */
export const getCloudStatus = async ({
  database,
  secureStore,
}: CoreContext): Promise<CloudStatus> => {
  const settings = await findCloudSettings(database);
  if (!settings) return { status: 'off' };
  const keyHex = await findCloudKey(secureStore);
  return { status: keyHex ? 'on' : 'keyMissing', settings };
};

/** Whether adopting these credentials would discard another ID or key. */
export const hasDifferentCredentials = async (
  { database, secureStore }: CoreContext,
  { backupId, keyHex }: CloudCredentials,
): Promise<boolean> => {
  const settings = await findCloudSettings(database);
  if (!settings) return false;
  if (settings.backupId !== backupId) return true;
  const storedKeyHex = await findCloudKey(secureStore);
  return storedKeyHex !== null && storedKeyHex !== keyHex;
};

export const getStoredCloudAccess = async ({
  database,
  secureStore,
}: CoreContext): Promise<CloudAccess> => {
  const { serverUrl, backupId } = await getCloudSettings(database);
  return { serverUrl, backupId, keyHex: await getCloudKey(secureStore) };
};
