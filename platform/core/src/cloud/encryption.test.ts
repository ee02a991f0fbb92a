import { createCryptoProvider } from '@withal/test/fakes/cryptoProvider';
import sodium from 'libsodium-wrappers';
import { expect, it, vi } from 'vitest';
import { decryptBackup, encryptBackup } from './encryption';

const KEY_HEX = 'ab'.repeat(32);
const BACKUP_JSON = '{"format":"parts-backup","profile":{"name":"Émile 🦊"}}';
const PLAINTEXT = new TextEncoder().encode(BACKUP_JSON);
const DECRYPTION_ERROR = expect.objectContaining({ code: 'decryptionFailed' });

const cryptoProvider = await createCryptoProvider();

it('writes an object that plain libsodium decrypts', () => {
  const body = encryptBackup(cryptoProvider, PLAINTEXT, KEY_HEX);

  const plaintext = sodium.crypto_aead_xchacha20poly1305_ietf_decrypt(
    null,
    body.subarray(24),
    null,
    body.subarray(0, 24),
    sodium.from_hex(KEY_HEX),
  );

  expect(Buffer.from(plaintext).toString()).toBe(BACKUP_JSON);
});

it('uses a new nonce for each object', () => {
  const first = encryptBackup(cryptoProvider, PLAINTEXT, KEY_HEX);
  const second = encryptBackup(cryptoProvider, PLAINTEXT, KEY_HEX);

  expect(second.subarray(0, 24)).not.toEqual(first.subarray(0, 24));
});

it('decrypts an object to its plaintext', () => {
  const body = encryptBackup(cryptoProvider, PLAINTEXT, KEY_HEX);

  expect(decryptBackup(cryptoProvider, body, KEY_HEX)).toEqual(PLAINTEXT);
});

it('encrypts a backup of exactly 50 MB', () => {
  const body = encryptBackup(
    cryptoProvider,
    new Uint8Array(50_000_000),
    KEY_HEX,
  );

  expect(body.length).toBe(50_000_040);
});

it('rejects a backup over 50 MB', () => {
  const plaintext = new Uint8Array(50_000_001);

  expect(() => encryptBackup(cryptoProvider, plaintext, KEY_HEX)).toThrow(
    expect.objectContaining({ code: 'tooLarge' }),
  );
});

it('fails to decrypt with another key', () => {
  const body = encryptBackup(cryptoProvider, PLAINTEXT, KEY_HEX);

  expect(() => decryptBackup(cryptoProvider, body, 'cd'.repeat(32))).toThrow(
    DECRYPTION_ERROR,
  );
});

it.each([
  ['nonce', 0],
  ['ciphertext', 24],
  ['tag', 41],
])('fails to decrypt when a byte of the %s is changed', (_part, byteIndex) => {
  const body = encryptBackup(cryptoProvider, new Uint8Array(2), KEY_HEX);

  body[byteIndex] ^= 1;

  expect(() => decryptBackup(cryptoProvider, body, KEY_HEX)).toThrow(
    DECRYPTION_ERROR,
  );
});

it('rejects a body under 40 bytes before it reaches libsodium', () => {
  const provider = { ...cryptoProvider, decrypt: vi.fn() };

  expect(() => decryptBackup(provider, new Uint8Array(39), KEY_HEX)).toThrow(
    DECRYPTION_ERROR,
  );
  expect(provider.decrypt).not.toHaveBeenCalled();
});
