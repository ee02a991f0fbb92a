export type SqlValue = string | number | null;
export type SqlRow = Record<string, SqlValue>;

/** One SQLite connection to a file inside FileStore.privateDirectory. */
export type SqlExecutor = {
  /** Does nothing when the connection is already open. */
  open: () => Promise<void>;
  /** Runs exactly one statement. */
  execute: (sql: string, parameters: readonly SqlValue[]) => Promise<SqlRow[]>;
  /** Does nothing when the connection is already closed. */
  close: () => Promise<void>;
};

export type FileEntry = { name: string; path: string; size: number };

/** Paths are absolute and valid for one launch only; store file names. */
export type FileStore = {
  /** Holds the database, avatars and safety copies. Not in OS backups. */
  privateDirectory: string;
  /** Holds shared exports and copies of picked files, and nothing else. */
  cacheDirectory: string;
  /** Creates missing parents too, and accepts an existing directory. */
  createDirectory: (path: string) => Promise<void>;
  /** Lists files and subdirectories. A missing directory has no entries. */
  listDirectory: (path: string) => Promise<FileEntry[]>;
  readFile: (path: string) => Promise<Uint8Array>;
  /** The parent directory must exist. */
  writeFile: (path: string, bytes: Uint8Array) => Promise<void>;
  appendFile: (path: string, bytes: Uint8Array) => Promise<void>;
  /** destinationPath must not exist. */
  moveFile: (sourcePath: string, destinationPath: string) => Promise<void>;
  /** Deletes a file or a directory tree, and accepts a missing path. */
  deletePath: (path: string) => Promise<void>;
  /** Returns a URI that an Image can load. */
  getFileUri: (path: string) => string;
};

export type FlagName = 'setupComplete' | 'lastScreen' | 'clearAllPending';

/** Small values outside the database. They never hold the user's text. */
export type FlagStore = {
  getFlag: (name: FlagName) => Promise<string | null>;
  setFlag: (name: FlagName, value: string) => Promise<void>;
  clearFlags: () => Promise<void>;
};

/** Keeps the Cloud Save key, as hex, in the Keychain or the Keystore. */
export type SecureStore = {
  getCloudKey: () => Promise<string | null>;
  setCloudKey: (keyHex: string) => Promise<void>;
  deleteCloudKey: () => Promise<void>;
};
