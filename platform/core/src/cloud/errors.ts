export type CloudErrorCode =
  /** No response: offline, a DNS or TLS failure, or the idle timeout. */
  | 'noConnection'
  /** The caller's signal aborted the request. */
  | 'cancelled'
  /** The server has no object for the backup ID. */
  | 'notFound'
  /** ifMatch is stale: another device replaced or deleted the object. */
  | 'conflict'
  /** The backup exceeds MAX_BACKUP_BYTES, or the limit of a proxy. */
  | 'tooLarge'
  | 'rateLimited'
  /** The server has reached its storage quota. */
  | 'storageFull'
  /** A 5xx status other than 507. A later attempt can succeed. */
  | 'serverUnavailable'
  /** Any other error status. */
  | 'serverRefused'
  /** A success status from something that is not a Cloud Save server. */
  | 'invalidResponse'
  /** The object's format is newer than OBJECT_VERSION. */
  | 'unsupportedVersion'
  /** The key is wrong or the object was modified. */
  | 'decryptionFailed'
  /** Cloud Save is set up, but the secure store holds no key. */
  | 'keyMissing';

/** The message never contains the backup ID, the key or backup content. */
export class CloudError extends Error {
  readonly code: CloudErrorCode;

  constructor(code: CloudErrorCode, message: string = code) {
    super(message);
    this.name = 'CloudError';
    this.code = code;
  }
}

export const hasCloudErrorCode = (
  error: unknown,
  code: CloudErrorCode,
): boolean => error instanceof CloudError && error.code === code;
