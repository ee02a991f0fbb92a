/** serverUrl has no trailing slash. */
export type CloudLocation = { serverUrl: string; backupId: string };

export type TransferOptions = {
  signal?: AbortSignal;
  /** Receives the transferred fraction, from 0 to 1. */
  onProgress?: (fraction: number) => void;
};

export type CloudObjectMetadata = {
  /** Epoch milliseconds, by the server's clock. */
  createdAt: number;
  /** The length of the body, in bytes. */
  size: number;
  etag: string;
};

/** Every call rejects with a CloudError. Nothing is retried or queued. */
export type CloudStore = {
  /**
   * Replaces the object atomically; with ifMatch, only while it has that ETag.
   * After 'noConnection' or 'cancelled' the server may hold either the previous
   * object or the complete new one.
   */
  putBackup: (
    location: CloudLocation,
    body: Uint8Array,
    options: TransferOptions & { ifMatch?: string },
  ) => Promise<CloudObjectMetadata>;
  getBackup: (
    location: CloudLocation,
    options: TransferOptions,
  ) => Promise<CloudObjectMetadata & { body: Uint8Array }>;
  /** Also resolves when the object does not exist. */
  deleteBackup: (location: CloudLocation) => Promise<void>;
};
