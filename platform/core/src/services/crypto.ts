import { v4 as formatUuid } from 'uuid';

/** Random bytes, and XChaCha20-Poly1305 (IETF) without additional data. */
export type CryptoProvider = {
  getRandomBytes: (byteCount: number) => Uint8Array;
  encrypt: (
    plaintext: Uint8Array,
    nonce: Uint8Array,
    key: Uint8Array,
  ) => Uint8Array;
  /** Throws when the key is wrong or the ciphertext was changed. */
  decrypt: (
    ciphertext: Uint8Array,
    nonce: Uint8Array,
    key: Uint8Array,
  ) => Uint8Array;
};

export const generateId = (cryptoProvider: CryptoProvider): string =>
  formatUuid({ random: cryptoProvider.getRandomBytes(16) });
