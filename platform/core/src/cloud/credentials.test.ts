import { createCryptoProvider } from '@withal/test/fakes/cryptoProvider';
import { describe, expect, it } from 'vitest';
import {
  backupIdInputSchema,
  formatRecoveryCode,
  generateCloudCredentials,
  matchesRecoveryCodeSuffix,
  recoveryCodeInputSchema,
} from './credentials';

const BACKUP_ID = '3f2b8c1e-7a45-4d69-9b10-5c6d7e8f9a0b';
const KEY_HEX =
  '000102030405060708090a0b0c0d0e0f101112131415161718191a1b1c1d1e1f';
const RECOVERY_CODE =
  '00010203 04050607 08090a0b 0c0d0e0f 10111213 14151617 18191a1b 1c1d1e1f';

const cryptoProvider = await createCryptoProvider();

describe('generateCloudCredentials', () => {
  it('returns a UUID and 64 hex characters', () => {
    expect(generateCloudCredentials(cryptoProvider)).toEqual({
      backupId: expect.stringMatching(/^[0-9a-f-]{36}$/),
      keyHex: expect.stringMatching(/^[0-9a-f]{64}$/),
    });
  });

  it('returns different values on each call', () => {
    const first = generateCloudCredentials(cryptoProvider);
    const second = generateCloudCredentials(cryptoProvider);

    expect(second.backupId).not.toBe(first.backupId);
    expect(second.keyHex).not.toBe(first.keyHex);
  });
});

describe('backupIdInputSchema', () => {
  it.each([
    BACKUP_ID,
    '3F2B8C1E7A454D699B105C6D7E8F9A0B',
    ' 3f2b 8c1e 7a45 4d69\r\n9b10 5c6d 7e8f 9a0b ',
    '3f2b8c1e–7a45—4d69‑9b10−5c6d7e8f9a0b',
  ])('parses %j', (input) => {
    expect(backupIdInputSchema.parse(input)).toBe(BACKUP_ID);
  });

  it.each([
    [' - ', 'required'],
    [BACKUP_ID.slice(1), 'invalidBackupId'],
    [BACKUP_ID.replace('f', 'g'), 'invalidBackupId'],
    [RECOVERY_CODE, 'invalidBackupId'],
  ])('rejects %j as %s', (input, expectedMessage) => {
    const { error } = backupIdInputSchema.safeParse(input);

    expect(error?.issues[0].message).toBe(expectedMessage);
  });
});

describe('recoveryCodeInputSchema', () => {
  it.each(['', ' ', '-', '\r\n', '\u00a0', '\u200b'])(
    'ignores the separator %j',
    (separator) => {
      const input = RECOVERY_CODE.replaceAll(' ', separator);

      expect(recoveryCodeInputSchema.parse(input)).toBe(KEY_HEX);
    },
  );

  it('ignores case', () => {
    expect(recoveryCodeInputSchema.parse(KEY_HEX.toUpperCase())).toBe(KEY_HEX);
  });

  it.each([
    ['', 'required'],
    [KEY_HEX.slice(1), 'invalidRecoveryCode'],
    [`${KEY_HEX}0`, 'invalidRecoveryCode'],
    [KEY_HEX.replace('f', 'g'), 'invalidRecoveryCode'],
  ])('rejects %j as %s', (input, expectedMessage) => {
    const { error } = recoveryCodeInputSchema.safeParse(input);

    expect(error?.issues[0].message).toBe(expectedMessage);
  });
});

it('formats the recovery code in eight groups of eight', () => {
  expect(formatRecoveryCode(KEY_HEX)).toBe(RECOVERY_CODE);
});

it.each([
  ['1c1d1e1f', true],
  ['1C1D-1E1F ', true],
  ['1d1e1f', false],
  ['00010203', false],
  ['', false],
])('matchesRecoveryCodeSuffix(%j) is %s', (input, expected) => {
  expect(matchesRecoveryCodeSuffix(KEY_HEX, input)).toBe(expected);
});
