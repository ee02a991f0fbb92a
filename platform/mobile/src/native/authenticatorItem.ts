import { AppState, Platform } from 'react-native';
import {
  ACCESS_CONTROL,
  ACCESSIBLE,
  ERROR_CODE,
  getAllGenericPasswordServices,
  getGenericPassword,
  resetGenericPassword,
  setGenericPassword,
  STORAGE_TYPE,
  type Result,
  type SetOptions,
} from 'react-native-keychain';
import { waitUntilActive } from './authenticatorForeground';

export const DEFAULT_SERVICE = 'app.withal.mobile.lock';

// The item holds no secret, but Android rejects empty values.
const ITEM_USERNAME = 'withal';
const ITEM_PASSWORD = 'lock';

const FOREGROUND_TIMEOUT_MS = 2_000;

export type ItemOutcome =
  | 'success'
  | 'cancelled'
  | 'failed'
  | 'lockedOut'
  | 'notInForeground'
  | 'passcodeNotSet'
  /** The item or its key is missing, invalidated, unreadable or not gated. */
  | 'unusable';

const getGateOptions = (): SetOptions =>
  Platform.OS === 'android'
    ? {
        accessControl: ACCESS_CONTROL.BIOMETRY_ANY_OR_DEVICE_PASSCODE,
        // Without storage, the library can select a cipher that never prompts.
        storage: STORAGE_TYPE.AES_GCM,
      }
    : {
        // The biometry variants can fail on a device with only a passcode.
        accessControl: ACCESS_CONTROL.USER_PRESENCE,
        accessible: ACCESSIBLE.WHEN_PASSCODE_SET_THIS_DEVICE_ONLY,
      };

const isGated = (item: Result): boolean =>
  Platform.OS !== 'android' || item.storage === STORAGE_TYPE.AES_GCM;

const classifyError = (error: unknown): ItemOutcome => {
  const code = error instanceof Object && 'code' in error ? error.code : null;
  switch (code) {
    case ERROR_CODE.AUTH_CANCELED:
      return 'cancelled';
    case ERROR_CODE.AUTH_ERROR:
    case ERROR_CODE.BIOMETRIC_NOT_ENROLLED:
    case ERROR_CODE.BIOMETRIC_TEMPORARILY_UNAVAILABLE:
    case ERROR_CODE.BIOMETRIC_TIMEOUT:
    case ERROR_CODE.BIOMETRIC_UNAVAILABLE:
    case ERROR_CODE.BIOMETRIC_VENDOR_ERROR:
      return 'failed';
    case ERROR_CODE.BIOMETRIC_LOCKOUT:
    case ERROR_CODE.BIOMETRIC_LOCKOUT_PERMANENT:
      return 'lockedOut';
    case ERROR_CODE.AUTH_INTERACTION_NOT_ALLOWED:
      return 'notInForeground';
    case ERROR_CODE.PASSCODE_NOT_SET:
      return 'passcodeNotSet';
    default:
      return 'unusable';
  }
};

const runGatedCall = async (
  callKeychain: () => Promise<Result | false>,
): Promise<ItemOutcome> => {
  // The result of the previous prompt can arrive before 'active' does.
  await waitUntilActive(FOREGROUND_TIMEOUT_MS);
  // Android drops a prompt requested in the background, and that call then
  // blocks every keychain read and write until the process ends.
  if (AppState.currentState !== 'active') return 'notInForeground';
  try {
    // A missing item resolves false; it does not reject.
    const item = await callKeychain();
    return item && isGated(item) ? 'success' : 'unusable';
  } catch (error) {
    return classifyError(error);
  }
};

export const readItem = (
  service: string,
  promptTitle: string,
): Promise<ItemOutcome> =>
  runGatedCall(() =>
    getGenericPassword({
      service,
      accessControl: getGateOptions().accessControl,
      authenticationPrompt: { title: promptTitle },
    }),
  );

/** Prompts on Android only, so its success does not identify the user. */
export const writeItem = (
  service: string,
  promptTitle: string,
): Promise<ItemOutcome> =>
  runGatedCall(() =>
    setGenericPassword(ITEM_USERNAME, ITEM_PASSWORD, {
      ...getGateOptions(),
      service,
      authenticationPrompt: { title: promptTitle },
    }),
  );

/** Returns the service that holds the item, or DEFAULT_SERVICE if none does. */
export const findItemService = async (): Promise<string> => {
  // On iOS the service never changes, and listing services can prompt.
  if (Platform.OS !== 'android') return DEFAULT_SERVICE;
  const services = await getAllGenericPasswordServices();
  return (
    services.find((service) => service.startsWith(DEFAULT_SERVICE)) ??
    DEFAULT_SERVICE
  );
};

export const deleteItem = async (): Promise<void> => {
  await resetGenericPassword({ service: await findItemService() });
};
