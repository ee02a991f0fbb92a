import {
  keychainItems,
  nativeKeychain,
} from '@withal/test/native/mocks/keychainModule';
import { createSecureStore } from './secureStore';

const KEY_HEX = 'ab'.repeat(32);
const secureStore = createSecureStore();

beforeEach(() => keychainItems.clear());

it('returns null when no key is stored', async () => {
  expect(await secureStore.getCloudKey()).toBeNull();
});

it('returns the stored key', async () => {
  await secureStore.setCloudKey(KEY_HEX);

  expect(await secureStore.getCloudKey()).toBe(KEY_HEX);
});

it('keeps the key out of iOS backups', async () => {
  await secureStore.setCloudKey(KEY_HEX);

  expect(keychainItems.get('app.withal.mobile.cloudKey')?.accessible).toBe(
    'AccessibleWhenUnlockedThisDeviceOnly',
  );
});

it('stores the key without an authentication requirement', async () => {
  await secureStore.setCloudKey(KEY_HEX);

  const item = keychainItems.get('app.withal.mobile.cloudKey');
  expect(item?.storage).toBe('KeystoreAESGCM_NoAuth');
  expect(item?.accessControl).toBeUndefined();
});

it('deletes the key and no other item', async () => {
  keychainItems.set('app.withal.mobile.lock', { password: 'lock' });
  await secureStore.setCloudKey(KEY_HEX);

  await secureStore.deleteCloudKey();

  expect([...keychainItems.keys()]).toEqual(['app.withal.mobile.lock']);
});

it('rejects when the write resolves false', async () => {
  nativeKeychain.setGenericPasswordForOptions.mockResolvedValueOnce(false);

  await expect(secureStore.setCloudKey(KEY_HEX)).rejects.toThrow(
    'setGenericPassword returned false',
  );
});

it('does not report a failed read as a missing key', async () => {
  nativeKeychain.getGenericPasswordForOptions.mockRejectedValueOnce({
    code: 'E_INTERNAL_ERROR',
  });

  await expect(secureStore.getCloudKey()).rejects.toEqual({
    code: 'E_INTERNAL_ERROR',
  });
});
