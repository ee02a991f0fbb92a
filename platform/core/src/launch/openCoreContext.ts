import { openDatabase } from '../database';
import { findProfile } from '../profile';
import { purgeExpiredRecords } from '../retention';
import type { CoreContext, CoreServices } from '../services';
import { eraseStorage } from './clearAllData';

// A failed cleanup step must not abort the launch. The next launch retries it.
const ignoreError = (): null => null;

const openStorage = async (services: CoreServices): Promise<CoreContext> => {
  await services.fileStore.createDirectory(services.fileStore.privateDirectory);
  const database = await openDatabase(services.sqlExecutor, {
    // Keychain items survive an uninstall on iOS.
    onCreate: async () => {
      await Promise.allSettled([
        services.secureStore.deleteCloudKey(),
        services.authenticator.deleteCredential(),
      ]);
    },
  });
  return { ...services, database };
};

/** Finishes an interrupted clearAllData, and returns the context to use. */
const resumeClearAll = async (context: CoreContext): Promise<CoreContext> => {
  const { database, flagStore } = context;
  const isPending = await flagStore
    .getFlag('clearAllPending')
    .catch(ignoreError);
  if (!isPending) return context;

  if ((await findProfile(database))?.setupComplete) {
    await flagStore.clearFlags().catch(ignoreError);
    return context;
  }
  await eraseStorage(context).catch(ignoreError);
  return openStorage(context);
};

/**
 * A database that could not be erased returns to use, and the flag no longer
 * applies to it. This must succeed before the user enters new data.
 */
const cancelFailedClearAll = async ({
  database,
}: CoreContext): Promise<void> => {
  const profile = await findProfile(database);
  if (!profile || profile.setupComplete) return;
  await database.updateTable('profile').set({ setupComplete: 1 }).execute();
};

/** Prepares the device's storage, at launch and again after clearAllData. */
export const openCoreContext = async (
  services: CoreServices,
): Promise<CoreContext> => {
  const context = await resumeClearAll(await openStorage(services));
  await cancelFailedClearAll(context);
  await purgeExpiredRecords(context).catch(ignoreError);
  return context;
};
