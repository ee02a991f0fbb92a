import type { Database } from '../database';
import type { DeviceAuthenticator } from './authenticator';
import type { CloudStore } from './cloudStore';
import type { CryptoProvider } from './crypto';
import type { FileStore, FlagStore, SecureStore, SqlExecutor } from './storage';

export type Clock = {
  /** Epoch milliseconds. The user can move it backwards. */
  getTime: () => number;
};

export type PhotoPickResult =
  | { status: 'picked'; jpegBase64: string }
  | { status: 'cancelled' }
  | { status: 'denied' };

export type PhotoPicker = {
  /** Picks from the library, and crops to a square JPEG of 512 px. */
  pickPhoto: () => Promise<PhotoPickResult>;
  deleteTemporaryFiles: () => Promise<void>;
};

export type CoreServices = {
  authenticator: DeviceAuthenticator;
  clock: Clock;
  cloudStore: CloudStore;
  cryptoProvider: CryptoProvider;
  fileStore: FileStore;
  flagStore: FlagStore;
  photoPicker: PhotoPicker;
  secureStore: SecureStore;
  sqlExecutor: SqlExecutor;
};

export type CoreContext = CoreServices & { database: Database };
