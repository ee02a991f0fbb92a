import { getTotalRecordCount, type Backup } from '../backup';
import type { Database } from '../database';
import type { CoreContext, TransferOptions } from '../services';
import { downloadCloudBackup, type CloudDownload } from './download';
import {
  findCloudKey,
  getCloudSettings,
  type CloudAccess,
  type CloudSettings,
  type LastCloudSave,
} from './queries';

const getLastSaveColumns = (lastSave: LastCloudSave | null) => ({
  lastCloudSaveAt: lastSave?.savedAt ?? null,
  lastCloudSaveEtag: lastSave?.etag ?? null,
  lastCloudSaveSize: lastSave?.size ?? null,
  lastCloudSaveRecordCount: lastSave?.recordCount ?? null,
});

/** Null turns Cloud Save off. */
const updateCloudSettings = async (
  database: Database,
  settings: CloudSettings | null,
): Promise<void> => {
  await database
    .updateTable('profile')
    .set({
      cloudServerUrl: settings?.serverUrl ?? null,
      cloudBackupId: settings?.backupId ?? null,
      ...getLastSaveColumns(settings?.lastSave ?? null),
    })
    .execute();
};

/** Does nothing when the device no longer uses backupId. */
export const updateLastCloudSave = async (
  database: Database,
  backupId: string,
  lastSave: LastCloudSave,
): Promise<void> => {
  await database
    .updateTable('profile')
    .set(getLastSaveColumns(lastSave))
    .where('cloudBackupId', '=', backupId)
    .execute();
};

/** Turns Cloud Save on with new credentials. Makes no request. */
export const setUpCloudSave = async (
  { database, secureStore }: CoreContext,
  { keyHex, ...location }: CloudAccess,
): Promise<void> => {
  await secureStore.setCloudKey(keyHex);
  await updateCloudSettings(database, { ...location, lastSave: null });
};

/** Directs later saves to a cloud copy that has just been imported. */
export const adoptCloudBackup = async (
  { database, secureStore }: CoreContext,
  { access, etag, size }: CloudDownload,
  backup: Backup,
): Promise<void> => {
  const { keyHex, ...location } = access;
  const lastSave = {
    savedAt: backup.exportedAt,
    etag,
    size,
    recordCount: getTotalRecordCount(backup),
  };
  // The two stores share no transaction. In this order an interruption leaves
  // no key, never the key of one backup paired with the ID of another.
  const storedKeyHex = await findCloudKey(secureStore);
  if (storedKeyHex !== keyHex) await secureStore.deleteCloudKey();
  await updateCloudSettings(database, { ...location, lastSave });
  await secureStore.setCloudKey(keyHex);
};

/**
 * Stores keyHex only if it decrypts the cloud copy. A mistyped key would
 * otherwise encrypt backups that the user's recovery code cannot read.
 */
export const restoreCloudKey = async (
  context: CoreContext,
  keyHex: string,
  options: TransferOptions = {},
): Promise<void> => {
  const { serverUrl, backupId } = await getCloudSettings(context.database);
  await downloadCloudBackup(context, { serverUrl, backupId, keyHex }, options);
  await context.secureStore.setCloudKey(keyHex);
};

/** Turns Cloud Save off on this device. The cloud copy remains. */
export const forgetCloudSave = async ({
  database,
  secureStore,
}: CoreContext): Promise<void> => {
  await secureStore.deleteCloudKey();
  await updateCloudSettings(database, null);
};

/** Forgets the credentials only after the server confirms the deletion. */
export const deleteCloudBackup = async (
  context: CoreContext,
): Promise<void> => {
  const { serverUrl, backupId } = await getCloudSettings(context.database);
  await context.cloudStore.deleteBackup({ serverUrl, backupId });
  await forgetCloudSave(context);
};
