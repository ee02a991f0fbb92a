import type { CryptoProvider } from '@withal/core/services';
import sodium from 'libsodium-wrappers';

export const createCryptoProvider = async (): Promise<CryptoProvider> => {
  await sodium.ready;
  return {
    getRandomBytes: (byteCount) =>
      crypto.getRandomValues(new Uint8Array(byteCount)),
    encrypt: (plaintext, nonce, key) =>
      sodium.crypto_aead_xchacha20poly1305_ietf_encrypt(
        plaintext,
        '',
        null,
        nonce,
        key,
      ),
    decrypt: (ciphertext, nonce, key) =>
      sodium.crypto_aead_xchacha20poly1305_ietf_decrypt(
        null,
        ciphertext,
        '',
        nonce,
        key,
      ),
  };
};
