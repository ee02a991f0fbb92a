export type CloudLocation = { serverUrl: string; backupId: string };

export type TransferOptions = {
  signal?: AbortSignal;
  /** Receives the transferred fraction, from 0 to 1. */
  onProgress?: (fraction: number) => void;
};

export type CloudObjectMetadata = {
  createdAt: number;
  size: number;
  etag: string;
};

export type CloudStore = {
  putBackup: (
    location: CloudLocation,
    body: Uint8Array,
    options: TransferOptions & { ifMatch?: string },
  ) => Promise<CloudObjectMetadata>;
  getBackup: (
    location: CloudLocation,
    options: TransferOptions,
  ) => Promise<CloudObjectMetadata & { body: Uint8Array }>;
  deleteBackup: (location: CloudLocation) => Promise<void>;
};
