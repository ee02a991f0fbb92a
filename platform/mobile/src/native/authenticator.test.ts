import {
  createAndroidKeychain,
  createIosKeychain,
  createKeychainError,
} from '@withal/test/fakes/gatedKeychain';
import {
  AppState,
  NativeModules,
  Platform,
  type AppStateStatus,
} from 'react-native';
import { createAuthenticator } from './authenticator';

// The library's JavaScript runs unchanged; each test fills the native module.
jest.mock('react-native-keychain', () => {
  jest.requireActual('react-native').NativeModules.RNKeychainManager = {};
  return jest.requireActual('react-native-keychain');
});

const PROMPT_TITLE = 'Unlock Withal';
const LOCK_SERVICE = 'app.withal.mobile.lock';

type Keychain = ReturnType<
  typeof createIosKeychain | typeof createAndroidKeychain
>;

const appStateListeners = new Set<(appState: AppStateStatus) => void>();

const setAppState = (appState: AppStateStatus) => {
  AppState.currentState = appState;
  appStateListeners.forEach((listener) => listener(appState));
};

const rejectWith = (code: string) => () =>
  Promise.reject(createKeychainError(code));

const setNativeMethods = (methods: Partial<Keychain['nativeModule']>) =>
  Object.assign(NativeModules.RNKeychainManager, methods);

/** Authenticates through a new adapter, as after a launch. */
const authenticateOnce = () => createAuthenticator().authenticate(PROMPT_TITLE);

/** Stores the item, then lets Android's key validity window end. */
const storeItem = async ({ device }: Keychain) => {
  await authenticateOnce();
  await jest.advanceTimersByTimeAsync(10_000);
  device.promptTitles = [];
};

const installIosKeychain = () => {
  const keychain = createIosKeychain();
  Platform.OS = 'ios';
  setNativeMethods(keychain.nativeModule);
  return keychain;
};

const installAndroidKeychain = () => {
  const keychain = createAndroidKeychain();
  Platform.OS = 'android';
  setNativeMethods(keychain.nativeModule);
  return keychain;
};

beforeEach(() => {
  jest.useFakeTimers();
  appStateListeners.clear();
  setAppState('active');
  jest
    .mocked(AppState.addEventListener)
    .mockImplementation((_type, listener) => {
      appStateListeners.add(listener);
      return { remove: () => appStateListeners.delete(listener) };
    });
});

afterEach(() => jest.useRealTimers());

