import { MAX_BACKUP_BYTES } from '../limits';

// An object is a nonce followed by XChaCha20-Poly1305 ciphertext, which ends
// with the authentication tag. See docs/cloud-save.md.

export const OBJECT_VERSION = 1;

export const KEY_BYTES = 32;
export const NONCE_BYTES = 24;
const TAG_BYTES = 16;

export const MIN_OBJECT_BYTES = NONCE_BYTES + TAG_BYTES;
export const MAX_OBJECT_BYTES = MIN_OBJECT_BYTES + MAX_BACKUP_BYTES;
