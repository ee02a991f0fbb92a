import { toHex } from '@exodus/bytes/hex.js';
import { KEY_BYTES } from '@withal/common/cloud';
import { z } from 'zod';
import { generateId, type CryptoProvider } from '../services';

// Issue messages are keys of the locale's `validation` section.

/** Setup asks for this many final characters, which is one display group. */
const RECOVERY_CODE_GROUP_LENGTH = 8;

// Keyboards and note apps substitute typographic dashes (U+2010 to U+2015,
// U+2212), and insert soft hyphens and zero-width spaces where lines wrap.
const SEPARATOR_PATTERN = /[\s\u00ad\u200b\u2010-\u2015\u2212-]/g;

const normalizeHexInput = (text: string) =>
  text.replace(SEPARATOR_PATTERN, '').toLowerCase();

export type CloudCredentials = {
  backupId: string;
  /** The key in lower-case hex, which users know as the recovery code. */
  keyHex: string;
};

export const generateCloudCredentials = (
  cryptoProvider: CryptoProvider,
): CloudCredentials => ({
  backupId: generateId(cryptoProvider),
  keyHex: toHex(cryptoProvider.getRandomBytes(KEY_BYTES)),
});

/** Parses a typed backup ID to a lower-case UUID, its display form. */
export const backupIdInputSchema = z
  .string()
  .overwrite(normalizeHexInput)
  .min(1, 'required')
  .regex(/^[0-9a-f]{32}$/, 'invalidBackupId')
  .overwrite((hex) => hex.replace(/^(.{8})(.{4})(.{4})(.{4})/, '$1-$2-$3-$4-'));

/** Parses a typed recovery code to keyHex. */
export const recoveryCodeInputSchema = z
  .string()
  .overwrite(normalizeHexInput)
  .min(1, 'required')
  .regex(/^[0-9a-f]{64}$/, 'invalidRecoveryCode');

export const splitRecoveryCode = (keyHex: string): string[] =>
  keyHex.match(new RegExp(`.{${RECOVERY_CODE_GROUP_LENGTH}}`, 'g')) ?? [];

export const formatRecoveryCode = (keyHex: string): string =>
  splitRecoveryCode(keyHex).join(' ');

export const matchesRecoveryCodeSuffix = (
  keyHex: string,
  input: string,
): boolean =>
  normalizeHexInput(input) === keyHex.slice(-RECOVERY_CODE_GROUP_LENGTH);