describe.each([
  ['iOS', installIosKeychain],
  ['Android', installAndroidKeychain],
])('on %s', (_platform, installKeychain) => {
  it.each([true, false])('reports passcode presence %s', async (expected) => {
    installKeychain().device.isPasscodeSet = expected;

    expect(await createAuthenticator().hasPasscode()).toBe(expected);
  });

  it('succeeds after one prompt with the given title', async () => {
    const keychain = installKeychain();
    await storeItem(keychain);

    expect(await authenticateOnce()).toBe('success');
    expect(keychain.device.promptTitles).toEqual(['Unlock Withal']);
  });

  it.each([
    ['E_AUTH_CANCELED', 'cancelled'],
    ['E_AUTH_INTERACTION_NOT_ALLOWED', 'cancelled'],
    ['E_AUTH_ERROR', 'failed'],
    ['E_BIOMETRIC_NOT_ENROLLED', 'failed'],
    ['E_BIOMETRIC_TEMPORARILY_UNAVAILABLE', 'failed'],
    ['E_BIOMETRIC_TIMEOUT', 'failed'],
    ['E_BIOMETRIC_UNAVAILABLE', 'failed'],
    ['E_BIOMETRIC_VENDOR_ERROR', 'failed'],
    ['E_BIOMETRIC_LOCKOUT', 'lockedOut'],
    ['E_BIOMETRIC_LOCKOUT_PERMANENT', 'lockedOut'],
  ])('maps %s to %s without a second prompt', async (code, expected) => {
    const keychain = installKeychain();
    await storeItem(keychain);
    keychain.device.answerPrompt = rejectWith(code);

    expect(await authenticateOnce()).toBe(expected);
    expect(keychain.device.promptTitles).toHaveLength(1);
  });

  it('replaces a missing item with one prompt', async () => {
    const { device } = installKeychain();

    expect(await authenticateOnce()).toBe('success');
    expect(device.promptTitles).toEqual(['Unlock Withal']);
  });

  it.each([
    ['E_AUTH_CANCELED', 'cancelled'],
    ['E_AUTH_ERROR', 'failed'],
    ['E_INTERNAL_ERROR', 'failed'],
  ])('maps %s during recovery to %s', async (code, expected) => {
    installKeychain().device.answerPrompt = rejectWith(code);

    expect(await authenticateOnce()).toBe(expected);
  });

  it('fails when the replaced item is still missing', async () => {
    installKeychain();
    setNativeMethods({ getGenericPasswordForOptions: async () => false });

    expect(await authenticateOnce()).toBe('failed');
  });

  it('reports a removed passcode', async () => {
    const keychain = installKeychain();
    await storeItem(keychain);
    keychain.removePasscode();

    expect(await authenticateOnce()).toBe('noPasscode');
  });

  it.each(['E_AUTH_ERROR', 'E_INTERNAL_ERROR', 'E_PASSCODE_NOT_SET'])(
    'reports a removed passcode when the read rejects with %s',
    async (code) => {
      installKeychain().removePasscode();
      setNativeMethods({ getGenericPasswordForOptions: rejectWith(code) });

      expect(await authenticateOnce()).toBe('noPasscode');
    },
  );

  it('recovers with one prompt after the passcode is set again', async () => {
    const keychain = installKeychain();
    await storeItem(keychain);
    keychain.removePasscode();
    keychain.device.isPasscodeSet = true;

    expect(await authenticateOnce()).toBe('success');
    expect(keychain.device.promptTitles).toHaveLength(1);
  });

  it('leaves no invalidated item after a recovery', async () => {
    const keychain = installKeychain();
    await storeItem(keychain);
    keychain.removePasscode();
    keychain.device.isPasscodeSet = true;

    await authenticateOnce();

    expect([...keychain.items.keys()]).toEqual([LOCK_SERVICE]);
  });

  it('still prompts when the passcode check is a false negative', async () => {
    installKeychain().device.answerPrompt = rejectWith('E_AUTH_CANCELED');
    setNativeMethods({ isPasscodeAuthAvailable: async () => false });

    expect(await authenticateOnce()).toBe('cancelled');
  });

  it('fails when the passcode check rejects', async () => {
    installKeychain().removePasscode();
    setNativeMethods({
      isPasscodeAuthAvailable: rejectWith('E_INTERNAL_ERROR'),
    });

    expect(await authenticateOnce()).toBe('failed');
  });

  it('fails when writes reject on a device with a passcode', async () => {
    installKeychain();
    setNativeMethods({
      setGenericPasswordForOptions: rejectWith('E_INTERNAL_ERROR'),
    });

    expect(await authenticateOnce()).toBe('failed');
  });

  it.each(['inactive', 'background'] as const)(
    'does not prompt while AppState is %s',
    async (appState) => {
      const { device } = installKeychain();
      setAppState(appState);

      const result = authenticateOnce();
      await jest.advanceTimersByTimeAsync(2_000);

      expect(await result).toBe('cancelled');
      expect(device.promptTitles).toEqual([]);
    },
  );

  it('cancels a second call while a prompt is pending', async () => {
    const { device } = installKeychain();
    device.answerPrompt = () => new Promise(() => undefined);
    const { authenticate } = createAuthenticator();
    void authenticate(PROMPT_TITLE);
    await jest.advanceTimersByTimeAsync(600_000);

    expect(await authenticate(PROMPT_TITLE)).toBe('cancelled');
    expect(device.promptTitles).toHaveLength(1);
  });

  it('deletes only its own item, without a prompt', async () => {
    const keychain = installKeychain();
    keychain.items.set('app.withal.mobile.other', {});
    await storeItem(keychain);

    await createAuthenticator().deleteCredential();

    expect([...keychain.items.keys()]).toEqual(['app.withal.mobile.other']);
    expect(keychain.device.promptTitles).toEqual([]);
  });
});

describe('on iOS only', () => {
  it('stores a device-only item that survives biometric enrolment', async () => {
    const { items } = installIosKeychain();

    await authenticateOnce();

    expect(items.get(LOCK_SERVICE)).toMatchObject({
      accessControl: 'UserPresence',
      accessible: 'AccessibleWhenPasscodeSetThisDeviceOnly',
    });
  });

  it('does not report a LocalAuthentication error as no passcode', async () => {
    installIosKeychain();
    setNativeMethods({
      isPasscodeAuthAvailable: async () => false,
      setGenericPasswordForOptions: rejectWith('E_INTERNAL_ERROR'),
    });

    expect(await authenticateOnce()).toBe('failed');
  });

  it('prompts again immediately after a success', async () => {
    const { device } = installIosKeychain();
    const { authenticate } = createAuthenticator();

    await authenticate(PROMPT_TITLE);
    await authenticate(PROMPT_TITLE);

    expect(device.promptTitles).toHaveLength(2);
  });
});

