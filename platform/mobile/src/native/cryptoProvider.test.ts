import { createCryptoProvider as createReferenceProvider } from '@withal/test/fakes/cryptoProvider';
import { installLibsodiumBinding } from '@withal/test/native/mocks/libsodiumBinding';

const KEY = new Uint8Array(32).fill(1);
const NONCE = new Uint8Array(24).fill(2);
const PLAINTEXT = Uint8Array.of(10, 20, 30);

// The library reads its JSI globals on import.
const loadCryptoProvider = () =>
  jest
    .requireActual<typeof import('./cryptoProvider')>('./cryptoProvider')
    .createCryptoProvider();

beforeEach(async () => {
  jest.resetModules();
  // The library warns on import that its installer module is missing.
  jest.spyOn(console, 'warn').mockImplementation();
  await installLibsodiumBinding();
});

it("runs on the library's native entry point, which rejects null additional data", () => {
  const sodium = jest.requireActual('react-native-libsodium');

  expect(() =>
    sodium.crypto_aead_xchacha20poly1305_ietf_encrypt(
      PLAINTEXT,
      null,
      null,
      NONCE,
      KEY,
    ),
  ).toThrow('input type not yet implemented');
});

it('returns the requested number of random bytes', () => {
  expect(loadCryptoProvider().getRandomBytes(24)).toHaveLength(24);
});

it('produces a ciphertext that standard libsodium decrypts', async () => {
  const referenceProvider = await createReferenceProvider();

  const ciphertext = loadCryptoProvider().encrypt(PLAINTEXT, NONCE, KEY);

  expect([...referenceProvider.decrypt(ciphertext, NONCE, KEY)]).toEqual([
    10, 20, 30,
  ]);
});

it('decrypts when the nonce and ciphertext are subarrays of one body', () => {
  const provider = loadCryptoProvider();
  const body = Uint8Array.of(
    ...NONCE,
    ...provider.encrypt(PLAINTEXT, NONCE, KEY),
  );

  const plaintext = provider.decrypt(
    body.subarray(24),
    body.subarray(0, 24),
    KEY,
  );

  expect([...plaintext]).toEqual([10, 20, 30]);
});

it('throws for a wrong key', () => {
  const provider = loadCryptoProvider();
  const ciphertext = provider.encrypt(PLAINTEXT, NONCE, KEY);

  expect(() => provider.decrypt(ciphertext, NONCE, new Uint8Array(32))).toThrow(
    'cannot be decrypted',
  );
});

it('rejects a ciphertext shorter than the tag before the native call', () => {
  const provider = loadCryptoProvider();

  expect(() => provider.decrypt(new Uint8Array(15), NONCE, KEY)).toThrow(
    'ciphertext.length (15) must be at least 16',
  );
});

it('throws when the binding failed to install', () => {
  Reflect.deleteProperty(
    globalThis,
    'jsi_crypto_aead_xchacha20poly1305_ietf_KEYBYTES',
  );
  const provider = loadCryptoProvider();

  expect(() => provider.getRandomBytes(16)).toThrow(
    'KEYBYTES (undefined) must be 32',
  );
});
