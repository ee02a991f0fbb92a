import type { CoreContext } from '../services';

/** The flags are cleared last, so a failed step leaves clearAllPending set. */
export const eraseStorage = async (context: CoreContext): Promise<void> => {
  const { fileStore } = context;
  await context.database.destroy();
  // allSettled: a failing keychain must not prevent the deletion of the files.
  const results = await Promise.allSettled([
    fileStore.deletePath(fileStore.privateDirectory),
    fileStore.deletePath(fileStore.cacheDirectory),
    context.photoPicker.deleteTemporaryFiles(),
    context.secureStore.deleteCloudKey(),
    context.authenticator.deleteCredential(),
  ]);
  const failure = results.find((result) => result.status === 'rejected');
  if (failure) throw failure.reason;
  await context.flagStore.clearFlags();
};

/**
 * Erases everything that the app stores on the device. Whether it resolves or
 * rejects, the caller discards `context` and calls openCoreContext again.
 */
export const clearAllData = async (context: CoreContext): Promise<void> => {
  // The next launch erases a database only while its setup is incomplete, so
  // the flag cannot apply to one that the user has started or resumed since.
  await context.database.transaction().execute(async (transaction) => {
    await transaction
      .updateTable('profile')
      .set({ setupComplete: 0 })
      .execute();
    await context.flagStore.setFlag('clearAllPending', 'true');
  });
  await eraseStorage(context);
};