describe('on Android only', () => {
  /** Leaves an invalidated key that has no item. */
  const createOrphanKey = async ({ device, removePasscode }: Keychain) => {
    device.answerPrompt = rejectWith('E_AUTH_CANCELED');
    await authenticateOnce();
    removePasscode();
    device.isPasscodeSet = true;
    device.answerPrompt = async () => undefined;
    device.promptTitles = [];
    await jest.advanceTimersByTimeAsync(10_000);
  };

  it('stores a gated item that survives biometric enrolment', async () => {
    const { items } = installAndroidKeychain();

    await authenticateOnce();

    expect(items.get(LOCK_SERVICE)).toMatchObject({
      accessControl: 'BiometryAnyOrDevicePasscode',
      storage: 'KeystoreAESGCM',
    });
  });

  it('prompts instead of accepting an item that is not gated', async () => {
    const { device, items } = installAndroidKeychain();
    items.set(LOCK_SERVICE, {});
    device.answerPrompt = rejectWith('E_AUTH_CANCELED');

    expect(await authenticateOnce()).toBe('cancelled');
  });

  it('fails when a write falls back to storage that is not gated', async () => {
    const { items } = installAndroidKeychain();
    setNativeMethods({
      setGenericPasswordForOptions: async ({
        service,
      }: {
        service?: string;
      }) => {
        items.set(service, {});
        return { service, storage: 'KeystoreAESGCM_NoAuth' };
      },
    });

    expect(await authenticateOnce()).toBe('failed');
  });

  it('recovers with one prompt from an item transferred without its key', async () => {
    const keychain = installAndroidKeychain();
    await storeItem(keychain);
    keychain.keys.clear();

    expect(await authenticateOnce()).toBe('success');
    expect(keychain.device.promptTitles).toHaveLength(1);
  });

  it.each([1, 3])(
    'recovers from %i invalidated orphan keys',
    async (keyCount) => {
      const keychain = installAndroidKeychain();
      for (let index = 0; index < keyCount; index += 1) {
        await createOrphanKey(keychain);
      }

      expect(await authenticateOnce()).toBe('success');
      expect(keychain.device.promptTitles).toHaveLength(1);
    },
  );

  it('reads the replacement service after a relaunch', async () => {
    const keychain = installAndroidKeychain();
    await createOrphanKey(keychain);
    await storeItem(keychain);
    setNativeMethods({
      setGenericPasswordForOptions: rejectWith('E_INTERNAL_ERROR'),
    });

    expect(await authenticateOnce()).toBe('success');
  });

  it('deletes the item of a replacement service', async () => {
    const keychain = installAndroidKeychain();
    await createOrphanKey(keychain);
    await storeItem(keychain);

    await createAuthenticator().deleteCredential();

    expect(keychain.items.size).toBe(0);
  });

  it('does not reuse a success within the key validity window', async () => {
    const { device } = installAndroidKeychain();
    const { authenticate } = createAuthenticator();
    await authenticate(PROMPT_TITLE);
    device.answerPrompt = rejectWith('E_AUTH_ERROR');

    const result = authenticate(PROMPT_TITLE);
    await jest.advanceTimersByTimeAsync(5_500);

    expect(await result).toBe('failed');
  });

  it('does not prompt if the app is backgrounded during that window', async () => {
    const { device } = installAndroidKeychain();
    const { authenticate } = createAuthenticator();
    await authenticate('First');

    const result = authenticate('Second');
    await jest.advanceTimersByTimeAsync(1_000);
    setAppState('background');
    await jest.advanceTimersByTimeAsync(10_000);

    expect(await result).toBe('cancelled');
    expect(device.promptTitles).toEqual(['First']);
  });

  it("recovers when the PIN prompt's result precedes active", async () => {
    const { device } = installAndroidKeychain();
    device.answerPrompt = async () => setAppState('background');

    const result = authenticateOnce();
    await jest.advanceTimersByTimeAsync(300);
    setAppState('active');

    expect(await result).toBe('success');
  });

  it('does not reuse the prompt of an interrupted recovery', async () => {
    const { device } = installAndroidKeychain();
    const { authenticate } = createAuthenticator();
    device.answerPrompt = async () => setAppState('background');
    void authenticate(PROMPT_TITLE);
    await jest.advanceTimersByTimeAsync(2_000);
    setAppState('active');
    device.answerPrompt = rejectWith('E_AUTH_ERROR');

    const result = authenticate(PROMPT_TITLE);
    await jest.advanceTimersByTimeAsync(5_500);

    expect(await result).toBe('failed');
  });
});
