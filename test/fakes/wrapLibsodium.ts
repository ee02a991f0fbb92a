import type { CryptoProvider } from '@withal/core/services';
import type Sodium from 'libsodium-wrappers';

/** react-native-libsodium reads the wrong range of a Buffer that is a view. */
const assertPlainArrays = (...arrays: Uint8Array[]) => {
  for (const { constructor } of arrays) {
    if (constructor.name !== 'Uint8Array') {
      throw new TypeError(`expected Uint8Array, received ${constructor.name}`);
    }
  }
};

export const wrapLibsodium = async (
  sodium: typeof Sodium,
): Promise<CryptoProvider> => {
  await sodium.ready;
  return {
    getRandomBytes: (byteCount) =>
      crypto.getRandomValues(new Uint8Array(byteCount)),
    encrypt: (plaintext, nonce, key) => {
      assertPlainArrays(plaintext, nonce, key);
      return sodium.crypto_aead_xchacha20poly1305_ietf_encrypt(
        plaintext,
        '',
        null,
        nonce,
        key,
      );
    },
    decrypt: (ciphertext, nonce, key) => {
      assertPlainArrays(ciphertext, nonce, key);
      return sodium.crypto_aead_xchacha20poly1305_ietf_decrypt(
        null,
        ciphertext,
        '',
        nonce,
        key,
      );
    },
  };
};
