import { openDatabase } from '../database';
import { deleteUnreferencedAvatars } from '../members';
import type { CoreContext, CoreServices } from '../services';

/** Prepares the device's storage. The app calls it once per launch. */
export const openCoreContext = async (
  services: CoreServices,
): Promise<CoreContext> => {
  await services.fileStore.createDirectory(services.fileStore.privateDirectory);
  const database = await openDatabase(services.sqlExecutor, {
    // Keychain items survive an uninstall on iOS.
    onCreate: async () => {
      await services.secureStore.deleteCloudKey();
      await services.authenticator.deleteCredential();
    },
  });
  const context = { ...services, database };
  await deleteUnreferencedAvatars(context);
  return context;
};
