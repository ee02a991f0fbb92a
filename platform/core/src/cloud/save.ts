import { exportBackupBytes } from '../backup';
import type {
  CloudLocation,
  CloudObjectMetadata,
  CloudStore,
  CoreContext,
  TransferOptions,
} from '../services';
import { encryptBackup } from './encryption';
import { CloudError, hasCloudErrorCode } from './errors';
import { updateLastCloudSave } from './mutations';
import { getCloudKey, getCloudSettings } from './queries';

/** The export's share of the reported progress. The upload has the rest. */
const EXPORT_PROGRESS_SHARE = 0.2;

export type OverwriteWarning =
  /** The backup has under half the records of the last save. */
  | { reason: 'fewerRecords'; recordCount: number; savedRecordCount: number }
  /** The cloud copy is not the one that this device last saved or restored. */
  | { reason: 'conflict' };

export type CloudSaveOptions = TransferOptions & {
  includeDemo: boolean;
  confirmOverwrite: (warning: OverwriteWarning) => Promise<boolean>;
};

const createEncryptedBackup = async (
  context: CoreContext,
  { includeDemo, signal, onProgress }: CloudSaveOptions,
): Promise<{ body: Uint8Array; recordCount: number }> => {
  const keyHex = await getCloudKey(context.secureStore);
  const result = await exportBackupBytes(context, {
    includeDemo,
    onProgress: (fraction) => {
      // Throwing here stops the export between two batches.
      if (signal?.aborted) throw new CloudError('cancelled');
      onProgress?.(fraction * EXPORT_PROGRESS_SHARE);
    },
  });
  if (result.status === 'tooLarge') throw new CloudError('tooLarge');
  return {
    body: encryptBackup(context.cryptoProvider, result.bytes, keyHex),
    recordCount: result.recordCount,
  };
};

const hasCloudCopy = async (
  cloudStore: CloudStore,
  location: CloudLocation,
  { signal }: TransferOptions,
): Promise<boolean> => {
  try {
    await cloudStore.getBackup(location, { signal });
    return true;
  } catch (error) {
    if (hasCloudErrorCode(error, 'notFound')) return false;
    throw error;
  }
};

/**
 * Uploads only while the cloud copy has the ETag ifMatch or, without ifMatch,
 * does not exist. Resolves null otherwise.
 */
const putBackupIfUnchanged = async (
  cloudStore: CloudStore,
  location: CloudLocation,
  body: Uint8Array,
  options: TransferOptions & { ifMatch?: string },
): Promise<CloudObjectMetadata | null> => {
  if (!options.ifMatch && (await hasCloudCopy(cloudStore, location, options))) {
    return null;
  }
  try {
    return await cloudStore.putBackup(location, body, options);
  } catch (error) {
    if (hasCloudErrorCode(error, 'conflict')) return null;
    throw error;
  }
};

/** Resolves 'declined' when confirmOverwrite does not accept a warning. */
export const saveCloudBackup = async (
  context: CoreContext,
  options: CloudSaveOptions,
): Promise<'saved' | 'declined'> => {
  const { clock, cloudStore, database } = context;
  const { confirmOverwrite, signal, onProgress } = options;
  const { lastSave, ...location } = await getCloudSettings(database);
  const savedAt = clock.getTime();
  const { body, recordCount } = await createEncryptedBackup(context, options);

  if (lastSave && recordCount < lastSave.recordCount / 2) {
    const isConfirmed = await confirmOverwrite({
      reason: 'fewerRecords',
      recordCount,
      savedRecordCount: lastSave.recordCount,
    });
    if (!isConfirmed) return 'declined';
  }

  const uploadOptions: TransferOptions = {
    signal,
    onProgress: (fraction) =>
      onProgress?.(
        EXPORT_PROGRESS_SHARE + fraction * (1 - EXPORT_PROGRESS_SHARE),
      ),
  };
  let metadata = await putBackupIfUnchanged(cloudStore, location, body, {
    ...uploadOptions,
    ifMatch: lastSave?.etag,
  });
  if (!metadata) {
    if (!(await confirmOverwrite({ reason: 'conflict' }))) return 'declined';
    metadata = await cloudStore.putBackup(location, body, uploadOptions);
  }

  await updateLastCloudSave(database, location.backupId, {
    savedAt,
    etag: metadata.etag,
    size: metadata.size,
    recordCount,
  });
  return 'saved';
};
