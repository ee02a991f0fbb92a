import { deleteUnusedFiles, openCoreContext } from '@withal/core/launch';
import { createFakeAuthenticator } from '../fakes/authenticator';
import { createFakeClock } from '../fakes/clock';
import { createFakeCloudStore } from '../fakes/cloudStore';
import { createCryptoProvider } from '../fakes/cryptoProvider';
import { createFileStore } from '../fakes/fileStore';
import {
  createFakeFlagStore,
  createFakeSecureStore,
} from '../fakes/keyValueStores';
import { createFakePhotoPicker } from '../fakes/photoPicker';
import { createSqlExecutor } from '../fakes/sqlExecutor';
import { createTemporaryDirectory } from './temporaryDirectory';

/** The services of a new device, with its files in a temporary directory. */
export const createCoreServices = async () => {
  const fileStore = createFileStore(createTemporaryDirectory());
  return {
    authenticator: createFakeAuthenticator(),
    clock: createFakeClock(),
    cloudStore: createFakeCloudStore(),
    cryptoProvider: await createCryptoProvider(),
    fileStore,
    flagStore: createFakeFlagStore(),
    photoPicker: createFakePhotoPicker(),
    secureStore: createFakeSecureStore(),
    sqlExecutor: createSqlExecutor(
      `${fileStore.privateDirectory}/withal.sqlite`,
    ),
  };
};

/** An opened device without a profile. Its database is in memory. */
export const createTestContext = async () => {
  const services = {
    ...(await createCoreServices()),
    sqlExecutor: createSqlExecutor(':memory:'),
  };
  const { database } = await openCoreContext(services);
  return { ...services, database };
};

/** Runs what the app runs at launch, and waits for its file clean-up. */
export const launchCore = async (services) => {
  const context = await openCoreContext(services);
  await deleteUnusedFiles(context);
  return context;
};
