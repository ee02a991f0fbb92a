import { fromHex } from '@exodus/bytes/hex.js';
import { MAX_BACKUP_BYTES } from '@withal/common';
import { MIN_OBJECT_BYTES, NONCE_BYTES } from '@withal/common/cloud';
import type { CryptoProvider } from '../services';
import { CloudError } from './errors';

/**
 * Returns a random nonce followed by the ciphertext. Throws CloudError
 * 'tooLarge' when plaintext exceeds MAX_BACKUP_BYTES.
 */
export const encryptBackup = (
  cryptoProvider: CryptoProvider,
  plaintext: Uint8Array,
  keyHex: string,
): Uint8Array => {
  if (plaintext.length > MAX_BACKUP_BYTES) {
    throw new CloudError(
      'tooLarge',
      `plaintext length (${plaintext.length}) exceeds ${MAX_BACKUP_BYTES} bytes`,
    );
  }
  const nonce = cryptoProvider.getRandomBytes(NONCE_BYTES);
  const ciphertext = cryptoProvider.encrypt(plaintext, nonce, fromHex(keyHex));

  const body = new Uint8Array(NONCE_BYTES + ciphertext.length);
  body.set(nonce);
  body.set(ciphertext, NONCE_BYTES);
  return body;
};

/**
 * Returns the plaintext of body. Throws CloudError 'decryptionFailed' when the
 * key is wrong or body was modified.
 */
export const decryptBackup = (
  cryptoProvider: CryptoProvider,
  body: Uint8Array,
  keyHex: string,
): Uint8Array => {
  // The native binding underflows a length when the ciphertext lacks a tag.
  if (body.length < MIN_OBJECT_BYTES) {
    throw new CloudError(
      'decryptionFailed',
      `body length (${body.length}) must be at least ${MIN_OBJECT_BYTES} bytes`,
    );
  }
  const nonce = body.subarray(0, NONCE_BYTES);
  const ciphertext = body.subarray(NONCE_BYTES);
  const key = fromHex(keyHex);
  try {
    return cryptoProvider.decrypt(ciphertext, nonce, key);
  } catch {
    throw new CloudError(
      'decryptionFailed',
      'body failed authentication with this key',
    );
  }
};
