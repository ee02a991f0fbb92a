import type { CoreContext, TransferOptions } from '../services';
import { decryptBackup } from './encryption';
import type { CloudAccess } from './queries';

export type CloudDownload = {
  access: CloudAccess;
  etag: string;
  /** The length of the encrypted object, in bytes. */
  size: number;
  /** The backup file, not yet validated. */
  plaintext: Uint8Array;
};

/** Downloads and decrypts a cloud copy. It changes nothing on the device. */
export const downloadCloudBackup = async (
  { cloudStore, cryptoProvider }: CoreContext,
  access: CloudAccess,
  options: TransferOptions = {},
): Promise<CloudDownload> => {
  const { keyHex, ...location } = access;
  const { body, etag, size } = await cloudStore.getBackup(location, options);
  const plaintext = decryptBackup(cryptoProvider, body, keyHex);
  return { access, etag, size, plaintext };
};
