import { Platform } from 'react-native';
import { isPasscodeAuthAvailable } from 'react-native-keychain';
import {
  DEFAULT_SERVICE,
  deleteItem,
  findItemService,
  readItem,
  writeItem,
  type ItemOutcome,
} from './authenticatorItem';

/** 'noPasscode' is confirmed by both the passcode check and a gated write. */
export type RecoveryOutcome = ItemOutcome | 'noPasscode';

const replaceItem = async (
  service: string,
  promptTitle: string,
): Promise<ItemOutcome> => {
  // An Android write reuses the existing key, even an invalidated one.
  await deleteItem();
  return writeItem(service, promptTitle);
};

const isKeystoreFailure = (writeOutcome: ItemOutcome): boolean =>
  Platform.OS === 'android' && writeOutcome === 'unusable';

// isPasscodeAuthAvailable is false after any LocalAuthentication error, so the
// write must agree. Android has no error code for it: key generation fails.
const isPasscodeRemoved = async (writeOutcome: ItemOutcome): Promise<boolean> =>
  (writeOutcome === 'passcodeNotSet' || isKeystoreFailure(writeOutcome)) &&
  !(await isPasscodeAuthAvailable());

const recoverItem = async (promptTitle: string): Promise<RecoveryOutcome> => {
  let service = DEFAULT_SERVICE;
  let writeOutcome = await replaceItem(service, promptTitle);
  if (await isPasscodeRemoved(writeOutcome)) return 'noPasscode';

  if (isKeystoreFailure(writeOutcome)) {
    // A cancelled write leaves a key without an entry, which a reset does not
    // delete. Once that key is invalidated, no write to its service succeeds.
    service = `${DEFAULT_SERVICE}.${Date.now()}`;
    writeOutcome = await replaceItem(service, promptTitle);
  }
  return writeOutcome === 'success'
    ? readItem(service, promptTitle)
    : writeOutcome;
};

const needsRecovery = async (readOutcome: ItemOutcome): Promise<boolean> => {
  // A removed passcode can also surface as an ordinary authentication error.
  if (readOutcome === 'failed') return !(await isPasscodeAuthAvailable());
  return readOutcome === 'unusable' || readOutcome === 'passcodeNotSet';
};

/** Replaces a lost item. 'success' always comes from a gated read. */
export const readItemWithRecovery = async (
  promptTitle: string,
): Promise<RecoveryOutcome> => {
  const readOutcome = await readItem(await findItemService(), promptTitle);
  return (await needsRecovery(readOutcome))
    ? recoverItem(promptTitle)
    : readOutcome;
};
