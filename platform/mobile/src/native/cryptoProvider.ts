import type { CryptoProvider } from '@withal/core/services';
import {
  crypto_aead_xchacha20poly1305_ietf_decrypt as decryptXChaCha20,
  crypto_aead_xchacha20poly1305_ietf_encrypt as encryptXChaCha20,
  crypto_aead_xchacha20poly1305_ietf_KEYBYTES as KEYBYTES,
  randombytes_buf as generateRandomBytes,
} from 'react-native-libsodium';

const EXPECTED_KEY_BYTES = 32;
// The native binding does not export ABYTES.
const TAG_BYTES = 16;
// The native binding accepts only a string here, although its types allow null.
const ADDITIONAL_DATA = '';

/** The binding installs itself on import and does not throw when that fails. */
const assertBindingInstalled = (): void => {
  if (KEYBYTES !== EXPECTED_KEY_BYTES) {
    throw new Error(
      `libsodium is not installed: KEYBYTES (${KEYBYTES}) must be ${EXPECTED_KEY_BYTES}`,
    );
  }
};

export const createCryptoProvider = (): CryptoProvider => ({
  getRandomBytes: (byteCount) => {
    assertBindingInstalled();
    return generateRandomBytes(byteCount);
  },
  encrypt: (plaintext, nonce, key) => {
    assertBindingInstalled();
    return encryptXChaCha20(plaintext, ADDITIONAL_DATA, null, nonce, key);
  },
  decrypt: (ciphertext, nonce, key) => {
    assertBindingInstalled();
    // A shorter ciphertext underflows an unsigned length in the binding's C++.
    if (ciphertext.length < TAG_BYTES) {
      throw new Error(
        `ciphertext.length (${ciphertext.length}) must be at least ${TAG_BYTES}`,
      );
    }
    return decryptXChaCha20(null, ciphertext, ADDITIONAL_DATA, nonce, key);
  },
});
