import sodium from 'libsodium-wrappers';

const copyToArrayBuffer = (bytes: Uint8Array) => bytes.slice().buffer;

/**
 * Defines the JSI globals that react-native-libsodium's C++ installs, so that
 * the library's native entry point runs unchanged, with its missing functions
 * and its restrictions on arguments. Call it before loading the library.
 */
export const installLibsodiumBinding = async () => {
  await sodium.ready;
  Object.assign(globalThis, {
    jsi_crypto_aead_xchacha20poly1305_ietf_KEYBYTES: 32,
    jsi_randombytes_buf: (byteCount: number) =>
      crypto.getRandomValues(new Uint8Array(byteCount)).buffer,
    jsi_crypto_aead_xchacha20poly1305_ietf_encrypt: (
      message: ArrayBuffer,
      additionalData: string,
      nonce: ArrayBuffer,
      key: ArrayBuffer,
    ) =>
      copyToArrayBuffer(
        sodium.crypto_aead_xchacha20poly1305_ietf_encrypt(
          new Uint8Array(message),
          additionalData,
          null,
          new Uint8Array(nonce),
          new Uint8Array(key),
        ),
      ),
    jsi_crypto_aead_xchacha20poly1305_ietf_decrypt: (
      ciphertext: ArrayBuffer,
      additionalData: string,
      nonce: ArrayBuffer,
      key: ArrayBuffer,
    ) =>
      copyToArrayBuffer(
        sodium.crypto_aead_xchacha20poly1305_ietf_decrypt(
          null,
          new Uint8Array(ciphertext),
          additionalData,
          new Uint8Array(nonce),
          new Uint8Array(key),
        ),
      ),
  });
};
